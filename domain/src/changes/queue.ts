import { union } from "es-toolkit";
import type { Instant } from "../calendar";
import type { Change, EditableCollection } from "./change";
import { getPolicy } from "./policies";

/** The result is correct whether or not `earlier` has reached the server. */
function mergeChanges<C extends EditableCollection>(earlier: Change<C>, later: Change<C>): Change<C> {
  const known_revisions = union(earlier.known_revisions, [earlier.id, ...later.known_revisions]);
  if (later.operation === "delete") return { ...later, known_revisions };
  return {
    ...later,
    known_revisions,
    operation: earlier.operation,
    fields: { ...earlier.fields, ...later.fields },
    first_edited_at: earlier.first_edited_at,
  };
}

/** Appends `change` to the unsent changes of its record, merging it into the last one where possible. */
export function appendChange<C extends EditableCollection>(
  changes: readonly Change<C>[],
  change: Change<C>,
): Change<C>[] {
  const lastChange = changes.at(-1);
  if (!lastChange || lastChange.operation === "delete") return [...changes, change];

  const canMerge = getPolicy(change.collection).canMerge?.(lastChange, change) ?? true;
  return canMerge ? [...changes.slice(0, -1), mergeChanges(lastChange, change)] : [...changes, change];
}

/** True when `change` names the record that `other` creates. */
export function needsRecordOf(change: Change, other: Change): boolean {
  return other.operation === "create" && Object.values(change.fields).includes(other.record_id);
}

export function mustFollowChange(change: Change, earlier: Change): boolean {
  if (change.collection !== earlier.collection) return false;
  return getPolicy(change.collection).mustFollow?.(change, earlier) ?? false;
}

/** Passes every reading of the phone's clock in `change` through `correctTime`. */
export function correctChangeTimes<C extends EditableCollection>(
  change: Change<C>,
  correctTime: (time: Instant) => Instant,
): Change<C> {
  const fields = { ...change.fields };
  for (const fieldName of getPolicy(change.collection).clockFields ?? []) {
    const time = fields[fieldName];
    if (typeof time === "number") Object.assign(fields, { [fieldName]: correctTime(time) });
  }
  return {
    ...change,
    fields,
    first_edited_at: correctTime(change.first_edited_at),
    edited_at: correctTime(change.edited_at),
  };
}
