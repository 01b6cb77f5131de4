import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { orderBy } from "es-toolkit";
import { createChunkedStorage } from "./chunked-storage";
import { createEvictingStorage } from "./evicting-storage";
import { VIEWED_SEGMENT } from "./record-cache";
import { createSerialQueue } from "./serial-queue";
import { getCacheKey } from "./storage-keys";
import { WORKING_SET_PART_NAMES } from "./working-set-parts";
import type { StorageServices } from "@/lib/persisted-store";

const FORMAT_VERSION = "1";
const SAVE_THROTTLE_MS = 250;
const MAX_VIEWED_LENGTH = 750_000;

/** Keeps the most recently updated queries that fit in `MAX_VIEWED_LENGTH`. */
function serializeViewedSegment(client: PersistedClient): string {
  let totalLength = 0;
  const queries = orderBy(client.clientState.queries, [({ state }) => state.dataUpdatedAt], ["desc"]).filter(
    (query) => {
      if (totalLength > MAX_VIEWED_LENGTH) return false;
      totalLength += JSON.stringify(query).length;
      return true;
    },
  );
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/**
 * Restores the cache from storage and keeps it saved. Each segment has its own persister, so that viewing
 * a list does not rewrite the product list. Resolves to a function that stops saving.
 */
export async function persistCache(
  queryClient: QueryClient,
  { storage, crashReporter }: StorageServices,
  userId: string,
): Promise<() => Promise<void>> {
  const chunkedStorage = createChunkedStorage(
    createEvictingStorage(storage, [getCacheKey(userId, VIEWED_SEGMENT)]),
  );
  const enqueueWrite = createSerialQueue();
  let isStopped = false;

  async function writeSegment(key: string, value: string): Promise<void> {
    if (!isStopped) await chunkedStorage.setItem(key, value).catch(crashReporter.reportError);
  }

  async function persistSegment(segment: string): Promise<() => void> {
    const persister = createAsyncStoragePersister({
      key: getCacheKey(userId, segment),
      storage: { ...chunkedStorage, setItem: (key, value) => enqueueWrite(() => writeSegment(key, value)) },
      serialize: segment === VIEWED_SEGMENT ? serializeViewedSegment : JSON.stringify,
      throttleTime: SAVE_THROTTLE_MS,
    });
    const options = { queryClient, persister, buster: FORMAT_VERSION };
    await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(crashReporter.reportError);

    return queryClient.getQueryCache().subscribe((event) => {
      const [eventSegment] = event.query.queryKey as unknown[];
      if (eventSegment !== segment || event.type !== "updated" || event.action.type !== "success") return;
      void persistQueryClientSave({
        ...options,
        // The default would drop a query whose last refetch failed.
        dehydrateOptions: {
          shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === segment && state.data !== undefined,
        },
      });
    });
  }

  const unsubscribers = await Promise.all([...WORKING_SET_PART_NAMES, VIEWED_SEGMENT].map(persistSegment));

  return async () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    await enqueueWrite(() => Promise.resolve());
  };
}
