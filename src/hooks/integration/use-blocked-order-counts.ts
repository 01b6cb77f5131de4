import { combineQueryStates, type QueryState } from "@/lib/query-state";
import { FAILED_ORDERS_QUERY, HELD_ORDERS_QUERY } from "@domain";
import { useRecordCount } from "../data/use-record-count";

export interface BlockedOrderCounts {
  failedCount: number;
  heldCount: number;
}

/** How many orders will not reach the internal system until an admin acts. For admins only. */
export function useBlockedOrderCounts(): QueryState<BlockedOrderCounts> {
  const failed = useRecordCount(FAILED_ORDERS_QUERY);
  const held = useRecordCount(HELD_ORDERS_QUERY);
  return combineQueryStates(
    [failed, held],
    failed.data === undefined || held.data === undefined
      ? undefined
      : { failedCount: failed.data, heldCount: held.data },
  );
}
