import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import type { MonthKey } from "@domain";

export interface OrderCounter {
  /** The sequence of the month's latest order number. */
  sequence: number;
}

export function getCounterReference(database: Firestore, month: MonthKey): DocumentReference {
  return database.collection("counters").doc(`orders_${month}`);
}
