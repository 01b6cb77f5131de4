import type { Firestore, QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { ServerDependencies } from "../lib/context";
import { retryOnConflict, writeIfUnchanged } from "../lib/optimistic";
import { buildQuery, buildUpdate, getCompany } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { getDayKey, MAX_VISIT_DURATION_MS, updateVisitLock, type Filter, type Instant } from "@domain";

type SweepDependencies = Pick<ServerDependencies, "database">;

const PAGE_SIZE = 200;

/** Needs no cursor, because `updatePage` makes each visit of its page stop matching `filters`. */
async function sweepVisits(
  database: Firestore,
  filters: Filter<"visits">[],
  updatePage: (documents: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  const query = buildQuery(database, { collection: "visits", filters, limit: PAGE_SIZE });
  let visitCount: number;
  do {
    visitCount = await retryOnConflict(async () => {
      const page = await query.get();
      if (!page.empty) await updatePage(page.docs);
      return page.size;
    });
  } while (visitCount === PAGE_SIZE);
}

function closeVisitIfStale(database: Firestore, visitId: string, now: Instant): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const visit = await transaction.getRecord("visits", visitId);
    if (visit?.status !== "in_progress" || visit.check_in_at === null) return;
    const deadline = visit.check_in_at + MAX_VISIT_DURATION_MS;
    if (now < deadline) return;

    const fields = { status: "completed", check_out_at: deadline, auto_closed: true } as const;
    await updateVisitLock(transaction, visit, { ...visit, ...fields });
    transaction.updateRecord("visits", visitId, fields);
  });
}

export function closeStaleVisits({ database }: SweepDependencies, now: Instant): Promise<void> {
  const filters: Filter<"visits">[] = [
    ["status", "==", "in_progress"],
    ["check_in_at", "<=", now - MAX_VISIT_DURATION_MS],
  ];
  return sweepVisits(database, filters, (documents) =>
    Promise.all(documents.map(({ id }) => closeVisitIfStale(database, id, now))),
  );
}

export async function markMissedVisits({ database }: SweepDependencies, now: Instant): Promise<void> {
  const company = await getCompany(database);
  const filters: Filter<"visits">[] = [
    ["status", "==", "planned"],
    ["day", "<", getDayKey(now, company.time_zone)],
  ];
  const update = buildUpdate<"visits">({ status: "missed" });
  await sweepVisits(database, filters, (documents) => {
    const batch = database.batch();
    for (const document of documents) writeIfUnchanged(batch, document, update);
    return batch.commit();
  });
}
