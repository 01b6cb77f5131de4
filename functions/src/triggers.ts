import type { Firestore } from "firebase-admin/firestore";
import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";
import { decodeRecord, type EditableCollection } from "@domain";
import { recordCustomerAdded, syncEvents } from "./activity/record-events";
import { updateLastVisit } from "./customers/last-visit";
import { updateFigures } from "./figures/update-figures";
import { pushOrderOnApproval } from "./integration/push-order";
import type { ServerDependencies } from "./lib/context";
import { decodeWrite, type RecordWrite } from "./lib/record-write";

type WriteHandler<C extends EditableCollection> = (
  database: Firestore,
  write: RecordWrite<C>,
) => Promise<void>;

/** Triggers run at least once and in no order, so every handler is idempotent and order-independent. */
export function createTriggers(dependencies: ServerDependencies): Record<string, unknown> {
  const { database } = dependencies;

  function createWriteTrigger<C extends EditableCollection>(collection: C, handlers: WriteHandler<C>[]) {
    return onDocumentWritten({ document: `${collection}/{id}`, retry: true }, async ({ data }) => {
      if (!data) return;
      const write = decodeWrite(collection, data.before, data.after);
      await Promise.all(handlers.map((handleWrite) => handleWrite(database, write)));
    });
  }

  return {
    onCustomerCreated: onDocumentCreated({ document: "customers/{id}", retry: true }, async ({ data }) => {
      if (data) await recordCustomerAdded(database, decodeRecord<"customers">(data.data()));
    }),
    onOrderWritten: createWriteTrigger("orders", [
      updateFigures,
      (_database, write) => pushOrderOnApproval(dependencies, write, Date.now()),
    ]),
    onTaskWritten: createWriteTrigger("tasks", [updateFigures, syncEvents]),
    onVisitWritten: createWriteTrigger("visits", [updateFigures, syncEvents, updateLastVisit]),
  };
}
