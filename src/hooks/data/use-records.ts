import { useCallback, useMemo, useState } from "react";
import { mergeRecords, type Collection, type RecordQuery, type Records } from "@domain";
import type { QueryResult } from "@/api/reads";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import { listenWithRetry, type ListenerState } from "@/offline/listen-with-retry";
import { getResultKey, VIEWED_SEGMENT } from "@/offline/record-cache";
import { useStableValue } from "../use-stable-value";
import { useCachedResult } from "./use-cached-result";
import { useListener } from "./use-listener";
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
  const { backend, cache } = useWorkspace();
  const firstQuery = useStableValue(recordQuery);
  const queryKey = useMemo(
    () => getResultKey(VIEWED_SEGMENT, firstQuery.collection, firstQuery),
    [firstQuery],
  );
  const [extension, setExtension] = useState<{ firstQuery: RecordQuery<C>; limit: number }>();
  const limit = extension?.firstQuery === firstQuery ? extension.limit : firstQuery.limit;

  const startListener = useCallback(
    (onStateChange: (state: ListenerState) => void) => {
      if (!isEnabled) return undefined;
      const query = { ...firstQuery, limit };
      return listenWithRetry<QueryResult<C>>({
        subscribe: (observer) => backend.listenToRecords(query, observer),
        onData: ({ records }) => cache.setResult(queryKey, { query, records }),
        onStateChange,
      });
    },
    [backend, cache, firstQuery, isEnabled, limit, queryKey],
  );
  const [listenerState, restartListener] = useListener(startListener);

  const result = useCachedResult<C>(queryKey);
  const pendingUpdates = usePendingUpdates(firstQuery.collection);
  const records = useMemo(
    () => result && mergeRecords(result.records, pendingUpdates, firstQuery),
    [result, pendingUpdates, firstQuery],
  );
  const state = useLiveState(records, listenerState, restartListener);

  const loadedLimit = result?.query.limit ?? Infinity;
  const hasMore = result !== undefined && result.records.length >= loadedLimit;
  return {
    ...state,
    loadMore: hasMore ? () => setExtension({ firstQuery, limit: loadedLimit * 2 }) : undefined,
    isLoadingMore: state.isRefreshing && (limit ?? 0) > loadedLimit,
  };
}
