import { differenceBy, isEqual } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import type { RecordWrite } from "../lib/record-write";
import { buildDocument, getReference } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { buildCustomerEvents, buildTaskEvents, buildVisitEvents } from "./events";
import type { ActivityEvent, Customer, Visit } from "@domain";

async function storeEvents(database: Firestore, events: ActivityEvent[]): Promise<void> {
  for (const event of events) {
    await getReference(database, "activityEvents", event.id).set(buildDocument("activityEvents", event));
  }
}

export async function recordCustomerAdded(database: Firestore, customer: Customer): Promise<void> {
  await storeEvents(database, buildCustomerEvents(customer));
}

/** "done" is a final status, so only the write that reaches it has an event. */
export async function recordTaskDone(
  database: Firestore,
  { before, after }: RecordWrite<"tasks">,
): Promise<void> {
  if (after && before?.status !== "done") await storeEvents(database, buildTaskEvents(after));
}

function listVisitEvents(visit: Visit | null): ActivityEvent[] {
  return visit ? buildVisitEvents(visit) : [];
}

/**
 * Makes the visit's events match the stored visit, not `after`: a late trigger must not restore an undone
 * check-in or an erased position.
 */
export async function syncVisitEvents(
  database: Firestore,
  { id, before, after }: RecordWrite<"visits">,
): Promise<void> {
  const previousEvents = listVisitEvents(before);
  if (isEqual(previousEvents, listVisitEvents(after))) return;

  await runTransaction(database, async (transaction) => {
    const events = listVisitEvents(await transaction.getRecord("visits", id));
    const obsoleteEvents = differenceBy(previousEvents, events, (event) => event.id);
    for (const event of events) transaction.setRecord("activityEvents", event);
    for (const event of obsoleteEvents) transaction.deleteRecord("activityEvents", event.id);
  });
}
