import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import type { LiveQuery } from "@/offline/live-queries";
import { idSchema, type Collection, type Records } from "@domain";
import { useStableValue } from "../use-stable-value";
import { useLiveQuery } from "./use-live-query";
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
  const { cache, liveQueries } = useWorkspace();
  const id = requestedId ? idSchema.safeParse(requestedId).data : undefined;
  const query = useStableValue<LiveQuery<C>>({
    collection,
    recordId: id,
    filters: [["id", "==", id ?? null]],
  });
  const { result, listenerState } = useLiveQuery(query, id !== undefined);
  const pendingUpdates = usePendingUpdates(collection);

  function selectRecord(): Records[C] | null | undefined {
    if (id === undefined) return null;
    if (pendingUpdates.has(id)) return pendingUpdates.get(id);
    const listenedRecord = result && (result.records[0] ?? null);
    return listenerState.phase === "live"
      ? listenedRecord
      : (cache.findRecord(collection, id) ?? listenedRecord);
  }
  return useLiveState(selectRecord(), listenerState, () => liveQueries.retryQuery(query));
}
