import { clamp, isEqual, pick } from "es-toolkit";
import { getDayKey } from "../calendar";
import { canSupervise } from "../permissions";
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
import { buildHandoverFields, requireCustomer, requireOwner } from "./ownership";

type VisitContext = ChangeContext<"visits">;
type Progress = Pick<Visit, "status" | "day" | "check_out_at" | "auto_closed">;

const PLAN_FIELDS = visitPlanSchema.keyof().options;
const LOG_FIELDS = visitLogSchema.keyof().options;

function assertEditable(fields: VisitFields, { actor, current }: VisitContext): void {
  const isLogEdited = !isEqual(pick(fields, LOG_FIELDS), pick(current ?? EMPTY_VISIT_LOG, LOG_FIELDS));
  if (isLogEdited && fields.rep_id !== actor.id) throw new RefusalError("forbidden");
  if (current === null || current.check_in_at === null) return;

  const isUndo = current.status === "in_progress" && fields.check_in_at === null;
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
  if (fields.outcome === null) throw new RefusalError("invalid_input", "check_out_at requires an outcome");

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

export const visitPolicy: ChangePolicy<"visits"> = {
  fieldsSchema: visitFieldsSchema,
  defaultFields: { ...EMPTY_VISIT_LOG, planned_for: null, plan_index: 0 },
  clockFields: ["check_in_at", "check_out_at"],
  getLabel: (visit) => visit.customer_name,

  buildRecord(fields, metadata, context) {
    assertEditable(fields, context);
    const { current } = context;
    return {
      ...metadata,
      ...fields,
      ...buildAssignmentFields(fields, context),
      ...deriveProgress(fields, context),
      customer_name:
        fields.customer_id === current?.customer_id ? current.customer_name : requireCustomer(context).name,
      location_missing: fields.check_in_at !== null && fields.check_in_lat === null,
    };
  },

  assertDeletable(current, change, actor) {
    const isUndo =
      current.status === "in_progress" &&
      current.rep_id === actor.id &&
      change.known_revisions.includes(current.revision);
    if (current.check_in_at !== null && !isUndo) throw new RefusalError("visit_already_started");
  },

  // A check-in repeats the plan's fields, so that it can be stored even when the plan was removed.
  recordsWork: (change, current) => hasCheckIn(change) || (hasCheckOut(change) && current !== null),

  // An open visit needs the rep's lock, which an earlier change may have yet to release.
  mustFollow: (change) => hasCheckIn(change) && !hasCheckOut(change),
};
