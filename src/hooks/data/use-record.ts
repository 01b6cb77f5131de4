import { useCallback } from "react";
import { idSchema, type Collection, type RecordQuery, type Records } from "@domain";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import { listenWithRetry, type ListenerState } from "@/offline/listen-with-retry";
import { getResultKey, VIEWED_SEGMENT } from "@/offline/record-cache";
import { useCachedResult } from "./use-cached-result";
import { useListener } from "./use-listener";
import { useLiveState } from "./use-live-state";
import { usePendingUpdates } from "./use-outbox";

/**
 * One live record, with unsent changes applied. The data is null when `requestedId` is absent or malformed,
 * and when the record is missing or the user may not read it.
 */
export function useRecord<C extends Collection>(
  collection: C,
  requestedId: string | null | undefined,
): QueryState<Records[C] | null> {
  const { backend, cache } = useWorkspace();
  const id = idSchema.safeParse(requestedId).data;

  const startListener = useCallback(
    (onStateChange: (state: ListenerState) => void) => {
      if (id === undefined) return undefined;
      const query: RecordQuery<C> = { collection, filters: [["id", "==", id]] };
      return listenWithRetry<Records[C] | null>({
        subscribe: (observer) => backend.listenToRecord(collection, id, observer),
        onData: (record) =>
          cache.setResult(getResultKey(VIEWED_SEGMENT, collection, id), {
            query,
            records: record ? [record] : [],
          }),
        onStateChange,
      });
    },
    [backend, cache, collection, id],
  );
  const [listenerState, restartListener] = useListener(startListener);
  const result = useCachedResult<C>(getResultKey(VIEWED_SEGMENT, collection, id));
  const pendingUpdates = usePendingUpdates(collection);

  function selectRecord(): Records[C] | null | undefined {
    if (id === undefined) return null;
    if (pendingUpdates.has(id)) return pendingUpdates.get(id);
    const listenedRecord = result && (result.records[0] ?? null);
    return listenerState.phase === "live"
      ? listenedRecord
      : (cache.findRecord(collection, id) ?? listenedRecord);
  }
  return useLiveState(selectRecord(), id === undefined ? { phase: "live" } : listenerState, restartListener);
}
