import { compact } from "es-toolkit";
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from "firebase/firestore";
import type { Unsubscribe } from "@/services/types";
import {
  decodeRecord,
  MINUTE_MS,
  type Collection,
  type Instant,
  type RecordQuery,
  type Records,
} from "@domain";
import { awaitRequest, convertFirebaseError } from "./request";

/** A query can return a whole product list over a poor link. */
const QUERY_TIMEOUT_MS = 3 * MINUTE_MS;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface QueryResult<C extends Collection> {
  records: Records[C][];
  /** The latest `synced_at` among `records`; 0 when there are none. */
  syncedAt: Instant;
}

export interface Observer<Data> {
  /** Called with data that the server has confirmed, never with the SDK's cache. */
  onData: (data: Data) => void;
  onDisconnect: () => void;
  /** The listener has ended. */
  onError: (error: unknown) => void;
}

export interface ReadApi {
  fetchRecord: <C extends Collection>(collection: C, id: string) => Promise<Records[C] | null>;
  /** With `afterRecord`, returns the page that follows that record. */
  fetchRecords: <C extends Collection>(
    query: RecordQuery<C>,
    afterRecord?: Records[C],
  ) => Promise<QueryResult<C>>;
  countRecords: <C extends Collection>(query: RecordQuery<C>) => Promise<number>;
  /** A record that the user may not read is reported as missing. */
  listenToRecord: <C extends Collection>(
    collection: C,
    id: string,
    observer: Observer<Records[C] | null>,
  ) => Unsubscribe;
  /** With `syncedAfter`, reports only the records written after that time. */
  listenToRecords: <C extends Collection>(
    query: RecordQuery<C>,
    observer: Observer<QueryResult<C>>,
    syncedAfter?: Instant,
  ) => Unsubscribe;
}

export function decodeDocument<C extends Collection>(snapshot: DocumentSnapshot): Records[C] | null {
  return snapshot.exists() ? decodeRecord<C>(snapshot.data()) : null;
}

/** Returns a decoder for one listener's snapshots, which decodes only the documents that changed. */
function createResultDecoder<C extends Collection>(): (snapshot: QuerySnapshot) => QueryResult<C> {
  const recordsById = new Map<string, Records[C]>();
  let syncedAt = 0;
  return (snapshot) => {
    for (const { type, doc: document } of snapshot.docChanges()) {
      if (type === "removed") {
        recordsById.delete(document.id);
        continue;
      }
      const data = document.data();
      recordsById.set(document.id, decodeRecord<C>(data));
      syncedAt = Math.max(syncedAt, (data.synced_at as Timestamp).toMillis());
    }
    return { records: compact(snapshot.docs.map(({ id }) => recordsById.get(id))), syncedAt };
  };
}

function buildQuery<C extends Collection>(
  firestore: Firestore,
  recordQuery: RecordQuery<C>,
  extraConstraints: QueryConstraint[] = [],
): Query {
  const constraints: QueryConstraint[] = recordQuery.filters.map(([field, operator, value]) =>
    where(field, operator, value),
  );
  if (recordQuery.sort) constraints.push(orderBy(...recordQuery.sort));
  if (recordQuery.limit !== undefined) constraints.push(limit(recordQuery.limit));
  return query(collection(firestore, recordQuery.collection), ...constraints, ...extraConstraints);
}

function buildCursor<C extends Collection>({ sort }: RecordQuery<C>, record: Records[C]): QueryConstraint[] {
  if (!sort) return [orderBy(documentId()), startAfter(record.id)];
  const [field, direction] = sort;
  return [orderBy(documentId(), direction), startAfter(record[field], record.id)];
}

export function createReadApi(firestore: Firestore): ReadApi {
  return {
    async fetchRecord(collectionName, id) {
      return decodeDocument(await awaitRequest(getDocFromServer(doc(firestore, collectionName, id))));
    },

    // Offline, `getDocs` succeeds with an empty result, which would erase the saved list.
    async fetchRecords<C extends Collection>(recordQuery: RecordQuery<C>, afterRecord?: Records[C]) {
      const decodeResult = createResultDecoder<C>();
      const cursor = afterRecord ? buildCursor(recordQuery, afterRecord) : [];
      return decodeResult(
        await awaitRequest(getDocsFromServer(buildQuery(firestore, recordQuery, cursor)), QUERY_TIMEOUT_MS),
      );
    },

    async countRecords(recordQuery) {
      const snapshot = await awaitRequest(getCountFromServer(buildQuery(firestore, recordQuery)));
      return snapshot.data().count;
    },

    listenToRecord(collectionName, id, observer) {
      return onSnapshot(doc(firestore, collectionName, id), LISTEN_OPTIONS, {
        next: (snapshot) =>
          snapshot.metadata.fromCache ? observer.onDisconnect() : observer.onData(decodeDocument(snapshot)),
        error(error) {
          if (error.code === "permission-denied") observer.onData(null);
          else observer.onError(convertFirebaseError(error));
        },
      });
    },

    listenToRecords<C extends Collection>(
      recordQuery: RecordQuery<C>,
      observer: Observer<QueryResult<C>>,
      syncedAfter?: Instant,
    ) {
      const decodeResult = createResultDecoder<C>();
      const constraints =
        syncedAfter === undefined ? [] : [where("synced_at", ">", Timestamp.fromMillis(syncedAfter))];
      return onSnapshot(buildQuery(firestore, recordQuery, constraints), LISTEN_OPTIONS, {
        next: (snapshot) => {
          // The changes of a cached snapshot are not reported again, so the decoder needs those too.
          const result = decodeResult(snapshot);
          if (snapshot.metadata.fromCache) observer.onDisconnect();
          else observer.onData(result);
        },
        error: (error) => observer.onError(convertFirebaseError(error)),
      });
    },
  };
}
