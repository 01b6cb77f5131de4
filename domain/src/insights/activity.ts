import { maxBy } from "es-toolkit";
import { listDays, type DayRange, type Instant } from "../calendar";
import type { Figures } from "../records/figures";

/** The latest submit, check-in, checkout or finished task; null when `dayRange` has none. */
export function findLastActivityTime(figures: readonly Figures[], dayRange: DayRange): Instant | null {
  const times = listDays(dayRange).flatMap((day) =>
    figures.flatMap(({ days }) => days[day]?.last_activity_at ?? []),
  );
  return maxBy(times, (time) => time) ?? null;
}
