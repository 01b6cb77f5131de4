import { countDaysBetween, getDayKey, type DayKey } from "../calendar";
import type { DeletionRequest } from "../records/profile";

export const DELETION_DEADLINE_DAYS = 30;

/** Zero on the last day on which `request` can be resolved in time, and negative after it. */
export function countDeletionDaysLeft(request: DeletionRequest, today: DayKey, timeZone: string): number {
  return DELETION_DEADLINE_DAYS - countDaysBetween(getDayKey(request.requested_at, timeZone), today);
}
