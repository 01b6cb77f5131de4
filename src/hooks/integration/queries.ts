import { BLOCKED_ORDERS_QUERY, QUEUED_ORDERS_QUERY, type RecordQuery } from "@domain";
import { PAGE_SIZE } from "../data/use-records";

const ORDER_EVENTS_PAGE_SIZE = 6;

export const BLOCKED_ORDERS_PAGE_QUERY: RecordQuery<"orders"> = {
  ...BLOCKED_ORDERS_QUERY,
  sort: ["decided_at", "desc"],
  limit: PAGE_SIZE,
};

export const QUEUED_ORDERS_PAGE_QUERY: RecordQuery<"orders"> = { ...QUEUED_ORDERS_QUERY, limit: PAGE_SIZE };

export const RECENT_SYNC_EVENTS_QUERY: RecordQuery<"syncEvents"> = {
  collection: "syncEvents",
  filters: [],
  sort: ["at", "desc"],
  limit: PAGE_SIZE,
};

export function buildOrderSyncEventsQuery(orderId: string): RecordQuery<"syncEvents"> {
  return {
    collection: "syncEvents",
    filters: [["order_id", "==", orderId]],
    sort: ["attempt", "desc"],
    limit: ORDER_EVENTS_PAGE_SIZE,
  };
}
