import { chunk } from "es-toolkit";
import type { Firestore, Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { decodeRecord, type Collection, type FieldName, type RecordQuery, type Records } from "@domain";
import { retryOnConflict, writeIfUnchanged } from "./optimistic";
import { buildQuery, buildUpdate } from "./records";

const PAGE_SIZE = 500;
/**
 * A commit is limited to 10 MiB, including the index entries that it adds and removes. A customer has one
 * for each search key in each search index, and a handover to another team replaces about 100 KB of them.
 */
export const MAX_RECORDS_PER_COMMIT = 25;

export interface BulkUpdate<C extends Collection> extends Pick<RecordQuery<C>, "collection" | "filters"> {
  /** The only fields that are fetched, and so the only ones that `buildFields` may read. */
  fieldMask: readonly FieldName<C>[];
  /** Returns the fields to write, or null to skip the record, as it must if an updated one still matches. */
  buildFields: (record: Records[C]) => Partial<Records[C]> | null;
}

/**
 * Updates the matching records page by page, and returns how many it wrote. It takes no locks: a commit
 * in which a record changed after it was read is rejected whole, and its page is read again.
 */
export async function updateRecords<C extends Collection>(
  database: Firestore,
  update: BulkUpdate<C>,
): Promise<number> {
  let updatedCount = 0;

  /** Returns the cursor of the next page; undefined on the last one. */
  async function updatePage(pageQuery: Query): Promise<QueryDocumentSnapshot | undefined> {
    const { docs: documents } = await pageQuery.get();
    const writes = documents.flatMap((document) => {
      const fields = update.buildFields(decodeRecord<C>(document.data()));
      return fields === null ? [] : { document, fields };
    });
    for (const batchWrites of chunk(writes, MAX_RECORDS_PER_COMMIT)) {
      const batch = database.batch();
      for (const { document, fields } of batchWrites) writeIfUnchanged(batch, document, buildUpdate(fields));
      await batch.commit();
      updatedCount += batchWrites.length;
    }
    return documents[PAGE_SIZE - 1];
  }

  const query = buildQuery(database, { ...update, limit: PAGE_SIZE }).select(...update.fieldMask);
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const pageQuery = cursor ? query.startAfter(cursor) : query;
    cursor = await retryOnConflict(() => updatePage(pageQuery));
  } while (cursor);
  return updatedCount;
}
