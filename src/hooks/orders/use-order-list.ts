import { useActor } from "@/contexts/account-context";
import { mapQueryState, needsLocalFallback, type QueryState } from "@/lib/query-state";
import {
  getScopeFilters,
  matchesQuery,
  type Actor,
  type Filter,
  type Order,
  type OrderStatus,
  type RecordQuery,
} from "@domain";
import { PAGE_SIZE, useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";

interface OrderCriteria {
  status?: OrderStatus;
  ownerId?: string;
  customerId?: string;
  limit?: number;
}

/** The newest first. */
function buildOrderQuery(
  actor: Actor,
  { status, ownerId, customerId, limit = PAGE_SIZE }: OrderCriteria,
): RecordQuery<"orders"> {
  const filters: Filter<"orders">[] = getScopeFilters("orders", actor, { ownerId });
  if (status) filters.push(["status", "==", status]);
  if (customerId) filters.push(["customer_id", "==", customerId]);
  return { collection: "orders", filters, sort: ["updated_at", "desc"], limit };
}

interface OrderList {
  orders: QueryState<Order[]>;
  query: RecordQuery<"orders">;
  /** True for the offline fallback, which holds the user's drafts only. */
  isDraftsOnly: boolean;
}

export function useOrderList(criteria: OrderCriteria): OrderList {
  const actor = useActor();
  const query = buildOrderQuery(actor, criteria);
  const isInWorkingSet = actor.role === "rep" && criteria.status === "draft";
  const serverOrders = useRecords(query, { isEnabled: !isInWorkingSet });
  const drafts = mapQueryState(useWorkingSet("drafts"), (orders) =>
    orders.filter((order) => matchesQuery(order, query)),
  );

  const isDraftsOnly = !isInWorkingSet && needsLocalFallback(serverOrders, drafts);
  const orders = isInWorkingSet || isDraftsOnly ? drafts : serverOrders;
  return { orders, query, isDraftsOnly };
}
