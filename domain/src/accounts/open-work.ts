import type { EditableCollection } from "../changes/change";
import type { Actor } from "../permissions";
import { getScopeFilters, type Filter, type RecordQuery } from "../query";
import { UNFINISHED_TASK_STATUSES } from "../records/task";

export type OpenWorkCounts = Record<EditableCollection, number>;

const OPEN_WORK_FILTERS: { [C in EditableCollection]: Filter<C> } = {
  customers: ["deleted_at", "==", null],
  orders: ["status", "==", "draft"],
  tasks: ["status", "in", UNFINISHED_TASK_STATUSES],
  visits: ["status", "==", "planned"],
};

/**
 * The live customers, drafts, unfinished tasks or planned visits of `ownerId` that `actor` may read.
 * A handover or a change of team moves these; all other records stay credited as they are.
 */
export function getOpenWorkQuery<C extends EditableCollection>(
  collection: C,
  actor: Actor,
  ownerId: string,
): RecordQuery<C> {
  return {
    collection,
    filters: [...getScopeFilters(collection, actor, { ownerId }), OPEN_WORK_FILTERS[collection]],
  };
}

export function hasOpenWork(counts: OpenWorkCounts | undefined): boolean {
  return counts !== undefined && Object.values(counts).some((count) => count > 0);
}
