import type { TFunction } from "i18next";

export const AXIS_SECTION_COUNT = 2;

const STEP_FACTORS = [1, 1.5, 2, 3, 4, 5, 6, 8];
const AXIS_UNITS = [
  { size: 1e9, name: "billions" },
  { size: 1e6, name: "millions" },
  { size: 1e3, name: "thousands" },
] as const;

/** The smallest round step with which the axis reaches `maxValue`. */
export function getAxisStep(maxValue: number): number {
  const minStep = Math.max(maxValue / AXIS_SECTION_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** "12k". Hermes on iOS has no compact notation in `Intl.NumberFormat`. */
export function formatAxisValue(value: number, t: TFunction): string {
  const { size, name } = AXIS_UNITS.find((unit) => value >= unit.size) ?? { size: 1, name: "ones" };
  return t(`dashboard.revenue.axis.${name}`, { value: value / size });
}
