import { z } from "zod";
import type { Instant } from "../calendar";
import type { Records } from "../collections";
import type { EditableRecord } from "../records/editable-record";
import { RefusalError } from "../refusal";
import type { Change, ChangeContext, ChangeResult, EditableCollection } from "./change";
import { canEdit } from "./ownership";
import { getPolicy } from "./policies";

function buildMetadata<C extends EditableCollection>(
  change: Change<C>,
  editedAt: Instant,
  { actor, current }: ChangeContext<C>,
): EditableRecord {
  return {
    id: change.record_id,
    team_id: current?.team_id ?? null,
    created_by: current ? current.created_by : actor.id,
    created_at: current?.created_at ?? Math.min(change.first_edited_at, editedAt),
    updated_at: editedAt,
    revision: change.id,
    former_owner_ids: current?.former_owner_ids ?? [],
    handed_over_at: current?.handed_over_at ?? null,
  };
}

function buildNextRecord<C extends EditableCollection>(
  change: Change<C>,
  editedAt: Instant,
  context: ChangeContext<C>,
): Records[C] | null {
  const { actor, current, hasTombstone } = context;
  const policy = getPolicy(change.collection);

  if (change.operation === "delete") {
    if (!policy.assertDeletable) throw new RefusalError("forbidden");
    if (current) policy.assertDeletable(current, change, actor);
    return null;
  }

  const wasDeleted = current === null && (change.operation === "update" || hasTombstone);
  if (wasDeleted && !policy.recordsWork?.(change, current)) throw new RefusalError("record_deleted");

  // Parsing also strips every field that is not editable.
  const fields = policy.fieldsSchema.safeParse({ ...policy.defaultFields, ...current, ...change.fields });
  if (!fields.success) throw new RefusalError("invalid_input", z.prettifyError(fields.error));
  return policy.buildRecord(fields.data, buildMetadata(change, editedAt, context), context);
}

/** A "create" into which nothing was merged has landed if its record exists, whatever the revision is by now. */
function isReplay(change: Change, current: EditableRecord): boolean {
  const isUnmergedCreate = change.operation === "create" && change.known_revisions.length === 0;
  return isUnmergedCreate || current.revision === change.id;
}

/**
 * Computes the effect of `change`, or throws `RefusalError`. The phone's preview, the direct write and
 * the server all use it. The result holds `context.current` itself when there is nothing to write.
 */
export function applyChange<C extends EditableCollection>(
  change: Change<C>,
  context: ChangeContext<C>,
): ChangeResult<C> {
  const { current } = context;
  if (current && !canEdit(change.collection, current, context)) throw new RefusalError("forbidden");
  if (current && isReplay(change, current)) return { record: current, conflict: null };

  const policy = getPolicy(change.collection);
  const rebasedChange = policy.rebaseChange ? policy.rebaseChange(change, context) : change;
  if (rebasedChange === null) return { record: current, conflict: "lost" };

  // A timestamp in the future would win every conflict until that time.
  const editedAt = Math.min(change.edited_at, context.now);
  const record = buildNextRecord(rebasedChange, editedAt, context);
  if (current === null || change.known_revisions.includes(current.revision))
    return { record, conflict: null };

  const wins = editedAt >= current.updated_at || policy.recordsWork?.(change, current);
  return wins ? { record, conflict: "won" } : { record: current, conflict: "lost" };
}
