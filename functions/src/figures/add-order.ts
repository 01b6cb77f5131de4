import { mapValues } from "es-toolkit";
import { FieldValue, type Firestore, type WriteBatch } from "firebase-admin/firestore";
import type { Order } from "@domain";
import { buildDocument, getReference } from "../lib/records";
import { buildEmptyFigures, getRepDay, NO_RECORDS, summarizeRecords } from "./counting";

/**
 * Counts `order` in the batch that submits it, so that dashboards do not wait for the trigger. It cannot be
 * counted twice: a recount replaces the day's totals, and starts again if this write overtakes it.
 */
export function addOrderToFigures(database: Firestore, batch: WriteBatch, order: Order): void {
  const repDay = getRepDay("orders", order);
  if (repDay === null) return;

  const figures = buildEmptyFigures(repDay);
  const { totals, last_activity_at } = summarizeRecords({ ...NO_RECORDS, orders: [order] });
  const dayFigures = {
    totals: mapValues(totals, (value = 0) => FieldValue.increment(value)),
    last_activity_at,
    // Keeps the stored value, and is 0 for a new day.
    read_time: FieldValue.increment(0),
  };
  const data = { ...buildDocument("figures", figures), days: { [repDay.day]: dayFigures } };
  batch.set(getReference(database, "figures", figures.id), data, { merge: true });
}
