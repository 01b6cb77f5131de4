import { chunk, compact, union } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { getPrimaryKey, type ImportRow, type Records } from "@domain";
import { MAX_RECORDS_PER_COMMIT } from "../lib/bulk-update";
import { readKeyHolderIds, writeKeyHolder } from "../lib/record-keys";
import { decodeSnapshot, getReference } from "../lib/records";
import { runTransaction, type ServerTransaction } from "../lib/transaction";
import { planRows, type ImportPolicy, type RowPlan } from "./plan";

type ImportedCollection = "products" | "customers";

export interface CommitPolicy<C extends ImportedCollection> extends ImportPolicy<Records[C]> {
  kind: C;
  /** Stored values that the commit keeps, because a later step changes them. */
  getDeferredFields?(current: Records[C]): Partial<Records[C]>;
}

/** The records that the preview matched, and those that have taken one of the rows' keys since. */
async function readCandidates<C extends ImportedCollection>(
  database: Firestore,
  transaction: ServerTransaction,
  collection: C,
  rows: ImportRow[],
): Promise<Records[C][]> {
  const keys = rows.map((row) => getPrimaryKey(collection, row));
  const previewedIds = compact(rows.map((row) => row.record_id));
  const ids = union(previewedIds, await readKeyHolderIds(database, transaction, keys));
  if (ids.length === 0) return [];

  const snapshots = await transaction.native.getAll(
    ...ids.map((id) => getReference(database, collection, id)),
  );
  return compact(snapshots.map(decodeSnapshot<C>));
}

/** Matches and writes `rows` in transactions that read by id only, so overlapping calls add each record once. */
export async function commitRows<C extends ImportedCollection>(
  database: Firestore,
  policy: CommitPolicy<C>,
  rows: ImportRow[],
): Promise<RowPlan<Records[C]>[]> {
  const { kind } = policy;
  const commitBatch = (batchRows: ImportRow[]) =>
    runTransaction(database, async (transaction) => {
      const plans = planRows(policy, batchRows, await readCandidates(database, transaction, kind, batchRows));
      for (const { outcome, current, record } of plans) {
        if (record === null || outcome.status === "unchanged") continue;
        transaction.setRecord(kind, { ...record, ...(current && policy.getDeferredFields?.(current)) });
        writeKeyHolder(database, transaction, getPrimaryKey(kind, record), record.id);
      }
      return plans;
    });

  const batchPlans = await Promise.all(chunk(rows, MAX_RECORDS_PER_COMMIT).map(commitBatch));
  return batchPlans.flat();
}
