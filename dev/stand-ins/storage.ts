import type { KeyValueStorage } from "@/services/types";
import { openDB, type DBSchema } from "idb";

const PHONE_ID_KEY = "phone-id";

interface StorageSchema extends DBSchema {
  items: { key: string; value: string };
}

function getPhoneId(): string {
  const phoneId = sessionStorage.getItem(PHONE_ID_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(PHONE_ID_KEY, phoneId);
  return phoneId;
}

/** One IndexedDB database for each tab. Web storage is too small for a working set. */
export function createStorage(): KeyValueStorage {
  const database = openDB<StorageSchema>(`phone-${getPhoneId()}`, 1, {
    upgrade: (newDatabase) => newDatabase.createObjectStore("items"),
  });
  return {
    getItem: async (key) => (await (await database).get("items", key)) ?? null,
    setItem: async (key, value) => {
      await (await database).put("items", value, key);
    },
    removeItem: async (key) => (await database).delete("items", key),
    getAllKeys: async () => (await database).getAllKeys("items"),
  };
}
