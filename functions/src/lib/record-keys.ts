import { createHash } from "node:crypto";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import type { ServerTransaction } from "./transaction";

// `recordKeys` maps a match key, such as a SKU, to the record that took it last. A transaction that reads
// an entry locks that one key, even before any record has it. Entries are never deleted, so readers check
// that the record still has the key.

function getKeyReference(database: Firestore, key: string): DocumentReference {
  // A key is users' text, which may be too long for a document id or contain a slash.
  return database.collection("recordKeys").doc(createHash("sha256").update(key).digest("hex"));
}

export async function readKeyHolderIds(
  database: Firestore,
  transaction: ServerTransaction,
  keys: string[],
): Promise<string[]> {
  const snapshots = await transaction.native.getAll(...keys.map((key) => getKeyReference(database, key)));
  return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.get("record_id") as string);
}

export function writeKeyHolder(
  database: Firestore,
  transaction: ServerTransaction,
  key: string,
  recordId: string,
): void {
  transaction.native.set(getKeyReference(database, key), { record_id: recordId });
}
