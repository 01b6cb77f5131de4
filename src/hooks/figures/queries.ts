import {
  getMonthKey,
  getScopeFilters,
  type Actor,
  type DayRange,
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
