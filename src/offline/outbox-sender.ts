import { ConnectionError, isExpectedError } from "@/lib/errors";
import type { Unsubscribe } from "@/services/types";
import {
  getOwnership,
  RefusalError,
  SECOND_MS,
  type Change,
  type ChangeResult,
  type RefusalReason,
} from "@domain";
import { getBackoffDelay } from "./backoff";
import type { Outbox } from "./outbox";
import { findRefusedEntry, isReadyToSend, type OutboxEntry } from "./outbox-entry";

const DEFAULT_CONCURRENCY = 10;
const FLUSH_TIMEOUT_MS = 15 * SECOND_MS;
/** Fewer consecutive failures can be ordinary transaction contention. */
const REPORTED_FAILURE_COUNT = 5;
/** These concern the account, not the change, which can still succeed later. */
const TEMPORARY_REFUSALS: readonly RefusalReason[] = ["stale_token", "account_inactive"];

interface SenderOptions {
  outbox: Outbox;
  sendChange: (change: Change, ownerId: string) => Promise<ChangeResult>;
  /** Awaited before each attempt. A rejection counts as a failed attempt. */
  prepareToSend: () => Promise<void>;
  /** Awaited before the change leaves the outbox. */
  onSent: (entry: OutboxEntry, result: ChangeResult) => void | Promise<void>;
  /** Called when a record keeps failing with an error that is neither a connection failure nor a refusal. */
  onUnexpectedError?: (error: unknown) => void;
  concurrency?: number;
}

/** Sends the outbox while it is running: each record's changes in order, unrelated records concurrently. */
export class OutboxSender {
  private readonly options: SenderOptions;
  private readonly inFlightIds = new Set<string>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private unsubscribe: Unsubscribe | undefined;

  constructor(options: SenderOptions) {
    this.options = options;
  }

  /** Starts sending. If already running, retries without waiting for the backoff. */
  start(): void {
    this.stop();
    this.unsubscribe = this.options.outbox.store.subscribe(() => this.sendReadyEntries());
    this.sendReadyEntries();
  }

  /** Requests that are in flight still complete. */
  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
    this.failureCounts.clear();
  }

  /** Resolves once the record has no unsent changes. Rejects with `RefusalError` or `ConnectionError`. */
  async flushRecord(recordId: string): Promise<void> {
    const { outbox } = this.options;
    if (!this.unsubscribe) throw new ConnectionError("The outbox sender is stopped");
    this.start();

    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: Unsubscribe | undefined;
    await new Promise<void>((resolve, reject) => {
      function checkEntry(): void {
        const entry = outbox.findEntry(recordId);
        const refusal = entry && findRefusedEntry(entry, outbox.getEntries())?.refusal;
        if (!entry) resolve();
        else if (refusal) reject(new RefusalError(refusal));
      }
      timer = setTimeout(
        () => reject(new ConnectionError(`Record ${recordId} was not sent within ${FLUSH_TIMEOUT_MS} ms`)),
        FLUSH_TIMEOUT_MS,
      );
      unsubscribe = outbox.store.subscribe(checkEntry);
      checkEntry();
    }).finally(() => {
      clearTimeout(timer);
      unsubscribe?.();
    });
  }

  private sendReadyEntries(): void {
    const { outbox, concurrency = DEFAULT_CONCURRENCY } = this.options;
    const entries = outbox.getEntries();
    for (const entry of entries) {
      if (!this.unsubscribe || this.inFlightIds.size >= concurrency) return;
      const { id } = entry.record;
      if (!this.inFlightIds.has(id) && !this.retryTimers.has(id) && isReadyToSend(entry, entries))
        void this.attemptSend(id);
    }
  }

  private async attemptSend(recordId: string): Promise<void> {
    this.inFlightIds.add(recordId);
    try {
      await this.options.prepareToSend();
      await this.sendFirstChange(recordId);
      this.failureCounts.delete(recordId);
    } catch (error) {
      this.scheduleRetry(recordId, error);
    }
    this.inFlightIds.delete(recordId);
    this.sendReadyEntries();
  }

  /** The change may be merged into a later one while it is in flight. Its id is then gone, and the entry stays. */
  private async sendFirstChange(recordId: string): Promise<void> {
    const { outbox, sendChange, onSent } = this.options;
    const entry = outbox.findEntry(recordId);
    const change = entry?.changes[0];
    if (!this.unsubscribe || !entry || !change || !isReadyToSend(entry, outbox.getEntries())) return;

    try {
      await onSent(entry, await sendChange(change, getOwnership(entry.collection, entry.record).ownerId));
      await outbox.updateEntry(recordId, ({ changes }) => ({
        changes: changes.filter(({ id }) => id !== change.id),
      }));
    } catch (error) {
      if (!(error instanceof RefusalError) || TEMPORARY_REFUSALS.includes(error.reason)) throw error;
      await outbox.updateEntry(recordId, ({ changes }) => ({
        refusal: changes[0]?.id === change.id ? error.reason : null,
      }));
    }
  }

  private scheduleRetry(recordId: string, error: unknown): void {
    if (!this.unsubscribe) return;
    const failureCount = (this.failureCounts.get(recordId) ?? 0) + 1;
    const timer = setTimeout(() => {
      this.retryTimers.delete(recordId);
      this.sendReadyEntries();
    }, getBackoffDelay(failureCount));
    this.failureCounts.set(recordId, failureCount);
    this.retryTimers.set(recordId, timer);
    if (failureCount === REPORTED_FAILURE_COUNT && !isExpectedError(error))
      this.options.onUnexpectedError?.(error);
  }
}
