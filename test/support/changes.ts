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
