import { clamp, isEqual, omit, pick } from "es-toolkit";
import { getDayKey, type Instant } from "../calendar";
import { canSupervise, type Actor } from "../permissions";
import {
  EMPTY_VISIT_LOG,
  MAX_VISIT_DURATION_MS,
  visitFieldsSchema,
  visitLogSchema,
  visitPlanSchema,
  type Visit,
  type VisitFields,
} from "../records/visit";
import { RefusalError } from "../refusal";
import type { Change, ChangeContext, ChangePolicy } from "./change";
import { buildHandoverFields, followCustomer, requireCustomer, requireOwner } from "./ownership";

type VisitContext = ChangeContext<"visits">;
type Progress = Pick<Visit, "status" | "day" | "check_out_at" | "auto_closed">;

const PLAN_FIELDS = visitPlanSchema.keyof().options;
const LOG_FIELDS = visitLogSchema.keyof().options;

/** An automatic close does not overrule an undo that was made before it and synced after it. */
function wasRunningAt(visit: Visit, time: Instant): boolean {
  return visit.status === "in_progress" || (visit.auto_closed && time < (visit.check_out_at ?? 0));
}

function assertEditable(fields: VisitFields, editedAt: Instant, { actor, current }: VisitContext): void {
  const isLogEdited = !isEqual(pick(fields, LOG_FIELDS), pick(current ?? EMPTY_VISIT_LOG, LOG_FIELDS));
  if (isLogEdited && fields.rep_id !== actor.id) throw new RefusalError("forbidden");
  if (current === null || current.check_in_at === null) return;

  const isUndo = fields.check_in_at === null && wasRunningAt(current, editedAt);
  const isCheckInReplaced = fields.check_in_at !== current.check_in_at && !isUndo;
  const isPlanEdited = !isEqual(pick(fields, PLAN_FIELDS), pick(current, PLAN_FIELDS));
  if (isCheckInReplaced || isPlanEdited) throw new RefusalError("visit_already_started");
}

function buildAssignmentFields(fields: VisitFields, context: VisitContext): Partial<Visit> {
  const { actor, current, customer, now } = context;
  if (fields.rep_id === current?.rep_id) return {};

  const team_id = requireOwner(context).team_id ?? customer?.team_id ?? null;
  if (current === null) return { team_id };
  if (fields.check_in_at === null && !canSupervise(actor, current.team_id))
    throw new RefusalError("forbidden");
  return { team_id, ...buildHandoverFields("visits", current, now) };
}

function derivePlanProgress({ planned_for }: VisitFields, { current }: VisitContext): Progress {
  if (planned_for === null) throw new RefusalError("invalid_input", "planned_for or check_in_at is required");
  const isStillMissed = current?.status === "missed" && current.planned_for === planned_for;
  return {
    status: isStillMissed ? "missed" : "planned",
    day: planned_for,
    check_out_at: null,
    auto_closed: false,
  };
}

function deriveProgress(fields: VisitFields, context: VisitContext): Progress {
  const { check_in_at: checkInAt, check_out_at: checkOutAt } = fields;
  if (checkInAt === null) return derivePlanProgress(fields, context);

  const { current } = context;
  const replacesAutoClose =
    current?.auto_closed && checkOutAt !== null && checkOutAt !== current.check_out_at;
  if (current?.status === "completed" && !replacesAutoClose) {
    return pick(current, ["status", "day", "check_out_at", "auto_closed"]);
  }

  const day = getDayKey(checkInAt, context.timeZone);
  if (checkOutAt === null) return { status: "in_progress", day, check_out_at: null, auto_closed: false };

  const deadline = checkInAt + MAX_VISIT_DURATION_MS;
  return {
    status: "completed",
    day,
    check_out_at: clamp(checkOutAt, checkInAt, deadline),
    auto_closed: checkOutAt > deadline,
  };
}

function hasCheckIn({ fields }: Change<"visits">): boolean {
  return typeof fields.check_in_at === "number";
}

function hasCheckOut({ fields }: Change<"visits">): boolean {
  return typeof fields.check_out_at === "number";
}

function hasUndo({ operation, fields }: Change<"visits">): boolean {
  return operation === "update" && fields.check_in_at === null;
}

function rebaseUndo(change: Change<"visits">, { current }: VisitContext): Change<"visits"> | null {
  // The stored visit holds a plan edit or another phone's check-in, and neither is this change's to undo.
  if (current && !change.known_revisions.includes(current.revision)) return null;
  return current?.planned_for ? change : { ...change, operation: "delete" };
}

function rebaseCheckIn(
  change: Change<"visits">,
  { current, hasTombstone }: VisitContext,
): Change<"visits"> | null {
  // Only an undo deletes an unplanned visit, so this is a delayed duplicate of the undone check-in.
  if (current === null && hasTombstone && !change.fields.planned_for) return null;
  if (current === null) {
    // The visit is stored as unplanned, so that an undo cannot restore the removed plan.
    const isPlanRemoved = change.operation === "update" || hasTombstone;
    return isPlanRemoved ? { ...change, fields: { ...change.fields, planned_for: null } } : change;
  }

  const isKnownRevision = change.known_revisions.includes(current.revision);
  if (current.check_in_at === null) {
    // A moved plan keeps its new date, to which an undo returns it.
    return isKnownRevision
      ? change
      : { ...change, fields: omit(change.fields, ["planned_for", "plan_index"]) };
  }

  // After a lost reply the check-in is sent again with later edits, and its clock correction may differ.
  const isResent = isKnownRevision || change.fields.check_in_at === current.check_in_at;
  return isResent ? { ...change, fields: omit(change.fields, [...PLAN_FIELDS, "check_in_at"]) } : change;
}

/** True when `change` logs the actor's visit on a plan that was reassigned, and that its new rep has started. */
export function needsSeparateVisit(change: Change, current: Visit | null, actor: Actor): boolean {
  if (current === null || current.check_in_at === null || current.rep_id === actor.id) return false;
  return current.former_owner_ids.includes(actor.id) && LOG_FIELDS.some((name) => name in change.fields);
}

export const visitPolicy: ChangePolicy<"visits"> = {
  fieldsSchema: visitFieldsSchema,
  defaultFields: { ...EMPTY_VISIT_LOG, planned_for: null, plan_index: 0 },
  clockFields: ["check_in_at", "check_out_at"],
  getLabel: (visit) => visit.customer_name,

  rebaseChange(change, context) {
    if (hasUndo(change)) return rebaseUndo(change, context);
    return hasCheckIn(change) ? rebaseCheckIn(change, context) : change;
  },

  buildRecord(fields, metadata, context) {
    assertEditable(fields, metadata.updated_at, context);
    const progress = deriveProgress(fields, context);
    if (progress.status === "completed" && !progress.auto_closed && fields.outcome === null) {
      throw new RefusalError("invalid_input", "check_out_at requires an outcome");
    }

    const { current } = context;
    const visit = {
      ...metadata,
      ...fields,
      ...buildAssignmentFields(fields, context),
      ...progress,
      customer_name:
        fields.customer_id === current?.customer_id ? current.customer_name : requireCustomer(context).name,
      location_missing: fields.check_in_at !== null && fields.check_in_lat === null,
    };
    const isNewPlan = current === null && visit.status === "planned";
    return isNewPlan ? followCustomer("visits", visit, context) : visit;
  },

  assertDeletable(current, change, actor) {
    const isUndo =
      wasRunningAt(current, change.edited_at) &&
      current.rep_id === actor.id &&
      change.known_revisions.includes(current.revision);
    if (current.check_in_at !== null && !isUndo) throw new RefusalError("visit_already_started");
  },

  // A check-in repeats the plan's fields, so that it can be stored even when the plan was removed.
  recordsWork: (change, current) => hasCheckIn(change) || (hasCheckOut(change) && current !== null),

  // Merged into an undo, a new check-in would look like a resend of the undone one.
  canMerge: (earlier, later) => !(earlier.fields.check_in_at === null && hasCheckIn(later)),

  // An open visit needs the rep's lock, which an earlier change may have yet to release.
  mustFollow: (change) => hasCheckIn(change) && !hasCheckOut(change),
};
