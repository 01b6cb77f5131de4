import type { DocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import type { Collection, Records } from "@domain";
import { decodeSnapshot } from "./records";

/** One committed write, as a trigger reports it. The record may have changed again since. */
export interface RecordWrite<C extends Collection> {
  collection: C;
  id: string;
  before: Records[C] | null;
  after: Records[C] | null;
  /** Null for a delete, whose commit time is not reported. */
  commitTime: Timestamp | null;
}

export function decodeWrite<C extends Collection>(
  collection: C,
  before: DocumentSnapshot,
  after: DocumentSnapshot,
): RecordWrite<C> {
  return {
    collection,
    id: after.id,
    before: decodeSnapshot<C>(before),
    after: decodeSnapshot<C>(after),
    commitTime: after.updateTime ?? null,
  };
}
