import { useEffect, useEffectEvent, useState } from "react";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import { SECOND_MS, type Collection, type RecordQuery } from "@domain";
import { useFetchedData } from "./use-fetched-data";

/** Each count is billed, so the changes to a list within this time share one. */
const RECOUNT_DELAY_MS = 5 * SECOND_MS;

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
  const serverCount = useRecordCount(query, { isEnabled: isPartial });
  const [countedList, setCountedList] = useState(list.data);
  if (!countedList && list.data) setCountedList(list.data);

  const isOutdated = isPartial && list.data !== countedList;
  const recountRecords = useEffectEvent(() => {
    setCountedList(list.data);
    serverCount.refetch();
  });
  useEffect(() => {
    if (!isOutdated) return;
    const timer = setTimeout(() => recountRecords(), RECOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOutdated]);

  return isPartial ? serverCount.data : list.data?.length;
}
