import { getDayKey } from "../calendar";
import { getOwnership } from "../collections";
import { canAccess, canSupervise } from "../permissions";
import { TASK_MOVES, taskFieldsSchema, type Task, type TaskFields } from "../records/task";
import { RefusalError } from "../refusal";
import type { ChangeContext, ChangePolicy } from "./change";
import { buildHandoverFields, followCustomer, requireCustomer, requireOwner } from "./ownership";

function buildAssignmentFields(fields: TaskFields, context: ChangeContext<"tasks">): Partial<Task> {
  const { actor, current, now } = context;
  const isFinishedByFormerAssignee =
    current?.status === "in_progress" &&
    fields.status === "done" &&
    !canAccess(actor, getOwnership("tasks", current));
  if (isFinishedByFormerAssignee) {
    return { assignee_id: actor.id, team_id: actor.team_id, ...buildHandoverFields("tasks", current, now) };
  }
  if (fields.assignee_id === current?.assignee_id) return {};

  const { team_id } = requireOwner(context);
  if (current === null) return { team_id };
  if (!canSupervise(actor, current.team_id)) throw new RefusalError("forbidden");
  // A finished task stays credited to the person who finished it.
  if (current.status === "done") throw new RefusalError("invalid_status_move");
  return { team_id, ...buildHandoverFields("tasks", current, now) };
}

function getCustomerName(fields: TaskFields, context: ChangeContext<"tasks">): string | null {
  if (fields.customer_id === null) return null;
  if (fields.customer_id === context.current?.customer_id) return context.current.customer_name;
  return requireCustomer(context).name;
}

export const taskPolicy: ChangePolicy<"tasks"> = {
  fieldsSchema: taskFieldsSchema,
  defaultFields: { notes: "", customer_id: null, status: "open" },
  getLabel: (task) => task.title,

  buildRecord(fields, metadata, context) {
    const previousStatus = context.current?.status ?? "open";
    if (fields.status !== previousStatus && !TASK_MOVES[previousStatus].includes(fields.status)) {
      throw new RefusalError("invalid_status_move");
    }
    const completedAt =
      fields.status === "done" ? (context.current?.completed_at ?? metadata.updated_at) : null;
    const task = {
      ...metadata,
      ...fields,
      ...buildAssignmentFields(fields, context),
      customer_name: getCustomerName(fields, context),
      completed_at: completedAt,
      day: completedAt === null ? null : getDayKey(completedAt, context.timeZone),
    };
    return context.current === null ? followCustomer("tasks", task, context) : task;
  },

  recordsWork({ fields: { status } }, current) {
    const isProgress = status === "in_progress" || status === "done";
    return isProgress && current !== null && TASK_MOVES[current.status].includes(status);
  },

  // Each status move is validated against the one before it, so none may be skipped.
  canMerge: (earlier, later) => earlier.fields.status === undefined && later.fields.status === undefined,
};
