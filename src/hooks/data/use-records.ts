import { useMemo } from "react";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import { mergeRecords, type Collection, type RecordQuery, type Records } from "@domain";
import { useStableValue } from "../use-stable-value";
import { useLiveQuery } from "./use-live-query";
import { useLiveState } from "./use-live-state";
import { usePendingUpdates } from "./use-outbox";

export const PAGE_SIZE = 30;

/**
 * The live result of `recordQuery`, with unsent changes applied. Its `limit` is the first page.
 * `loadMore` doubles the limit, so the whole list stays live for at most twice the reads.
 */
export function useRecords<C extends Collection>(
  recordQuery: RecordQuery<C>,
  { isEnabled = true } = {},
): QueryState<Records[C][]> {
  const { liveQueries } = useWorkspace();
  const query = useStableValue(recordQuery);
  const { result, listenerState } = useLiveQuery(query, isEnabled);
  const pendingUpdates = usePendingUpdates(query.collection);
  const records = useMemo(
    () => result && mergeRecords(result.records, pendingUpdates, query),
    [result, pendingUpdates, query],
  );
  const state = useLiveState(records, listenerState, () => liveQueries.retryQuery(query));

  const loadedLimit = result?.query.limit ?? Infinity;
  const hasMore = result !== undefined && result.records.length >= loadedLimit;
  return {
    ...state,
    loadMore: hasMore ? () => liveQueries.setLimit(query, loadedLimit * 2) : undefined,
    isLoadingMore: hasMore && state.isRefreshing,
  };
}
