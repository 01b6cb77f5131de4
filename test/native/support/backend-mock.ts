// The real backend, except that reads are answered from `SERVER_RECORDS`.
import { mergeRecords } from "@domain";
import { SERVER_RECORDS } from "./server-records";

function findRecord(collection, id) {
  return SERVER_RECORDS[collection]?.find((record) => record.id === id) ?? null;
}

function runQuery(query) {
  const recordsById = new Map(SERVER_RECORDS[query.collection]?.map((record) => [record.id, record]));
  return { records: mergeRecords([], recordsById, query).slice(0, query.limit), syncedAt: 0 };
}

function emitData(observer, data) {
  const timer = setTimeout(() => observer.onData(data));
  return () => clearTimeout(timer);
}

export function createBackend(connection) {
  const backend = jest.requireActual("@/api/backend").createBackend(connection);
  return {
    ...backend,
    auth: { ...backend.auth, hasClaimsOf: async () => true },
    fetchRecord: async (collection, id) => findRecord(collection, id),
    fetchRecords: async (query) => runQuery(query),
    countRecords: async (query) => runQuery(query).records.length,
    listenToRecord: (collection, id, observer) => emitData(observer, findRecord(collection, id)),
    listenToRecords: (query, observer) => emitData(observer, runQuery(query)),
  };
}
