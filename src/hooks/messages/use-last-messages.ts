import { queryOptions, skipToken, useQueries } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import { CONNECTING, LIVE } from "@/offline/listen-with-retry";
import { getLiveQueryHash, getLiveQueryKey } from "@/offline/live-queries";
import type { CachedResult } from "@/offline/record-cache";
import { buildChannelQuery, type Message } from "@domain";
import { useLiveState } from "../data/use-live-state";
import { useStableValue } from "../use-stable-value";

/** Null for an empty channel; undefined until it has been fetched. */
export type LastMessage = Message | null | undefined;

/** The live last message of each channel, in the order of `channelIds`, for one read per channel. */
export function useLastMessages(channelIds: string[]): QueryState<LastMessage[]> {
  const { liveQueries } = useWorkspace();
  const queries = useStableValue(channelIds.map((channelId) => buildChannelQuery(channelId, 1)));

  useEffect(() => {
    const releaseFunctions = queries.map((query) => liveQueries.retainQuery(query));
    return () => releaseFunctions.forEach((releaseQuery) => releaseQuery());
  }, [liveQueries, queries]);

  const listenerState = useStore(
    liveQueries.listenerStates,
    (states) =>
      queries.map((query) => states[getLiveQueryHash(query)] ?? CONNECTING).find((state) => state !== LIVE) ??
      LIVE,
  );
  const results = useQueries({
    queries: queries.map((query) =>
      queryOptions<CachedResult<"messages">>({ queryKey: getLiveQueryKey(query), queryFn: skipToken }),
    ),
  });
  const lastMessages = results.map(({ data }) => data && (data.records[0] ?? null));
  return useLiveState(lastMessages, listenerState, () =>
    queries.forEach((query) => liveQueries.retryQuery(query)),
  );
}
