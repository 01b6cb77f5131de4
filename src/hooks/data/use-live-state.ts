import { ConnectionError } from "@/lib/errors";
import type { QueryState } from "@/lib/query-state";
import type { ListenerState } from "@/offline/listen-with-retry";
import { useNetworkStatus } from "./use-network-status";

function getStatusWithoutData(
  { phase, error }: ListenerState,
  isOnline: boolean,
): QueryState<never>["status"] {
  if (!isOnline) return "offline";
  if (error && !(error instanceof ConnectionError)) return "error";
  return phase === "reconnecting" ? "offline" : "loading";
}

export function useLiveState<Data>(
  data: Data | undefined,
  listenerState: ListenerState,
  refetch: () => void,
): QueryState<Data> {
  const isOnline = useNetworkStatus() === "online";
  return {
    data,
    status: data === undefined ? getStatusWithoutData(listenerState, isOnline) : "ready",
    isRefreshing: data !== undefined && isOnline && listenerState.phase === "connecting",
    isReconnecting: !isOnline || listenerState.phase === "reconnecting",
    error: listenerState.error,
    refetch,
  };
}
