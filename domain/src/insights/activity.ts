import { maxBy, sumBy } from "es-toolkit";
import { containsDay, type DayRange, type Instant } from "../calendar";
import type { Figures, Totals } from "../records/figures";
import { VISIT_STATUSES } from "../records/visit";

/** The latest submit, check-in, checkout or finished task; null when `dayRange` has none. */
export function findLastActivityTime(figures: readonly Figures[], dayRange: DayRange): Instant | null {
  const times = figures
    .flatMap(({ days }) => Object.entries(days))
    .filter(([day]) => containsDay(dayRange, day))
    .flatMap(([, { last_activity_at }]) => last_activity_at ?? []);
  return maxBy(times, (time) => time) ?? null;
}

export function countVisits(totals: Totals): number {
  return sumBy(VISIT_STATUSES, (status) => totals[`${status}_visit_count`]);
}

/** The fraction of completed visits that took an order; null when none is completed. */
export function getOrderTakenShare(totals: Totals): number | null {
  return totals.completed_visit_count === 0
    ? null
    : totals.order_taken_visit_count / totals.completed_visit_count;
}
