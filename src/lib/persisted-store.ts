import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Services } from "@/services/types";

const FORMAT_VERSION = 1;

export type StorageServices = Pick<Services, "storage" | "crashReporter">;

/** Its `setState` can be awaited, for the write to storage. */
export type PersistedStore<State> = Mutate<StoreApi<State>, [["zustand/persist", State]]>;

/** A zustand store that is loaded from the row `key`, and saved to it after every update. */
export async function loadPersistedStore<State extends object>(
  { storage, crashReporter }: StorageServices,
  key: string,
  initialState: State,
): Promise<PersistedStore<State>> {
  const store = createStore(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      skipHydration: true,
      storage: createJSONStorage<State>(() => ({
        getItem: (name) => storage.getItem(name),
        setItem: (name, value) => storage.setItem(name, value).catch(crashReporter.reportError),
        removeItem: (name) => storage.removeItem(name),
      })),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
