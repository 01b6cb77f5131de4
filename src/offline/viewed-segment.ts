import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { orderBy, partition } from "es-toolkit";

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

/** In JSON characters. Large results have their own budget, so that one of them cannot evict every list. */
const LARGE_QUERY_LENGTH = 250_000;
const SMALL_QUERIES_BUDGET = 750_000;
const LARGE_QUERIES_BUDGET = 2_500_000;

/** Keyed by a query's data, so that a result is measured once and not on every save. */
const queryLengths = new WeakMap<object, number>();

function measureQuery(query: PersistedQuery): number {
  const { data } = query.state;
  if (typeof data !== "object" || data === null) return JSON.stringify(query).length;

  const length = queryLengths.get(data) ?? JSON.stringify(query).length;
  queryLengths.set(data, length);
  return length;
}

function takeWithinBudget(queries: PersistedQuery[], budget: number): PersistedQuery[] {
  let remainingLength = budget;
  return queries.filter((query) => {
    const length = measureQuery(query);
    if (length > budget) return false;
    remainingLength -= length;
    return remainingLength >= 0;
  });
}

/** Keeps the most recently updated queries that fit in the budgets. */
export function serializeViewedSegment(client: PersistedClient): string {
  const [largeQueries, smallQueries] = partition(
    orderBy(client.clientState.queries, [({ state }) => state.dataUpdatedAt], ["desc"]),
    (query) => measureQuery(query) > LARGE_QUERY_LENGTH,
  );
  const queries = [
    ...takeWithinBudget(smallQueries, SMALL_QUERIES_BUDGET),
    ...takeWithinBudget(largeQueries, LARGE_QUERIES_BUDGET),
  ];
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
