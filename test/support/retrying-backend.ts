import { createBackend, type Backend } from "@/api/backend";
import type { FirebaseConnection } from "@/api/connection";
import { ConnectionError } from "@/lib/errors";

const MAX_RETRY_COUNT = 4;

/** The app's backend, which repeats a fetch on a new gRPC stream when the emulator has corrupted the old one. */
export function createRetryingBackend(connection: FirebaseConnection): Backend {
  const backend = createBackend(connection);

  async function retryFetch(fetchData, retryCount = 0) {
    try {
      return await fetchData();
    } catch (error) {
      if (!(error instanceof ConnectionError) || retryCount === MAX_RETRY_COUNT) throw error;
      await backend.reconnect();
      return retryFetch(fetchData, retryCount + 1);
    }
  }

  return {
    ...backend,
    fetchRecord: (collection, id) => retryFetch(() => backend.fetchRecord(collection, id)),
    fetchRecords: (query, afterRecord) => retryFetch(() => backend.fetchRecords(query, afterRecord)),
  };
}
