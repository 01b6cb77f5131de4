/** What every read hook returns, and what the screen templates take. */
export interface QueryState<Data> {
  /** Undefined until the data has been fetched once; `status` then says why. */
  data: Data | undefined;
  /** "ready" whenever there is data, even cached data. "offline" means that it needs a connection. */
  status: "loading" | "ready" | "offline" | "error";
  /** True while cached data is shown and the server has yet to answer. */
  isRefreshing: boolean;
  /** True while a listener has lost the server. */
  isReconnecting: boolean;
  error: unknown;
  refetch: () => void;
  /** Present while a paged list has another page. */
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

/** Keeps the state of `source` for data derived from it. */
export function mapQueryState<Source, Data>(
  source: QueryState<Source>,
  mapData: (data: Source) => Data,
): QueryState<Data> {
  return { ...source, data: source.data === undefined ? undefined : mapData(source.data) };
}

/** One state for `data` derived from several queries. Pass undefined until they are all ready. */
export function combineQueryStates<Data>(
  sources: readonly QueryState<unknown>[],
  data: Data | undefined,
): QueryState<Data> {
  const unreadySource = sources.find(({ status }) => status !== "ready");
  return {
    data,
    status: data === undefined ? (unreadySource?.status ?? "loading") : "ready",
    isRefreshing: sources.some((source) => source.isRefreshing),
    isReconnecting: sources.some((source) => source.isReconnecting),
    error: sources.find((source) => source.error)?.error,
    refetch: () => sources.forEach((source) => source.refetch()),
  };
}

/** True when `serverList` has never been fetched and cannot be now, and `localList` has items to show instead. */
export function needsLocalFallback(
  serverList: QueryState<unknown[]>,
  localList: QueryState<unknown[]>,
): boolean {
  return serverList.status === "offline" && Boolean(localList.data?.length);
}
