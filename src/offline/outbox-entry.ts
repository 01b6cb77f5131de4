import {
  appendChange,
  correctReferences,
  getPolicy,
  mustFollowChange,
  needsRecordOf,
  RefusalError,
  type Change,
  type Collection,
  type EditableCollection,
  type Records,
  type RecordUpdates,
  type RefusalReason,
} from "@domain";

/** The unsent changes of one record. */
export interface OutboxEntry<C extends EditableCollection = EditableCollection> {
  collection: C;
  /** The record as it will be after `changes`, or its last version if they delete it. */
  record: Records[C];
  /** In sending order; never empty. */
  changes: Change<C>[];
  /** Why the server refused the first change. A refused entry waits for the user. */
  refusal: RefusalReason | null;
}

/** Refusals that a further edit can resolve, such as choosing another customer or ending the visit. */
const FIXABLE_REFUSALS: readonly RefusalReason[] = [
  "customer_unavailable",
  "owner_unavailable",
  "visit_in_progress",
  "invalid_input",
];

export function isFixable({ refusal }: OutboxEntry): boolean {
  return refusal === null || FIXABLE_REFUSALS.includes(refusal);
}

/** The changes of `entry` followed by `change`. Throws `RefusalError` when `change` could never be sent. */
export function appendToEntry(entry: OutboxEntry | undefined, change: Change): Change[] {
  if (!entry?.refusal) return appendChange(entry?.changes ?? [], change);
  if (!isFixable(entry)) throw new RefusalError("earlier_change_refused");

  // A fix has to reach the refused change, also when it cannot be merged into it.
  const changes = entry.changes.map((earlier, index) =>
    index === 0 ? correctReferences(earlier, change) : earlier,
  );
  return appendChange(changes, change);
}

export function isDeletion({ changes }: OutboxEntry): boolean {
  return changes.at(-1)?.operation === "delete";
}

export function getEntryLabel({ collection, record }: OutboxEntry): string {
  return getPolicy(collection).getLabel(record);
}

/** The unsent versions that screens show in place of the server's records. */
export function getPendingUpdates<C extends Collection>(
  entries: readonly OutboxEntry[],
  collection: C,
): RecordUpdates<C> {
  const visibleEntries = entries.filter((entry) => entry.collection === collection && isFixable(entry));
  return new Map(
    visibleEntries.map((entry) => [entry.record.id, isDeletion(entry) ? null : (entry.record as Records[C])]),
  );
}

function isRelated(
  entry: OutboxEntry,
  other: OutboxEntry,
  predicate: (change: Change, other: Change) => boolean,
): boolean {
  const [change] = entry.changes;
  return (
    other !== entry &&
    change !== undefined &&
    other.changes.some((otherChange) => predicate(change, otherChange))
  );
}

/** The refused entry that stops `entry` from being sent: itself, or one whose record it needs. */
export function findRefusedEntry(
  entry: OutboxEntry,
  entries: readonly OutboxEntry[],
): OutboxEntry | undefined {
  if (entry.refusal !== null) return entry;
  return entries
    .filter((other) => isRelated(entry, other, needsRecordOf))
    .map((dependency) => findRefusedEntry(dependency, entries))
    .find((refusedEntry) => refusedEntry !== undefined);
}

export function isReadyToSend(entry: OutboxEntry, entries: readonly OutboxEntry[]): boolean {
  function isWaitingFor(other: OutboxEntry): boolean {
    if (isRelated(entry, other, needsRecordOf)) return true;
    const mustFollow =
      isRelated(entry, other, mustFollowChange) && !isRelated(other, entry, mustFollowChange);
    return mustFollow && !findRefusedEntry(other, entries);
  }
  return entry.refusal === null && !entries.some(isWaitingFor);
}
