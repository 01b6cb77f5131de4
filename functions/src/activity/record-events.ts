import { differenceBy, isEqual } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import type { ActivityEvent, Customer, Records } from "@domain";
import type { RecordWrite } from "../lib/record-write";
import { buildDocument, getReference } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { buildCustomerEvents, buildTaskEvents, buildVisitEvents } from "./events";

type SyncedCollection = "tasks" | "visits";

const EVENT_BUILDERS: { [C in SyncedCollection]: (record: Records[C]) => ActivityEvent[] } = {
  tasks: buildTaskEvents,
  visits: buildVisitEvents,
};

function listEvents<C extends SyncedCollection>(collection: C, record: Records[C] | null): ActivityEvent[] {
  return record ? EVENT_BUILDERS[collection](record) : [];
}

/**
 * Makes the record's events match the stored record, not `after`: a late trigger must not restore an undone
 * check-in or what an anonymization erased.
 */
export async function syncEvents<C extends SyncedCollection>(
  database: Firestore,
  { collection, id, before, after }: RecordWrite<C>,
): Promise<void> {
  const previousEvents = listEvents(collection, before);
  if (isEqual(previousEvents, listEvents(collection, after))) return;

  await runTransaction(database, async (transaction) => {
    const events = listEvents(collection, await transaction.getRecord(collection, id));
    const obsoleteEvents = differenceBy(previousEvents, events, (event) => event.id);
    for (const event of events) transaction.setRecord("activityEvents", event);
    for (const event of obsoleteEvents) transaction.deleteRecord("activityEvents", event.id);
  });
}

/** The event describes the customer as created, so it stays with that team after a handover. */
export async function recordCustomerAdded(database: Firestore, customer: Customer): Promise<void> {
  for (const event of buildCustomerEvents(customer)) {
    await getReference(database, "activityEvents", event.id).set(buildDocument("activityEvents", event));
  }
}
