import { getScopeFilters, type Actor, type RecordQuery, type Scope } from "@domain";

/** The orders that await approval, oldest first. */
export function buildApprovalQueueQuery(actor: Actor, limit: number, scope?: Scope): RecordQuery<"orders"> {
  return {
    collection: "orders",
    filters: [...getScopeFilters("orders", actor, scope), ["status", "==", "submitted"]],
    sort: ["submitted_at", "asc"],
    limit,
  };
}
