import { sortBy, unionBy } from "es-toolkit";
import { useActor } from "@/contexts/account-context";
import { getScopeFilters, type Order, type Visit } from "@domain";
import { PAGE_SIZE, useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";

/** The orders taken during `visit`, oldest first. The user's drafts need no connection. */
export function useVisitOrders({ id, rep_id }: Visit): Order[] {
  const actor = useActor();
  const serverOrders = useRecords({
    collection: "orders",
    filters: [...getScopeFilters("orders", actor, { ownerId: rep_id }), ["visit_id", "==", id]],
    limit: PAGE_SIZE,
  }).data;
  const drafts = useWorkingSet("drafts").data?.filter(({ visit_id }) => visit_id === id);
  return sortBy(
    unionBy(drafts ?? [], serverOrders ?? [], (order) => order.id),
    ["created_at"],
  );
}
