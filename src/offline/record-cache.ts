import { QueryClient, type QueryKey } from "@tanstack/react-query";
import { isEqual, orderBy } from "es-toolkit";
import {
  matchesQuery,
  mergeRecords,
  type Collection,
  type EditableCollection,
  type Instant,
  type RecordQuery,
  type Records,
} from "@domain";

/** The cache segment of everything outside the working set. Each query key starts with its segment. */
export const VIEWED_SEGMENT = "viewed";

export interface CachedResult<C extends Collection> {
  query: RecordQuery<C>;
  records: Records[C][];
  /** For an incrementally refreshed result: it includes every write up to this time. */
  syncedAt?: Instant;
}

export function getResultKey(segment: string, collection: Collection, identity: unknown = null): QueryKey {
  return [segment, "records", collection, identity];
}

/** The records of `result` that match `query`, whose date range may have moved since `result` was fetched. */
export function selectMatchingRecords<C extends Collection>(
  result: CachedResult<C>,
  query: RecordQuery<C>,
): Records[C][] {
  return isEqual(result.query.filters, query.filters)
    ? result.records
    : result.records.filter((record) => matchesQuery(record, query));
}

/** The server data of one user: a TanStack Query cache whose record queries all hold a `CachedResult`. */
export class RecordCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: "always", retry: 1 },
    },
  });

  getResult<C extends Collection>(queryKey: QueryKey): CachedResult<C> | undefined {
    return this.queryClient.getQueryData(queryKey);
  }

  setResult<C extends Collection>(queryKey: QueryKey, result: CachedResult<C>): void {
    this.queryClient.setQueryData(queryKey, result);
  }

  /** The freshest cached version of a record, from whichever result holds it. */
  findRecord<C extends Collection>(collection: C, id: string): Records[C] | undefined {
    for (const { result } of this.listResults(collection)) {
      const record = result.records.find((candidate) => candidate.id === id);
      if (record) return record;
    }
    return undefined;
  }

  /** Applies a confirmed write to every result, ahead of the listeners. A null `record` removes it. */
  storeRecord<C extends EditableCollection>(collection: C, id: string, record: Records[C] | null): void {
    for (const { queryKey, result, updatedAt } of this.listResults(collection)) {
      const cachedRecord = result.records.find((candidate) => candidate.id === id);
      const isAlreadyCurrent = record && cachedRecord && cachedRecord.updated_at >= record.updated_at;
      if (isAlreadyCurrent) continue;

      const records = mergeRecords(result.records, new Map([[id, record]]), result.query);
      if (records !== result.records)
        this.queryClient.setQueryData(queryKey, { ...result, records }, { updatedAt });
    }
  }

  /** The working set first, because it is always listened to; then the most recently updated. */
  private listResults<C extends Collection>(collection: C) {
    const results = this.queryClient
      .getQueryCache()
      .findAll({
        predicate: ({ queryKey, state }) =>
          queryKey[1] === "records" && queryKey[2] === collection && state.data !== undefined,
      })
      .map(({ queryKey, state }) => ({
        queryKey,
        result: state.data as CachedResult<C>,
        updatedAt: state.dataUpdatedAt,
      }));
    return orderBy(results, [({ queryKey }) => queryKey[0] === VIEWED_SEGMENT, "updatedAt"], ["asc", "desc"]);
  }
}
