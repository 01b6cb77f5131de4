import { MINUTE_MS, type Instant } from "../calendar";
import { getOwnership, type Collection, type Records } from "../collections";
import { canAccess, type Actor } from "../permissions";
import type { Visit } from "../records/visit";
import { RefusalError } from "../refusal";
import { applyChange } from "./apply-change";
import type { Change, ChangeEnvironment, ChangeResult, EditableCollection, Owner } from "./change";
import { correctChangeTimes } from "./queue";
import { getReferences } from "./references";
import { needsSeparateVisit } from "./visit-policy";

/** How far in the future a stored clock reading may be. firestore.rules repeats the value. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The part of a Firestore transaction that the client SDK and the Admin SDK both provide. */
export interface RecordTransaction {
  getRecord<C extends Collection>(collection: C, id: string): Promise<Records[C] | null>;
  setRecord<C extends Collection>(collection: C, record: Records[C]): void;
  deleteRecord(collection: Collection, id: string): void;
}

async function readOwner(
  transaction: RecordTransaction,
  ownerId: string,
  actor: Actor,
): Promise<Owner | null> {
  return ownerId === actor.id ? { ...actor, active: true } : transaction.getRecord("profiles", ownerId);
}

function keepIfReadable<C extends EditableCollection>(
  collection: C,
  record: Records[C] | null,
  actor: Actor,
): Records[C] | null {
  return record !== null && canAccess(actor, getOwnership(collection, record)) ? record : null;
}

export function deleteWithTombstone(
  transaction: RecordTransaction,
  collection: EditableCollection,
  id: string,
  now: Instant,
): void {
  transaction.deleteRecord(collection, id);
  transaction.setRecord("tombstones", { id, deleted_at: now });
}

/** Acquires or releases the rep's lock when a visit enters or leaves "in_progress". Reads before it writes. */
export async function updateVisitLock(
  transaction: RecordTransaction,
  before: Visit | null,
  after: Visit | null,
): Promise<void> {
  const visit = after ?? before;
  const isOpen = after?.status === "in_progress";
  if (visit === null || isOpen === (before?.status === "in_progress")) return;

  const lock = await transaction.getRecord("visitLocks", visit.rep_id);
  const holderId = lock?.visit_id ?? null;
  if (isOpen) {
    if (holderId !== null && holderId !== visit.id) throw new RefusalError("visit_in_progress");
    transaction.setRecord("visitLocks", { id: visit.rep_id, visit_id: visit.id });
  } else if (holderId === visit.id) {
    transaction.setRecord("visitLocks", { id: visit.rep_id, visit_id: null });
  }
}

/** Reads what `change` depends on, applies it and writes the result, all within `transaction`. */
export async function commitChange<C extends EditableCollection>(
  transaction: RecordTransaction,
  change: Change<C>,
  environment: ChangeEnvironment,
): Promise<ChangeResult<C>> {
  const { collection, record_id: recordId } = change;
  const { customerId, ownerId } = getReferences(change);
  const [current, tombstone, customer, owner] = await Promise.all([
    transaction.getRecord(collection, recordId),
    change.operation === "create" ? transaction.getRecord("tombstones", recordId) : null,
    customerId ? transaction.getRecord("customers", customerId) : null,
    ownerId ? readOwner(transaction, ownerId, environment.actor) : null,
  ]);

  if (collection === "visits" && needsSeparateVisit(change, current as Visit | null, environment.actor)) {
    // The id is derived, so that a replay and the later checkout reach the same separate visit.
    const separateChange = { ...change, record_id: `${recordId}_${environment.actor.id}` };
    await commitChange(transaction, separateChange, environment);
    return { record: keepIfReadable(collection, current, environment.actor), conflict: null };
  }

  const context = { ...environment, current, hasTombstone: tombstone !== null, customer, owner };
  const clampedChange = correctChangeTimes(change, (time) =>
    Math.min(time, environment.now + MAX_CLOCK_SKEW_MS),
  );
  const { record, conflict } = applyChange<C>(clampedChange, context);

  if (collection === "visits")
    await updateVisitLock(transaction, current as Visit | null, record as Visit | null);
  if (record === null) deleteWithTombstone(transaction, collection, recordId, environment.now);
  else if (record !== current) transaction.setRecord(collection, record);

  return { record: keepIfReadable(collection, record, environment.actor), conflict };
}
