import { doc, runTransaction, serverTimestamp, type Firestore, type Transaction } from "firebase/firestore";
import { ConnectionError } from "@/lib/errors";
import {
  commitChange,
  encodeRecord,
  RefusalError,
  type Change,
  type ChangeEnvironment,
  type ChangeResult,
  type RecordTransaction,
} from "@domain";
import type { CallFunction } from "./callables";
import type { FirebaseConnection } from "./connection";
import { decodeDocument } from "./reads";
import { awaitRequest, REQUEST_TIMEOUT_MS, RulesDenialError } from "./request";

export interface WriteApi {
  /** One attempt that fails without a connection. `setDoc` would instead hang and commit on reconnection. */
  runTransaction: <Result>(run: (transaction: RecordTransaction) => Promise<Result>) => Promise<Result>;
  /** `ownerId` is the owner of the changed record. */
  sendChange: (change: Change, ownerId: string, environment: ChangeEnvironment) => Promise<ChangeResult>;
}

function wrapTransaction(firestore: Firestore, transaction: Transaction): RecordTransaction {
  return {
    async getRecord(collection, id) {
      return decodeDocument(await transaction.get(doc(firestore, collection, id)));
    },
    setRecord(collection, record) {
      transaction.set(doc(firestore, collection, record.id), {
        ...encodeRecord(collection, record),
        synced_at: serverTimestamp(),
      });
    },
    deleteRecord(collection, id) {
      transaction.delete(doc(firestore, collection, id));
    },
  };
}

export function createWriteApi(
  { auth, firestore }: FirebaseConnection,
  callFunction: CallFunction,
): WriteApi {
  let runningTransactionCount = 0;

  async function runRecordTransaction<Result>(
    run: (transaction: RecordTransaction) => Promise<Result>,
  ): Promise<Result> {
    let isAbandoned = false;
    async function runUnlessAbandoned(transaction: Transaction): Promise<Result> {
      const result = await run(wrapTransaction(firestore, transaction));
      // The caller has been told that the write failed, so it must not be committed now.
      if (isAbandoned) throw new ConnectionError("The transaction's reads exceeded the request timeout");
      return result;
    }

    runningTransactionCount += 1;
    try {
      return await awaitRequest(runTransaction(firestore, runUnlessAbandoned, { maxAttempts: 1 }));
    } finally {
      runningTransactionCount -= 1;
      isAbandoned = true;
    }
  }

  return {
    runTransaction: runRecordTransaction,

    async sendChange(change, ownerId, environment) {
      const isOwnWrite = ownerId === environment.actor.id && change.operation !== "delete";
      // The SDK commits one transaction at a time, so the rest of a backlog goes through the callable.
      if (isOwnWrite && runningTransactionCount === 0) {
        try {
          return await runRecordTransaction((transaction) => commitChange(transaction, change, environment));
        } catch (error) {
          if (!(error instanceof RulesDenialError)) throw error;
          // The callable would run as whoever has signed in since the transaction started.
          if (auth.currentUser?.uid !== environment.actor.id) throw new RefusalError("stale_token");
        }
      }
      return callFunction("commitChange", { ...change, expires_at: environment.now + REQUEST_TIMEOUT_MS });
    },
  };
}
