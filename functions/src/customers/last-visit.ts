import type { Firestore } from "firebase-admin/firestore";
import { retryOnConflict, writeIfUnchanged } from "../lib/optimistic";
import type { RecordWrite } from "../lib/record-write";
import { buildUpdate, getReference, queryRecords } from "../lib/records";

/** Sets the customer's `last_visit_at` to its latest stored check-in, after a check-in or its undo. */
export async function updateLastVisit(
  database: Firestore,
  { before, after }: RecordWrite<"visits">,
): Promise<void> {
  const visit = after ?? before;
  if (visit === null || (before?.check_in_at ?? null) === (after?.check_in_at ?? null)) return;

  await retryOnConflict(async () => {
    const customerSnapshot = await getReference(database, "customers", visit.customer_id).get();
    if (!customerSnapshot.exists) return;

    const [latestVisit] = await queryRecords(database, {
      collection: "visits",
      filters: [["customer_id", "==", visit.customer_id]],
      sort: ["check_in_at", "desc"],
      limit: 1,
    });
    // Written even when it is unchanged, so that a concurrent run with an older result conflicts.
    const update = buildUpdate<"customers">({ last_visit_at: latestVisit?.check_in_at ?? null });
    await writeIfUnchanged(database.batch(), customerSnapshot, update).commit();
  });
}
