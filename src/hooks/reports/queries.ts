import {
  ACTIVITY_KINDS,
  addFilters,
  getRangeInterval,
  getScopeFilters,
  MAX_CHECK_IN_DISTANCE_METERS,
  NON_DRAFT_ORDER_STATUSES,
  UNFINISHED_TASK_STATUSES,
  type ActivityKind,
  type Actor,
  type Filter,
  type Instant,
  type RecordQuery,
  type ReportFilter,
  type ReportFlag,
} from "@domain";

export interface ReportRequest {
  actor: Actor;
  filter: ReportFilter;
  timeZone: string;
}

const FLAG_FILTERS: Record<ReportFlag, Filter<"visits">> = {
  no_location: ["location_missing", "==", true],
  distant: ["check_in_distance", ">", MAX_CHECK_IN_DISTANCE_METERS],
  auto_closed: ["auto_closed", "==", true],
  missed: ["status", "==", "missed"],
};

export function buildOrdersQuery(
  { actor, filter, timeZone }: ReportRequest,
  statuses = NON_DRAFT_ORDER_STATUSES,
): RecordQuery<"orders"> {
  const { start, end } = getRangeInterval(filter, timeZone);
  return {
    collection: "orders",
    filters: [
      ...getScopeFilters("orders", actor, filter),
      ["status", "in", statuses],
      ["submitted_at", ">=", start],
      ["submitted_at", "<", end],
    ],
    sort: ["submitted_at", "desc"],
  };
}

export function buildVisitsQuery({ actor, filter }: Omit<ReportRequest, "timeZone">): RecordQuery<"visits"> {
  return {
    collection: "visits",
    filters: [
      ...getScopeFilters("visits", actor, filter),
      ["day", ">=", filter.from],
      ["day", "<=", filter.to],
    ],
    sort: ["day", "desc"],
  };
}

/** A query cannot subtract the fix's accuracy, so filter the result for "distant" with `isDistantCheckIn`. */
export function buildFlaggedVisitsQuery(request: ReportRequest, flag: ReportFlag): RecordQuery<"visits"> {
  return addFilters(buildVisitsQuery(request), FLAG_FILTERS[flag]);
}

export function buildActivityQuery(
  { actor, filter, timeZone }: ReportRequest,
  kinds: readonly ActivityKind[] = ACTIVITY_KINDS,
): RecordQuery<"activityEvents"> {
  const { start, end } = getRangeInterval(filter, timeZone);
  return {
    collection: "activityEvents",
    filters: [
      ...getScopeFilters("activityEvents", actor, filter),
      ["kind", "in", kinds],
      ["at", ">=", start],
      ["at", "<", end],
    ],
    sort: ["at", "desc"],
  };
}

/** The tasks that fell due within the range and are still unfinished at `now`. */
export function buildOverdueTasksQuery(
  { actor, filter, timeZone }: ReportRequest,
  now: Instant,
): RecordQuery<"tasks"> {
  const { start, end } = getRangeInterval(filter, timeZone);
  return {
    collection: "tasks",
    filters: [
      ...getScopeFilters("tasks", actor, filter),
      ["status", "in", UNFINISHED_TASK_STATUSES],
      ["due_at", ">=", start],
      ["due_at", "<", Math.min(end, now)],
    ],
    sort: ["due_at", "asc"],
  };
}
