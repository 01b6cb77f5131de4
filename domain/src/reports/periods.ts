import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthKey,
  getMonthRange,
  getWeekRange,
  type DayKey,
  type DayRange,
} from "../calendar";
import { LIMITS } from "../limits";

export const RANGE_PRESETS = ["today", "thisWeek", "thisMonth", "lastMonth", "lastWeek", "thisYear"] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

/** A preset follows the calendar, whereas a range is fixed. */
export type ReportPeriod = RangePreset | DayRange;

const PRESET_RANGES: Record<RangePreset, (today: DayKey) => DayRange> = {
  today: (today) => ({ from: today, to: today }),
  thisWeek: getWeekRange,
  thisMonth: (today) => getMonthRange(getMonthKey(today)),
  lastWeek: (today) => getWeekRange(addDays(today, -7)),
  lastMonth: (today) => getMonthRange(addMonths(getMonthKey(today), -1)),
  thisYear: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` }),
};

export function getPeriodRange(period: ReportPeriod, today: DayKey): DayRange {
  return typeof period === "string" ? PRESET_RANGES[period](today) : period;
}

/** Moves the opposite bound too where the range would otherwise be reversed. */
export function setRangeBound({ from, to }: DayRange, bound: keyof DayRange, day: DayKey): DayRange {
  const dayRange = { from, to, [bound]: day };
  return dayRange.from <= dayRange.to ? dayRange : { from: day, to: day };
}

export function countRangeDays({ from, to }: DayRange): number {
  return countDaysBetween(from, to) + 1;
}

export function isReportableRange(dayRange: DayRange): boolean {
  const dayCount = countRangeDays(dayRange);
  return dayCount >= 1 && dayCount <= LIMITS.reportDayCount;
}

export function isWholeMonth({ from, to }: DayRange): boolean {
  const monthRange = getMonthRange(getMonthKey(from));
  return from === monthRange.from && to === monthRange.to;
}
