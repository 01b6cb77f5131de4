import { useQuery, type QueryKey } from "@tanstack/react-query";
import type { QueryState } from "@/lib/query-state";
import { CONNECTING, LIVE, type ListenerState } from "@/offline/listen-with-retry";
import { VIEWED_SEGMENT } from "@/offline/record-cache";
import { useLiveState } from "./use-live-state";

/** Data that cannot be listened to. It is fetched again after every callable, reconnection and foregrounding. */
export function useFetchedData<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
  { isEnabled = true } = {},
): QueryState<Data> {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [VIEWED_SEGMENT, ...queryKey],
    queryFn: fetchData,
    enabled: isEnabled,
  });
  const settledState: ListenerState = error ? { phase: "reconnecting", error } : LIVE;
  return useLiveState(data, isFetching ? CONNECTING : settledState, () => void refetch());
}
