import { range } from "es-toolkit";
import type { KeyValueStorage } from "@/services/types";
import { removeKeys } from "./storage-keys";

/** At up to 3 bytes for each UTF-16 unit, a chunk stays under the 2 MB that Android can read as one row. */
const CHUNK_LENGTH = 500_000;

interface Manifest {
  generation: number;
  chunkCount: number;
}

/** Never splits a surrogate pair, whose halves would each be stored as U+FFFD. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const endsInsidePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (endsInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores each value in several rows. The manifest row is written last, so an interrupted write keeps the old value. */
export function createChunkedStorage(storage: KeyValueStorage): Omit<KeyValueStorage, "getAllKeys"> {
  async function readManifest(key: string): Promise<Manifest | null> {
    return JSON.parse((await storage.getItem(key)) ?? "null") as Manifest | null;
  }

  return {
    async getItem(key) {
      const manifest = await readManifest(key);
      if (!manifest) return null;
      const chunks = await Promise.all(
        range(manifest.chunkCount).map((index) => storage.getItem(`${key}/${manifest.generation}/${index}`)),
      );
      return chunks.includes(null) ? null : chunks.join("");
    },

    async setItem(key, value) {
      const previousGeneration = (await readManifest(key))?.generation ?? 1;
      const generation = 1 - previousGeneration;
      const chunks = splitText(value);
      for (const [index, chunk] of chunks.entries())
        await storage.setItem(`${key}/${generation}/${index}`, chunk);
      await storage.setItem(
        key,
        JSON.stringify({ generation, chunkCount: chunks.length } satisfies Manifest),
      );
      await removeKeys(storage, `${key}/${previousGeneration}/`);
    },

    async removeItem(key) {
      await storage.removeItem(key);
      await removeKeys(storage, `${key}/`);
    },
  };
}
