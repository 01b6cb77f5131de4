import { countDaysBetween, getDayKey, type DayKey, type Instant } from "../calendar";
import type { RecordQuery } from "../query";
import type { DeletionRequest } from "../records/profile";

export const DELETION_DEADLINE_DAYS = 30;

/** The most urgent request first. */
export const OPEN_DELETION_REQUESTS_QUERY: RecordQuery<"deletionRequests"> = {
  collection: "deletionRequests",
  filters: [["status", "==", "open"]],
  sort: ["requested_at", "asc"],
};

export function buildOpenDeletionRequest(userId: string, now: Instant): DeletionRequest {
  return { id: userId, user_id: userId, status: "open", requested_at: now, resolved_at: null, note: "" };
}

/** Zero on the last day on which `request` can be resolved in time, and negative after it. */
export function countDeletionDaysLeft(request: DeletionRequest, today: DayKey, timeZone: string): number {
  return DELETION_DEADLINE_DAYS - countDaysBetween(getDayKey(request.requested_at, timeZone), today);
}
