import { useEffect } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "@/contexts/workspace-context";
import { CONNECTING, LIVE, type ListenerState } from "@/offline/listen-with-retry";
import { getLiveQueryHash, getLiveQueryKey, type LiveQuery } from "@/offline/live-queries";
import type { CachedResult } from "@/offline/record-cache";
import type { Collection } from "@domain";
import { useCachedResult } from "./use-cached-result";

interface LiveQueryState<C extends Collection> {
  result: CachedResult<C> | undefined;
  listenerState: ListenerState;
}

/** Listens to `query`, which must be memoized, while the component is mounted and `isEnabled` is true. */
export function useLiveQuery<C extends Collection>(
  query: LiveQuery<C>,
  isEnabled: boolean,
): LiveQueryState<C> {
  const { liveQueries } = useWorkspace();
  const hash = getLiveQueryHash(query);
  useEffect(() => (isEnabled ? liveQueries.retainQuery(query) : undefined), [isEnabled, liveQueries, query]);
  return {
    result: useCachedResult<C>(getLiveQueryKey(query)),
    listenerState: useStore(liveQueries.listenerStates, (states) =>
      isEnabled ? (states[hash] ?? CONNECTING) : LIVE,
    ),
  };
}
