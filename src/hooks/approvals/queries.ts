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

/** The user's own rejected orders, the latest decision first. */
export function buildRejectedOrdersQuery(actor: Actor, limit: number): RecordQuery<"orders"> {
  return {
    collection: "orders",
    filters: [...getScopeFilters("orders", actor, { ownerId: actor.id }), ["status", "==", "rejected"]],
    sort: ["decided_at", "desc"],
    limit,
  };
}
