import type { KeyValueStorage } from "@/services/types";

/** Everything under this prefix can be fetched again, so it may be removed at any time. */
export const CACHE_PREFIX = "cache/";

export function getCacheKey(userId: string, segment: string): string {
  return `${CACHE_PREFIX}${userId}/${segment}`;
}

/** The key of data that exists only on this phone. It is kept at sign-out, for the user's return. */
export function getUserKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
