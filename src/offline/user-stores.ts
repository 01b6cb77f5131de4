import type { StoreApi } from "zustand";
import { loadPersistedStore, type StorageServices } from "@/lib/persisted-store";
import type { ChangeResult, EditableCollection, Instant } from "@domain";
import { createEvictingStorage } from "./evicting-storage";
import { Outbox } from "./outbox";
import { VIEWED_SEGMENT } from "./record-cache";
import type { ClockReading } from "./server-clock";
import { CACHE_PREFIX, getCacheKey, getUserKey } from "./storage-keys";

export interface ConflictNotice {
  collection: EditableCollection;
  recordId: string;
  label: string;
  outcome: NonNullable<ChangeResult["conflict"]>;
}

/** What exists only on this phone for one user. Unlike the cache, it outlives a sign-out. */
export interface UserStores {
  outbox: Outbox;
  clockReading: StoreApi<ClockReading>;
  conflicts: StoreApi<{ notices: ConflictNotice[] }>;
  /** The values of forms that were neither saved nor discarded, by form key. */
  unsavedForms: StoreApi<Record<string, unknown>>;
  /** The `sent_at` of the last message read, by channel. */
  readMarks: StoreApi<Record<string, Instant>>;
}

export async function loadUserStores(
  { storage: deviceStorage, crashReporter }: StorageServices,
  userId: string,
): Promise<UserStores> {
  const storage = createEvictingStorage(deviceStorage, [getCacheKey(userId, VIEWED_SEGMENT), CACHE_PREFIX]);
  const loadStore = <State extends object>(name: string, initialState: State) =>
    loadPersistedStore({ storage, crashReporter }, getUserKey(userId, name), initialState);

  const [outbox, clockReading, conflicts, unsavedForms, readMarks] = await Promise.all([
    Outbox.load(storage, userId),
    loadStore<ClockReading>("clock", { offsetMs: 0, measuredAt: 0 }),
    loadStore<{ notices: ConflictNotice[] }>("conflicts", { notices: [] }),
    loadStore<Record<string, unknown>>("unsaved-forms", {}),
    loadStore<Record<string, Instant>>("read-marks", {}),
  ]);
  return { outbox, clockReading, conflicts, unsavedForms, readMarks };
}
