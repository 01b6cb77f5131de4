import type { Firestore } from "firebase-admin/firestore";
import { getDayKey, MAX_VISIT_DURATION_MS, updateVisitLock, type Instant, type Visit } from "@domain";
import { updateRecords } from "../lib/bulk-update";
import type { ServerDependencies } from "../lib/context";
import { getCompany, queryRecords } from "../lib/records";
import { runTransaction } from "../lib/transaction";

type SweepDependencies = Pick<ServerDependencies, "database">;

const STALE_VISIT_PAGE_SIZE = 50;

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

export async function closeStaleVisits({ database }: SweepDependencies, now: Instant): Promise<void> {
  let page: Visit[];
  // Needs no cursor, because a closed visit no longer matches the query.
  do {
    page = await queryRecords(database, {
      collection: "visits",
      filters: [
        ["status", "==", "in_progress"],
        ["check_in_at", "<=", now - MAX_VISIT_DURATION_MS],
      ],
      limit: STALE_VISIT_PAGE_SIZE,
    });
    await Promise.all(page.map(({ id }) => closeVisitIfStale(database, id, now)));
  } while (page.length === STALE_VISIT_PAGE_SIZE);
}

export async function markMissedVisits({ database }: SweepDependencies, now: Instant): Promise<void> {
  const company = await getCompany(database);
  await updateRecords(database, {
    collection: "visits",
    filters: [
      ["status", "==", "planned"],
      ["day", "<", getDayKey(now, company.time_zone)],
    ],
    fieldMask: ["day"],
    buildFields: () => ({ status: "missed" as const }),
  });
}
