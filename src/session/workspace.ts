import { noop } from "es-toolkit";
import { createStore } from "zustand";
import type { Backend } from "@/api/backend";
import type { CallFunction } from "@/api/callables";
import type { WriteApi } from "@/api/writes";
import { ConnectionError } from "@/lib/errors";
import { persistCache, type CachePersistence } from "@/offline/cache-persistence";
import { LiveQueries } from "@/offline/live-queries";
import { getEntryLabel, type OutboxEntry } from "@/offline/outbox-entry";
import { OutboxSender } from "@/offline/outbox-sender";
import { RecordCache } from "@/offline/record-cache";
import { RecordEditor } from "@/offline/record-editor";
import { ServerClock } from "@/offline/server-clock";
import type { ConflictNotice, UserStores } from "@/offline/user-stores";
import { WorkingSet } from "@/offline/working-set";
import type { NetworkStatus, Services, Unsubscribe } from "@/services/types";
import {
  getDayKey,
  type Actor,
  type Change,
  type ChangeEnvironment,
  type ChangeResult,
  type DayKey,
  type Instant,
} from "@domain";

export interface SessionServices extends Pick<
  Services,
  "storage" | "network" | "crashReporter" | "generateId"
> {
  getDeviceTime: () => Instant;
}

interface WorkspaceOptions {
  backend: Backend;
  services: SessionServices;
  stores: UserStores;
  actor: Actor;
  getTimeZone: () => string;
}

/** The data layer of one user in one role and team: cache, working set, outbox and clock, wired together. */
export class Workspace {
  readonly id: string;
  readonly backend: Backend;
  readonly stores: UserStores;
  readonly cache = new RecordCache();
  /** Null until the network monitor has reported. */
  readonly network = createStore<{ status: NetworkStatus | null }>(() => ({ status: null }));
  readonly clock: ServerClock;
  readonly editor: RecordEditor;
  readonly sender: OutboxSender;
  readonly workingSet: WorkingSet;
  readonly liveQueries: LiveQueries;

  private readonly options: WorkspaceOptions;
  private persistence: CachePersistence | undefined;
  private stopMonitoring: Unsubscribe | undefined;

  constructor(options: WorkspaceOptions) {
    const { backend, services, stores, actor } = options;
    const { outbox, clockReading } = stores;
    const onUnexpectedError = services.crashReporter.reportError;
    this.options = options;
    this.id = services.generateId();
    this.backend = backend;
    this.stores = stores;
    this.clock = new ServerClock({
      getDeviceTime: services.getDeviceTime,
      reading: clockReading,
      outbox,
      fetchServerTime: () => backend.callFunction("getServerTime", {}),
    });
    this.workingSet = new WorkingSet(actor, {
      backend,
      cache: this.cache,
      getNow: this.clock.getNow,
      onUnexpectedError,
    });
    this.liveQueries = new LiveQueries(backend, this.cache, onUnexpectedError);
    this.editor = new RecordEditor({
      outbox,
      cache: this.cache,
      getEnvironment: () => this.getEnvironment(),
      generateId: services.generateId,
    });
    this.sender = new OutboxSender({
      outbox,
      prepareToSend: () => this.clock.synchronize(),
      sendChange: (change, ownerId) => this.sendChange(change, ownerId),
      onSent: (entry, result) => this.handleSent(entry, result),
      onUnexpectedError,
    });
  }

  /** Needs no connection. */
  async open(): Promise<void> {
    const { services, actor } = this.options;
    this.persistence = await persistCache(this.cache.queryClient, services, actor.id);
    this.workingSet.start(this.getToday());
    this.stopMonitoring = services.network.subscribe((status) => this.handleNetworkStatus(status));
  }

  async close(): Promise<void> {
    this.stopMonitoring?.();
    this.sender.stop();
    this.workingSet.stop();
    await this.persistence?.stop();
  }

  getToday(): DayKey {
    return getDayKey(this.clock.getNow(), this.options.getTimeZone());
  }

  /** Sends and refreshes now, without waiting for a timer. */
  synchronize(): void {
    if (this.network.getState().status !== "online") return;
    this.workingSet.verifyCounts();
    this.resumeSending();
  }

  readonly callFunction: CallFunction = async (name, input, timeoutMs) => {
    this.assertOnline();
    const output = await this.backend.callFunction(name, input, timeoutMs);
    this.refreshFetchedQueries();
    return output;
  };

  /** For direct writes that are never queued, such as a message. */
  readonly runTransaction: WriteApi["runTransaction"] = async (run) => {
    this.assertOnline();
    await this.clock.synchronize();
    return this.backend.runTransaction(run);
  };

  private assertOnline(): void {
    const { status } = this.network.getState();
    if (status !== null && status !== "online")
      throw new ConnectionError(`The network status is "${status}"`);
  }

  private getEnvironment(): ChangeEnvironment {
    return { actor: this.options.actor, now: this.clock.getNow(), timeZone: this.options.getTimeZone() };
  }

  private handleNetworkStatus(status: NetworkStatus): void {
    const previousStatus = this.network.getState().status;
    if (status === previousStatus) return;
    this.network.setState({ status });

    if (status !== "online") return this.sender.stop();
    if (previousStatus !== null)
      this.backend.reconnect().catch(this.options.services.crashReporter.reportError);
    this.resumeSending();
  }

  private resumeSending(): void {
    this.clock.invalidate();
    // After a failure, the next write synchronizes again.
    this.clock.synchronize().catch(noop);
    this.sender.start();
    this.refreshFetchedQueries();
  }

  /** Refetches counts and sums, which have no listener. */
  private refreshFetchedQueries(): void {
    void this.cache.queryClient.invalidateQueries();
  }

  private async sendChange(change: Change, ownerId: string): Promise<ChangeResult> {
    try {
      return await this.backend.sendChange(change, ownerId, this.getEnvironment());
    } catch (error) {
      // The phone's clock may be changed before the server can be reached again.
      if (error instanceof ConnectionError) this.clock.invalidate();
      throw error;
    }
  }

  private async handleSent(entry: OutboxEntry, { record, conflict }: ChangeResult): Promise<void> {
    if (conflict !== null) this.addConflictNotice(entry, conflict);
    this.cache.storeRecord(entry.collection, entry.record.id, record);
    // Otherwise a kill could leave the record on disk in neither the outbox nor the cache.
    await this.persistence?.flushWorkingSet();
  }

  private addConflictNotice(entry: OutboxEntry, outcome: ConflictNotice["outcome"]): void {
    const recordId = entry.record.id;
    const notice = { collection: entry.collection, recordId, label: getEntryLabel(entry), outcome };
    this.stores.conflicts.setState(({ notices }) => ({
      notices: [...notices.filter((other) => other.recordId !== recordId), notice],
    }));
  }
}
