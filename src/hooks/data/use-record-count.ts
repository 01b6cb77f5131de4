import { useEffect, useEffectEvent } from "react";
import { useFetchedData } from "./use-fetched-data";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import type { Collection, RecordQuery } from "@domain";

/** The number of records on the server that match `query`, whose `limit` is ignored. */
export function useRecordCount<C extends Collection>(
  query: RecordQuery<C>,
  options?: { isEnabled: boolean },
): QueryState<number> {
  const { backend } = useWorkspace();
  const countQuery = { ...query, limit: undefined };
  return useFetchedData(["count", countQuery], () => backend.countRecords(countQuery), options);
}

/** The full length of `list`, the result of `query`. The server counts only while pages remain unloaded. */
export function useTotalCount<C extends Collection>(
  query: RecordQuery<C>,
  list: QueryState<unknown[]>,
): number | undefined {
  const isPartial = list.loadMore !== undefined;
  const serverCount = useRecordCount(query, { isEnabled: false });
  const recount = useEffectEvent(serverCount.refetch);

  useEffect(() => {
    if (isPartial) recount();
  }, [isPartial, list.data]);

  return isPartial ? serverCount.data : list.data?.length;
}
