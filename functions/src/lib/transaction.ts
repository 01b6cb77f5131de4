import type { Firestore, Transaction } from "firebase-admin/firestore";
import type { Collection, RecordQuery, Records, RecordTransaction } from "@domain";
import {
  buildDocument,
  buildQuery,
  buildUpdate,
  decodeQuerySnapshot,
  decodeSnapshot,
  getReference,
} from "./records";

export interface ServerTransaction extends RecordTransaction {
  queryRecords<C extends Collection>(query: RecordQuery<C>): Promise<Records[C][]>;
  updateRecord<C extends Collection>(collection: C, id: string, fields: Partial<Records[C]>): void;
  /** The underlying transaction, for preconditions and for documents that are not records. */
  native: Transaction;
}

function wrapTransaction(database: Firestore, native: Transaction): ServerTransaction {
  return {
    native,
    async getRecord<C extends Collection>(collection: C, id: string) {
      return decodeSnapshot<C>(await native.get(getReference(database, collection, id)));
    },
    async queryRecords<C extends Collection>(query: RecordQuery<C>) {
      return decodeQuerySnapshot<C>(await native.get(buildQuery(database, query)));
    },
    setRecord(collection, record) {
      native.set(getReference(database, collection, record.id), buildDocument(collection, record));
    },
    updateRecord(collection, id, fields) {
      native.update(getReference(database, collection, id), buildUpdate(fields));
    },
    deleteRecord(collection, id) {
      native.delete(getReference(database, collection, id));
    },
  };
}

/** Runs a Firestore transaction that reads and writes typed records. */
export function runTransaction<Result>(
  database: Firestore,
  run: (transaction: ServerTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction((native) => run(wrapTransaction(database, native)));
}
