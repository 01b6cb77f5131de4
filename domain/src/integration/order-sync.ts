import { MINUTE_MS, type Instant } from "../calendar";
import type { RecordQuery } from "../query";
import { APPROVED_ORDER_STATUSES, type Order } from "../records/order";

const RETRY_DELAY_MINUTES = [1, 5, 30];

/**
 * "held" orders were approved while no address was configured, and "failed" ones have no automatic retry
 * left. Both are blocked: they are pushed only when an admin asks.
 */
export type SyncPhase = "held" | "sending" | "retrying" | "failed" | "synced";

/**
 * When to retry after attempt number `attempt` failed; null when no retry is left. The time is rounded to the
 * minute on which the sweep runs, so that a retry is not postponed by a sweep that starts just too early.
 */
export function getRetryTime(attempt: number, attemptedAt: Instant): Instant | null {
  const delayMinutes = RETRY_DELAY_MINUTES[attempt - 1];
  return delayMinutes === undefined ? null : (Math.round(attemptedAt / MINUTE_MS) + delayMinutes) * MINUTE_MS;
}

/** Null for an order that has not been approved. */
export function getSyncPhase(order: Order): SyncPhase | null {
  if (!APPROVED_ORDER_STATUSES.includes(order.status)) return null;
  if (order.sync_state === "synced") return "synced";

  const hasFailed = order.sync_state === "failed";
  if (order.next_attempt_at === null) return hasFailed ? "failed" : "held";
  return hasFailed && order.sync_attempt_count <= RETRY_DELAY_MINUTES.length ? "retrying" : "sending";
}

export function isSyncBlocked(order: Order): boolean {
  const phase = getSyncPhase(order);
  return phase === "held" || phase === "failed";
}

function buildBlockedOrdersQuery(syncStates: Order["sync_state"][]): RecordQuery<"orders"> {
  return {
    collection: "orders",
    filters: [
      ["status", "in", APPROVED_ORDER_STATUSES],
      ["sync_state", "in", syncStates],
      ["next_attempt_at", "==", null],
    ],
  };
}

export const HELD_ORDERS_QUERY = buildBlockedOrdersQuery(["pending"]);
export const FAILED_ORDERS_QUERY = buildBlockedOrdersQuery(["failed"]);
export const BLOCKED_ORDERS_QUERY = buildBlockedOrdersQuery(["pending", "failed"]);

export const QUEUED_ORDERS_QUERY: RecordQuery<"orders"> = {
  collection: "orders",
  filters: [["next_attempt_at", ">", 0]],
  sort: ["next_attempt_at", "asc"],
};
