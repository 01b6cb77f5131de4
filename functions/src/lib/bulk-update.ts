import type { Firestore, Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { retryOnConflict, writeIfUnchanged } from "./optimistic";
import { buildQuery, buildUpdate } from "./records";
import { decodeRecord, type Collection, type FieldName, type RecordQuery, type Records } from "@domain";

const PAGE_SIZE = 500;

export interface BulkUpdate<C extends Collection> extends Pick<RecordQuery<C>, "collection" | "filters"> {
  /** The only fields that are fetched, and so the only ones that `buildFields` may read. */
  fieldMask: readonly FieldName<C>[];
  /** Returns the fields to write, or null to skip the record. */
  buildFields: (record: Records[C]) => Partial<Records[C]> | null;
}

interface PageResult {
  updatedCount: number;
  /** Undefined on the last page. */
  cursor: QueryDocumentSnapshot | undefined;
}

async function updatePage<C extends Collection>(
  pageQuery: Query,
  update: BulkUpdate<C>,
): Promise<PageResult> {
  const { docs: documents } = await pageQuery.get();
  const batch = pageQuery.firestore.batch();
  let updatedCount = 0;
  for (const document of documents) {
    const fields = update.buildFields(decodeRecord<C>(document.data()));
    if (fields === null) continue;
    writeIfUnchanged(batch, document, buildUpdate(fields));
    updatedCount += 1;
  }
  if (updatedCount > 0) await batch.commit();
  return { updatedCount, cursor: documents[PAGE_SIZE - 1] };
}

/**
 * Updates the matching records page by page, and returns how many it wrote. It takes no locks: a page
 * in which a record changed after it was read is rejected whole, and is read again.
 */
export async function updateRecords<C extends Collection>(
  database: Firestore,
  update: BulkUpdate<C>,
): Promise<number> {
  const query = buildQuery(database, { ...update, limit: PAGE_SIZE }).select(...update.fieldMask);
  let updatedCount = 0;
  let cursor: PageResult["cursor"];
  do {
    const pageQuery = cursor ? query.startAfter(cursor) : query;
    const page = await retryOnConflict(() => updatePage(pageQuery, update));
    updatedCount += page.updatedCount;
    cursor = page.cursor;
  } while (cursor);
  return updatedCount;
}
