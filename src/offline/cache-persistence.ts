import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { throttle } from "es-toolkit";
import type { StorageServices } from "@/lib/persisted-store";
import { createChunkedStorage } from "./chunked-storage";
import { createEvictingStorage } from "./evicting-storage";
import { VIEWED_SEGMENT } from "./record-cache";
import { createSerialQueue } from "./serial-queue";
import { getCacheKey } from "./storage-keys";
import { serializeViewedSegment } from "./viewed-segment";
import { WORKING_SET_PART_NAMES } from "./working-set-parts";

const FORMAT_VERSION = "1";
const SAVE_THROTTLE_MS = 250;
const SEGMENTS = [...WORKING_SET_PART_NAMES, VIEWED_SEGMENT];

export interface CachePersistence {
  /** Resolves once the working set's current state is on disk, or has failed to be written. */
  flushWorkingSet: () => Promise<void>;
  stop: () => Promise<void>;
}

/**
 * Restores the cache from storage and keeps it saved. Each segment is stored separately, so that viewing
 * a list does not rewrite the product list.
 */
export async function persistCache(
  queryClient: QueryClient,
  { storage, crashReporter }: StorageServices,
  userId: string,
): Promise<CachePersistence> {
  const chunkedStorage = createChunkedStorage(
    createEvictingStorage(storage, [getCacheKey(userId, VIEWED_SEGMENT)]),
  );
  const enqueueSave = createSerialQueue();
  const unsavedSegments = new Set<string>();

  // A persister is used once, which bypasses its throttle. That throttle resolves before it has written,
  // and when the phone's clock is set back it waits for the clock to catch up.
  function createPersistOptions(segment: string) {
    const persister = createAsyncStoragePersister({
      key: getCacheKey(userId, segment),
      storage: {
        ...chunkedStorage,
        setItem: (key, value) => chunkedStorage.setItem(key, value).catch(crashReporter.reportError),
      },
      serialize: segment === VIEWED_SEGMENT ? serializeViewedSegment : JSON.stringify,
    });
    return { queryClient, persister, buster: FORMAT_VERSION };
  }

  async function restoreSegment(segment: string): Promise<void> {
    const options = { ...createPersistOptions(segment), maxAge: Infinity };
    await persistQueryClientRestore(options).catch(crashReporter.reportError);
  }

  async function writeSegment(segment: string): Promise<void> {
    if (!unsavedSegments.delete(segment)) return;
    await persistQueryClientSave({
      ...createPersistOptions(segment),
      // The default would drop a query whose last refetch failed.
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === segment && state.data !== undefined,
      },
    });
  }

  function saveSegment(segment: string): Promise<void> {
    return enqueueSave(() => writeSegment(segment));
  }

  await Promise.all(SEGMENTS.map(restoreSegment));

  const throttledSaves = new Map(
    SEGMENTS.map((segment) => [segment, throttle(() => void saveSegment(segment), SAVE_THROTTLE_MS)]),
  );
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    const [segment] = event.query.queryKey as [string];
    unsavedSegments.add(segment);
    throttledSaves.get(segment)?.();
  });

  return {
    async flushWorkingSet() {
      await Promise.all(WORKING_SET_PART_NAMES.map(saveSegment));
    },
    async stop() {
      unsubscribe();
      throttledSaves.forEach((save) => save.cancel());
      unsavedSegments.clear();
      await enqueueSave(() => Promise.resolve());
    },
  };
}
