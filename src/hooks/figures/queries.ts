import { without } from "es-toolkit";
import {
  ACTIVITY_KINDS,
  getMonthKey,
  getScopeFilters,
  type Actor,
  type DayRange,
  type Instant,
  type RecordQuery,
  type Scope,
} from "@domain";

/** One document per rep, team and month, for every month that `dayRange` touches. */
export function buildFiguresQuery(actor: Actor, dayRange: DayRange, scope?: Scope): RecordQuery<"figures"> {
  return {
    collection: "figures",
    filters: [
      ...getScopeFilters("figures", actor, scope),
      ["month", ">=", getMonthKey(dayRange.from)],
      ["month", "<=", getMonthKey(dayRange.to)],
    ],
  };
}

/** The latest event from `since` on, other than a sign-in. */
export function buildLatestActivityQuery(
  actor: Actor,
  since: Instant,
  scope?: Scope,
): RecordQuery<"activityEvents"> {
  return {
    collection: "activityEvents",
    filters: [
      ...getScopeFilters("activityEvents", actor, scope),
      ["kind", "in", without(ACTIVITY_KINDS, "sign_in")],
      ["at", ">=", since],
    ],
    sort: ["at", "desc"],
    limit: 1,
  };
}
