import { noop, unionBy } from "es-toolkit";
import type { Observer, QueryResult, ReadApi } from "@/api/reads";
import type { Unsubscribe } from "@/services/types";
import {
  SECOND_MS,
  sortRecords,
  type Collection,
  type Instant,
  type RecordQuery,
  type Records,
} from "@domain";
import { listenWithRetry, type ListenerState } from "./listen-with-retry";
import { getResultKey, selectMatchingRecords, type CachedResult, type RecordCache } from "./record-cache";

/** A write can commit this long after the `synced_at` that it was given. */
const COMMIT_MARGIN_MS = 5 * SECOND_MS;

export interface SyncDependencies {
  backend: ReadApi;
  cache: RecordCache;
  getNow: () => Instant;
  onUnexpectedError: (error: unknown) => void;
}

interface PartSyncOptions<C extends Collection> extends SyncDependencies {
  name: string;
  query: RecordQuery<C>;
  isIncremental: boolean;
  onStateChange: (state: ListenerState) => void;
  onStored: () => void;
}

/** Keeps one part of the working set equal to the server's records, from construction until `stop`. */
export class PartSync<C extends Collection> {
  private readonly options: PartSyncOptions<C>;
  private readonly serverQuery: RecordQuery<C>;
  private unsubscribe: Unsubscribe | undefined;
  private needsFullFetch: boolean;

  constructor(options: PartSyncOptions<C>) {
    this.options = options;
    this.serverQuery = { collection: options.query.collection, filters: options.query.filters };
    this.needsFullFetch = this.getCachedResult() === undefined;
    this.startListener();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }

  /** An incremental listener cannot see a record leave, so a lower count on the server causes a full fetch. */
  verifyCount(): void {
    if (!this.options.isIncremental) return;
    const countCachedRecords = () => this.getCachedRecords().length;
    const initialCount = countCachedRecords();
    // After a failure, the next reconnection or return to the foreground verifies again.
    this.options.backend.countRecords(this.serverQuery).then((serverCount) => {
      if (!this.unsubscribe || this.needsFullFetch || serverCount >= countCachedRecords()) return;
      // The server may have counted before the records that joined during the request.
      if (countCachedRecords() > initialCount) return this.verifyCount();
      this.needsFullFetch = true;
      this.startListener();
    }, noop);
  }

  private startListener(): void {
    const { backend, isIncremental, onStateChange, onUnexpectedError } = this.options;
    this.stop();
    this.unsubscribe = listenWithRetry<QueryResult<C>>({
      subscribe: (observer) =>
        isIncremental
          ? this.subscribeToChanges(observer)
          : backend.listenToRecords(this.serverQuery, observer),
      onData: (result) => (isIncremental ? this.storeChanges(result) : this.storeResult(result)),
      onStateChange: (state) => {
        onStateChange(state);
        if (state.phase === "live") this.verifyCount();
      },
      onUnexpectedError,
    });
  }

  private subscribeToChanges(observer: Observer<QueryResult<C>>): Unsubscribe {
    const { backend } = this.options;
    const listenFromCache = () =>
      backend.listenToRecords(this.serverQuery, observer, this.getCachedResult()?.syncedAt);
    if (!this.needsFullFetch) return listenFromCache();

    let isCancelled = false;
    let unsubscribe = noop;
    backend.fetchRecords(this.serverQuery).then(
      (result) => {
        if (isCancelled) return;
        this.storeResult(result);
        this.needsFullFetch = false;
        unsubscribe = listenFromCache();
      },
      (error) => {
        if (!isCancelled) observer.onError(error);
      },
    );
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }

  private storeChanges({ records, syncedAt }: QueryResult<C>): void {
    if (records.length === 0) return;
    const cachedRecords = this.getCachedRecords();
    this.storeResult({ records: unionBy(records, cachedRecords, ({ id }) => id), syncedAt });
  }

  private storeResult({ records, syncedAt }: QueryResult<C>): void {
    const { cache, getNow, name, query, onStored } = this.options;
    cache.setResult(getResultKey(name, query.collection), {
      query,
      records: sortRecords(records, query),
      syncedAt: Math.min(syncedAt, getNow() - COMMIT_MARGIN_MS),
    });
    onStored();
  }

  private getCachedRecords(): Records[C][] {
    const result = this.getCachedResult();
    return result ? selectMatchingRecords(result, this.options.query) : [];
  }

  private getCachedResult(): CachedResult<C> | undefined {
    const { cache, name, query } = this.options;
    return cache.getResult(getResultKey(name, query.collection));
  }
}
