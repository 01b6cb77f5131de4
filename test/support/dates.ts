import { addMonths, getDayKey, getMonthKey, type DayKey, type MonthKey } from "@domain";

/** In UTC, the time zone of the test company. */
export function getToday(): DayKey {
  return getDayKey(Date.now(), "UTC");
}

/** The month that is `monthOffset` months after the current one, in UTC. */
export function getRelativeMonth(monthOffset: number): MonthKey {
  return addMonths(getMonthKey(getToday()), monthOffset);
}
