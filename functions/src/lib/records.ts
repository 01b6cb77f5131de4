import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from "firebase-admin/firestore";
import {
  COMPANY_ID,
  decodeRecord,
  encodeRecord,
  type Collection,
  type Company,
  type DocumentData,
  type RecordQuery,
  type Records,
} from "@domain";

export function getReference(database: Firestore, collection: Collection, id: string): DocumentReference {
  return database.collection(collection).doc(id);
}

export function decodeSnapshot<C extends Collection>(snapshot: DocumentSnapshot): Records[C] | null {
  const data = snapshot.data();
  return data ? decodeRecord<C>(data) : null;
}

export function decodeQuerySnapshot<C extends Collection>(snapshot: QuerySnapshot): Records[C][] {
  return snapshot.docs.map((document) => decodeRecord<C>(document.data()));
}

/** The data for `set`. Every write stamps `synced_at`, by which phones find the records that changed. */
export function buildDocument<C extends Collection>(collection: C, record: Records[C]): DocumentData {
  return { ...encodeRecord(collection, record), synced_at: FieldValue.serverTimestamp() };
}

/** The data for `update`. It does not rebuild index fields: use `buildDocument` for names, phones and codes. */
export function buildUpdate<C extends Collection>(fields: Partial<Records[C]>): DocumentData {
  return { ...fields, synced_at: FieldValue.serverTimestamp() };
}

export function buildQuery<C extends Collection>(
  database: Firestore,
  { collection, filters, sort, limit }: RecordQuery<C>,
): Query {
  let query: Query = database.collection(collection);
  for (const [field, operator, value] of filters) query = query.where(field, operator, value);
  if (sort) query = query.orderBy(...sort);
  return limit === undefined ? query : query.limit(limit);
}

export async function getRecord<C extends Collection>(
  database: Firestore,
  collection: C,
  id: string,
): Promise<Records[C] | null> {
  return decodeSnapshot<C>(await getReference(database, collection, id).get());
}

export async function queryRecords<C extends Collection>(
  database: Firestore,
  query: RecordQuery<C>,
): Promise<Records[C][]> {
  return decodeQuerySnapshot<C>(await buildQuery(database, query).get());
}

export async function updateRecord<C extends Collection>(
  database: Firestore,
  collection: C,
  id: string,
  fields: Partial<Records[C]>,
): Promise<void> {
  await getReference(database, collection, id).update(buildUpdate(fields));
}

export async function getCompany(database: Firestore): Promise<Company> {
  const company = await getRecord(database, "settings", COMPANY_ID);
  if (!company) throw new Error(`Document settings/${COMPANY_ID} does not exist`);
  return company;
}
