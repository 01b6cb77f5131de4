import { sortBy } from "es-toolkit";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage } from "@/services/types";
import type { OutboxEntry } from "./outbox-entry";
import { createSerialQueue } from "./serial-queue";
import { getUserKey, listKeys } from "./storage-keys";

const FORMAT_VERSION = 1;

interface StoredEntry {
  version: typeof FORMAT_VERSION;
  entry: OutboxEntry;
}

function sortEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return sortBy(entries, [({ changes }) => changes[0]?.first_edited_at]);
}

/**
 * One user's unsent changes, oldest first. Each entry is one storage row, so every update is atomic,
 * and the store shows an update only after it has been written.
 */
export class Outbox {
  readonly store: StoreApi<{ entries: OutboxEntry[] }>;
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly enqueueUpdate = createSerialQueue();

  private constructor(storage: KeyValueStorage, keyPrefix: string, entries: OutboxEntry[]) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
    this.store = createStore(() => ({ entries: sortEntries(entries) }));
  }

  static async load(storage: KeyValueStorage, userId: string): Promise<Outbox> {
    const keyPrefix = getUserKey(userId, "outbox/");
    const keys = await listKeys(storage, keyPrefix);
    const rows = await Promise.all(keys.map((key) => storage.getItem(key)));
    const entries = rows.filter((row) => row !== null).map((row) => (JSON.parse(row) as StoredEntry).entry);
    return new Outbox(storage, keyPrefix, entries);
  }

  getEntries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  findEntry(recordId: string): OutboxEntry | undefined {
    return this.getEntries().find(({ record }) => record.id === recordId);
  }

  /** Stores what `buildEntry` returns for the record's latest entry; null removes the entry. */
  writeEntry(
    recordId: string,
    buildEntry: (entry: OutboxEntry | undefined) => OutboxEntry | null,
  ): Promise<void> {
    return this.enqueueUpdate(async () => {
      const entry = buildEntry(this.findEntry(recordId));
      const key = this.keyPrefix + recordId;
      if (entry)
        await this.storage.setItem(
          key,
          JSON.stringify({ version: FORMAT_VERSION, entry } satisfies StoredEntry),
        );
      else await this.storage.removeItem(key);

      const otherEntries = this.getEntries().filter(({ record }) => record.id !== recordId);
      this.store.setState({ entries: entry ? sortEntries([...otherEntries, entry]) : otherEntries });
    });
  }

  /** Does nothing when the record no longer has an entry. An entry left without changes is removed. */
  updateEntry(recordId: string, buildFields: (entry: OutboxEntry) => Partial<OutboxEntry>): Promise<void> {
    return this.writeEntry(recordId, (entry) => {
      const updatedEntry = entry && { ...entry, ...buildFields(entry) };
      return updatedEntry && updatedEntry.changes.length > 0 ? updatedEntry : null;
    });
  }

  retryEntry(recordId: string): Promise<void> {
    return this.updateEntry(recordId, () => ({ refusal: null }));
  }

  discardEntry(recordId: string): Promise<void> {
    return this.writeEntry(recordId, () => null);
  }
}
