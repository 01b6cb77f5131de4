import { randomUUID } from "node:crypto";
import type { Change, EditableCollection, EditableRecord } from "@domain";

export function buildCreateChange<C extends EditableCollection>(
  collection: C,
  fields: Change<C>["fields"],
  editedAt = Date.now(),
): Change<C> {
  return {
    id: randomUUID(),
    collection,
    record_id: randomUUID(),
    operation: "create",
    fields,
    known_revisions: [],
    first_edited_at: editedAt,
    edited_at: editedAt,
  };
}

/** An edit by somebody who has seen `record` at its given revision. */
export function buildUpdateChange<C extends EditableCollection>(
  collection: C,
  record: Pick<EditableRecord, "id" | "revision">,
  fields: Change<C>["fields"],
  editedAt = Date.now(),
): Change<C> {
  return {
    ...buildCreateChange(collection, fields, editedAt),
    record_id: record.id,
    operation: "update",
    known_revisions: [record.revision],
  };
}

export function buildDeleteChange<C extends EditableCollection>(
  collection: C,
  record: Pick<EditableRecord, "id" | "revision">,
  editedAt = Date.now(),
): Change<C> {
  return { ...buildUpdateChange(collection, record, {}, editedAt), operation: "delete" };
}

/** The same author's next edit of the record that `earlier` changed. */
export function buildNextChange<C extends EditableCollection>(
  earlier: Change<C>,
  fields: Change<C>["fields"],
  editedAt = earlier.edited_at + 1,
): Change<C> {
  const change = buildUpdateChange(
    earlier.collection,
    { id: earlier.record_id, revision: earlier.id },
    fields,
    editedAt,
  );
  return { ...change, known_revisions: [...earlier.known_revisions, earlier.id] };
}
