import {
  getScopeFilters,
  type Actor,
  type Filter,
  type MonthKey,
  type RecordQuery,
  type Scope,
} from "@domain";

export interface TargetScope extends Scope {
  /** From 1 to `MAX_IN_VALUE_COUNT` ids. */
  repIds?: string[];
}

export function buildTargetsQuery(
  actor: Actor,
  month: MonthKey,
  scope: TargetScope = {},
): RecordQuery<"targets"> {
  const filters: Filter<"targets">[] = [...getScopeFilters("targets", actor, scope), ["month", "==", month]];
  // Sorted, so that the same reps in another order are the same query.
  if (scope.repIds) filters.push(["rep_id", "in", [...scope.repIds].sort()]);
  return { collection: "targets", filters };
}
