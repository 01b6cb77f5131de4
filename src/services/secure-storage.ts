import { chunk, range } from "es-toolkit";
import * as SecureStore from "expo-secure-store";
import { z } from "zod";
import type { SecureStorage } from "./types";

/** Some iOS versions refuse a value over 2,048 bytes, and a code point takes up to 4. */
const CODE_POINTS_PER_CHUNK = 512;

const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  // A token refresh can finish after the screen locks. The items never move to another device.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const SLOTS = ["a", "b"] as const;

const headerSchema = z.object({
  version: z.literal(1),
  installationId: z.string(),
  slot: z.enum(SLOTS),
  chunkCount: z.int().nonnegative(),
});

type Header = z.infer<typeof headerSchema>;

/** SecureStore accepts only `[\w.-]` in a key. The escaping keeps distinct keys distinct. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function getChunkKey(key: string, slot: Header["slot"], index: number): string {
  return `${encodeKey(key)}.${slot}.${index}`;
}

function listChunkKeys(key: string, { slot, chunkCount }: Header): string[] {
  return range(chunkCount).map((index) => getChunkKey(key, slot, index));
}

/** An item that the keystore can no longer decrypt counts as missing, so that the user can sign in again. */
function readItem(storeKey: string): Promise<string | null> {
  return SecureStore.getItemAsync(storeKey, STORE_OPTIONS).catch(() => null);
}

async function readHeader(key: string): Promise<Header | undefined> {
  const json = await readItem(encodeKey(key));
  return json === null ? undefined : headerSchema.safeParse(JSON.parse(json)).data;
}

async function deleteItems(storeKeys: string[]): Promise<void> {
  await Promise.all(storeKeys.map((storeKey) => SecureStore.deleteItemAsync(storeKey, STORE_OPTIONS)));
}

async function removeItem(key: string): Promise<void> {
  const header = await readHeader(key);
  const chunkKeys = header ? SLOTS.flatMap((slot) => listChunkKeys(key, { ...header, slot })) : [];
  await deleteItems([...chunkKeys, encodeKey(key)]);
}

/**
 * Stores values of any size under any key in the keychain or keystore. A write fills the unused one of two
 * slots and then points the header at it, so an interrupted write leaves the previous value intact.
 * Calls for one key must not overlap; Firebase Auth queues its own.
 */
export function createSecureStorage(installationId: string): SecureStorage {
  return {
    async getItem(key) {
      const header = await readHeader(key);
      if (!header) return null;

      // The iOS keychain outlives an uninstall, which would sign the previous user in again.
      if (header.installationId !== installationId) {
        await removeItem(key);
        return null;
      }

      const chunks = await Promise.all(listChunkKeys(key, header).map(readItem));
      return chunks.includes(null) ? null : chunks.join("");
    },

    async setItem(key, value) {
      const previousHeader = await readHeader(key);
      const slot = previousHeader?.slot === "a" ? "b" : "a";
      const chunks = chunk([...value], CODE_POINTS_PER_CHUNK);
      await Promise.all(
        chunks.map((codePoints, index) =>
          SecureStore.setItemAsync(getChunkKey(key, slot, index), codePoints.join(""), STORE_OPTIONS),
        ),
      );

      const header: Header = { version: 1, installationId, slot, chunkCount: chunks.length };
      await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(header), STORE_OPTIONS);
      if (previousHeader) await deleteItems(listChunkKeys(key, previousHeader));
    },

    removeItem,
  };
}
