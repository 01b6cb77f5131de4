import {
  addDays,
  getScopeFilters,
  UNFINISHED_TASK_STATUSES,
  type Actor,
  type DayKey,
  type Filter,
  type OwnedCollection,
  type RecordQuery,
} from "@domain";

/** The collection of each part of the working set: the records that are kept on the phone. */
export interface PartCollections {
  customers: "customers";
  products: "products";
  profiles: "profiles";
  teams: "teams";
  drafts: "orders";
  unfinishedTasks: "tasks";
  openVisits: "visits";
  /** Every status, from today on. */
  upcomingVisits: "visits";
  /** The plans of today and tomorrow, whose removal by somebody else has to show at once. */
  imminentPlans: "visits";
}
export type PartName = keyof PartCollections;

interface Part<Name extends PartName> {
  /** Large parts fetch only the records that changed. Small parts are listened to whole. */
  isIncremental: boolean;
  /** An incremental part that includes this one, and is recounted whenever this one changes. */
  superset?: PartName;
  buildQuery: (actor: Actor, today: DayKey) => RecordQuery<PartCollections[Name]>;
}

function buildOwnQuery<C extends OwnedCollection>(
  collection: C,
  actor: Actor,
  ...filters: Filter<C>[]
): RecordQuery<C> {
  return { collection, filters: [...getScopeFilters(collection, actor, { ownerId: actor.id }), ...filters] };
}

/** A `sort` is applied on the phone only. */
export const WORKING_SET_PARTS: { [Name in PartName]: Part<Name> } = {
  customers: {
    isIncremental: true,
    buildQuery: (actor) => ({
      ...buildOwnQuery("customers", actor, ["deleted_at", "==", null]),
      sort: ["sort_key", "asc"],
    }),
  },
  products: { isIncremental: true, buildQuery: () => ({ collection: "products", filters: [] }) },
  profiles: { isIncremental: true, buildQuery: () => ({ collection: "profiles", filters: [] }) },
  teams: { isIncremental: true, buildQuery: () => ({ collection: "teams", filters: [] }) },
  drafts: {
    isIncremental: false,
    buildQuery: (actor) => ({
      ...buildOwnQuery("orders", actor, ["status", "==", "draft"]),
      sort: ["updated_at", "desc"],
    }),
  },
  unfinishedTasks: {
    isIncremental: false,
    buildQuery: (actor) => ({
      ...buildOwnQuery("tasks", actor, ["status", "in", UNFINISHED_TASK_STATUSES]),
      sort: ["due_at", "asc"],
    }),
  },
  openVisits: {
    isIncremental: false,
    buildQuery: (actor) => buildOwnQuery("visits", actor, ["status", "==", "in_progress"]),
  },
  upcomingVisits: {
    isIncremental: true,
    buildQuery: (actor, today) => buildOwnQuery("visits", actor, ["day", ">=", today]),
  },
  imminentPlans: {
    isIncremental: false,
    superset: "upcomingVisits",
    buildQuery: (actor, today) =>
      buildOwnQuery("visits", actor, ["status", "==", "planned"], ["day", "in", [today, addDays(today, 1)]]),
  },
};

export const WORKING_SET_PART_NAMES = Object.keys(WORKING_SET_PARTS) as PartName[];
