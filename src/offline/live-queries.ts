import { hashKey, type QueryKey } from "@tanstack/react-query";
import { omit } from "es-toolkit";
import { createStore } from "zustand";
import type { Observer, ReadApi } from "@/api/reads";
import type { Unsubscribe } from "@/services/types";
import type { Collection, RecordQuery, Records } from "@domain";
import { CONNECTING, listenWithRetry, type ListenerState } from "./listen-with-retry";
import { getResultKey, VIEWED_SEGMENT, type RecordCache } from "./record-cache";

/** With `recordId`, the query is for that one record, which the rules check as a `get`. */
export type LiveQuery<C extends Collection> = RecordQuery<C> & { recordId?: string };

interface SharedListener {
  referenceCount: number;
  limit: number | undefined;
  unsubscribe: Unsubscribe;
}

export function getLiveQueryKey<C extends Collection>(query: LiveQuery<C>): QueryKey {
  return getResultKey(VIEWED_SEGMENT, query.collection, query);
}

export function getLiveQueryHash<C extends Collection>(query: LiveQuery<C>): string {
  return hashKey(getLiveQueryKey(query));
}

/** The listeners of the queries that are on screen. Components with equal queries share one listener. */
export class LiveQueries {
  /** By query hash. */
  readonly listenerStates = createStore<Record<string, ListenerState>>(() => ({}));
  private readonly listeners = new Map<string, SharedListener>();
  private readonly backend: ReadApi;
  private readonly cache: RecordCache;
  private readonly onUnexpectedError: (error: unknown) => void;

  constructor(backend: ReadApi, cache: RecordCache, onUnexpectedError: (error: unknown) => void) {
    this.backend = backend;
    this.cache = cache;
    this.onUnexpectedError = onUnexpectedError;
  }

  /** Keeps the cached result of `query` current until the returned function is called. */
  retainQuery<C extends Collection>(query: LiveQuery<C>): Unsubscribe {
    const hash = getLiveQueryHash(query);
    const listener = this.listeners.get(hash) ?? {
      referenceCount: 0,
      limit: query.limit,
      unsubscribe: this.startListener(query, query.limit),
    };
    listener.referenceCount += 1;
    this.listeners.set(hash, listener);

    return () => {
      listener.referenceCount -= 1;
      if (listener.referenceCount > 0) return;
      listener.unsubscribe();
      this.listeners.delete(hash);
      this.listenerStates.setState((states) => omit(states, [hash]), true);
    };
  }

  /** Listens again now, instead of after the backoff. */
  retryQuery<C extends Collection>(query: LiveQuery<C>): void {
    const hash = getLiveQueryHash(query);
    const listener = this.listeners.get(hash);
    if (listener && this.listenerStates.getState()[hash]?.phase !== "live")
      this.restartListener(query, listener);
  }

  setLimit<C extends Collection>(query: LiveQuery<C>, limit: number): void {
    const listener = this.listeners.get(getLiveQueryHash(query));
    if (!listener || listener.limit === limit) return;
    listener.limit = limit;
    this.restartListener(query, listener);
  }

  private restartListener<C extends Collection>(query: LiveQuery<C>, listener: SharedListener): void {
    listener.unsubscribe();
    listener.unsubscribe = this.startListener(query, listener.limit);
  }

  private startListener<C extends Collection>(query: LiveQuery<C>, limit: number | undefined): Unsubscribe {
    const limitedQuery = { ...query, limit };
    const onStateChange = (state: ListenerState) =>
      this.listenerStates.setState({ [getLiveQueryHash(query)]: state });
    onStateChange(CONNECTING);
    return listenWithRetry<Records[C][]>({
      subscribe: (observer) => this.subscribeToRecords(limitedQuery, observer),
      onData: (records) => this.cache.setResult(getLiveQueryKey(query), { query: limitedQuery, records }),
      onStateChange,
      onUnexpectedError: this.onUnexpectedError,
    });
  }

  private subscribeToRecords<C extends Collection>(
    query: LiveQuery<C>,
    observer: Observer<Records[C][]>,
  ): Unsubscribe {
    const { onData } = observer;
    return query.recordId === undefined
      ? this.backend.listenToRecords(query, { ...observer, onData: ({ records }) => onData(records) })
      : this.backend.listenToRecord(query.collection, query.recordId, {
          ...observer,
          onData: (record) => onData(record ? [record] : []),
        });
  }
}
