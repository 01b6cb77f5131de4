import { randomUUID } from "node:crypto";
import { deleteApp, initializeApp, type FirebaseApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  runTransaction,
  serverTimestamp,
  setLogLevel,
  where,
  writeBatch,
  type Firestore,
} from "firebase/firestore/lite";
import {
  commitChange,
  decodeRecord,
  encodeRecord,
  type Actor,
  type Change,
  type Collection,
  type EditableCollection,
  type Filter,
  type Records,
  type RecordTransaction,
} from "@domain";
import { LOOPBACK_HOST, PROJECT_ID } from "../emulator/suite";
import type { TestServer } from "./test-server";

type AccessResult = "allowed" | "denied";

/** `overrides` replaces fields of the encoded document. */
type Write = [collection: Collection, record: Records[Collection], overrides?: object];

async function getAccessResult(request: Promise<unknown>): Promise<AccessResult> {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if (error.code === "permission-denied") return "denied";
    throw error;
  }
}

function buildDocument(collectionName: Collection, record: Records[Collection]) {
  return { ...encodeRecord(collectionName, record), synced_at: serverTimestamp() };
}

/** One user's access to Firestore, subject to the rules. */
class RulesClient {
  private readonly firestore: Firestore;
  private readonly actor: Actor | null;

  constructor(firestore: Firestore, actor: Actor | null) {
    this.firestore = firestore;
    this.actor = actor;
  }

  tryGet(collectionName: string, id: string) {
    return getAccessResult(getDoc(doc(this.firestore, collectionName, id)));
  }

  tryList<C extends Collection>(collectionName: C, filters: Filter<C>[] = []) {
    const constraints = filters.map(([field, operator, value]) => where(field, operator, value));
    return getAccessResult(getDocs(query(collection(this.firestore, collectionName), ...constraints)));
  }

  trySet(...write: Write) {
    return this.tryBatch([write]);
  }

  tryBatch(writes: Write[]) {
    const batch = writeBatch(this.firestore);
    for (const [collectionName, record, overrides] of writes) {
      const document = { ...buildDocument(collectionName, record), ...overrides };
      batch.set(doc(this.firestore, collectionName, record.id), document);
    }
    return getAccessResult(batch.commit());
  }

  tryDelete(collectionName: string, id: string) {
    return getAccessResult(deleteDoc(doc(this.firestore, collectionName, id)));
  }

  /** The phone's direct write, without its fallback to the callable. */
  commitChange<C extends EditableCollection>(change: Change<C>, timeZone = "UTC") {
    const { firestore, actor } = this;
    return runTransaction(firestore, (native) => {
      const transaction: RecordTransaction = {
        async getRecord(collectionName, id) {
          const data = (await native.get(doc(firestore, collectionName, id))).data();
          // Jest runs fetch outside the test's realm, and the SDK refuses to write arrays from another realm.
          return data ? JSON.parse(JSON.stringify(decodeRecord(data))) : null;
        },
        setRecord: (collectionName, record) =>
          native.set(doc(firestore, collectionName, record.id), buildDocument(collectionName, record)),
        deleteRecord: (collectionName, id) => native.delete(doc(firestore, collectionName, id)),
      };
      return commitChange(transaction, change, { actor, now: Date.now(), timeZone });
    });
  }
}

/** Returns a function that connects with the claims of `actor`, or signed out when it is null. */
export function setUpRulesClients(server: TestServer): (actor: Actor | null) => RulesClient {
  const apps: FirebaseApp[] = [];
  // The SDK logs every denied request.
  setLogLevel("silent");
  afterEach(() => Promise.all(apps.splice(0).map(deleteApp)));

  return function connectAs(actor) {
    const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
    apps.push(app);
    const firestore = getFirestore(app);
    const mockUserToken = actor ? { sub: actor.id, role: actor.role, team_id: actor.team_id } : undefined;
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, server.ports.firestore, { mockUserToken });
    return new RulesClient(firestore, actor);
  };
}
