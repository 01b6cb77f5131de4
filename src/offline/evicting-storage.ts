import { StorageError } from "@/lib/errors";
import type { KeyValueStorage } from "@/services/types";
import { removeKeys } from "./storage-keys";

/** When a write fails, frees space by removing the rows under each of `evictablePrefixes` in turn. */
export function createEvictingStorage(
  storage: KeyValueStorage,
  evictablePrefixes: readonly string[],
): KeyValueStorage {
  async function writeItem(
    key: string,
    value: string,
    [prefix, ...remainingPrefixes]: readonly string[],
  ): Promise<void> {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      if (prefix === undefined)
        throw new StorageError(`Failed to store ${value.length} characters`, { cause: error });
      await removeKeys(storage, prefix);
      await writeItem(key, value, remainingPrefixes);
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => writeItem(key, value, evictablePrefixes),
    removeItem: (key) => storage.removeItem(key),
  };
}
