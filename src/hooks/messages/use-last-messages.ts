import { queryOptions, skipToken, useQueries } from "@tanstack/react-query";
import { useCallback } from "react";
import { buildChannelQuery, type Message } from "@domain";
import type { QueryResult } from "@/api/reads";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import { listenWithRetry, type ListenerState } from "@/offline/listen-with-retry";
import { getResultKey, VIEWED_SEGMENT, type CachedResult } from "@/offline/record-cache";
import { useListener } from "../data/use-listener";
import { useLiveState } from "../data/use-live-state";
import { useStableValue } from "../use-stable-value";

/** Null for an empty channel; undefined until it has been fetched. */
export type LastMessage = Message | null | undefined;

const getLastMessageKey = (channelId: string) =>
  getResultKey(VIEWED_SEGMENT, "messages", ["last", channelId]);

/** The live last message of each channel, in the order of `channelIds`, for one read per channel. */
export function useLastMessages(channelIds: string[]): QueryState<LastMessage[]> {
  const { backend, cache } = useWorkspace();
  const stableIds = useStableValue(channelIds);

  const startListeners = useCallback(
    (onStateChange: (state: ListenerState) => void) => {
      const unsubscribers = stableIds.map((channelId) => {
        const query = buildChannelQuery(channelId, 1);
        return listenWithRetry<QueryResult<"messages">>({
          subscribe: (observer) => backend.listenToRecords(query, observer),
          onData: ({ records }) => cache.setResult(getLastMessageKey(channelId), { query, records }),
          onStateChange,
        });
      });
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [backend, cache, stableIds],
  );
  const [listenerState, restartListeners] = useListener(startListeners);

  const results = useQueries({
    queries: stableIds.map((channelId) =>
      queryOptions<CachedResult<"messages">>({ queryKey: getLastMessageKey(channelId), queryFn: skipToken }),
    ),
  });
  const lastMessages = results.map(({ data }) => data && (data.records[0] ?? null));
  return useLiveState(lastMessages, listenerState, restartListeners);
}
