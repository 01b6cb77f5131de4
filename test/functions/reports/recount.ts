import { sumBy } from "es-toolkit";
import type { CountedRecords, ReportFilter } from "@domain";

// The oracle of the property test: it uses none of the app's code, and not the records' `day` field.

const UTC_OFFSET_MS = 7 * 3_600_000;

function getBangkokDay(instant: number) {
  return new Date(instant + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function recountRecords(records: CountedRecords, filter: ReportFilter, now: number) {
  const isSelected = (ownerId: string, teamId: string, day: string) =>
    (filter.ownerId ?? ownerId) === ownerId &&
    (filter.teamId ?? teamId) === teamId &&
    filter.from <= day &&
    day <= filter.to;
  const selectOrders = (...statuses: string[]) =>
    records.orders.filter(
      (order) =>
        statuses.includes(order.status) &&
        isSelected(order.rep_id, order.team_id, getBangkokDay(order.submitted_at)),
    );
  const selectTasks = (timeField: "due_at" | "completed_at", ...statuses: string[]) =>
    records.tasks.filter(
      (task) =>
        statuses.includes(task.status) &&
        isSelected(task.assignee_id, task.team_id, getBangkokDay(task[timeField])),
    );
  const visits = records.visits.filter(({ rep_id, team_id, check_in_at, planned_for }) =>
    isSelected(rep_id, team_id, check_in_at === null ? planned_for : getBangkokDay(check_in_at)),
  );
  const countVisits = (predicate) => visits.filter(predicate).length;
  const timedVisits = visits.filter((visit) => visit.check_out_at !== null && !visit.auto_closed);
  const durationMs = sumBy(timedVisits, (visit) => visit.check_out_at - visit.check_in_at);

  return {
    visitCount: visits.length,
    averageMinutes:
      timedVisits.length === 0 ? null : Math.round(durationMs / timedVisits.length / 6_000) / 10,
    overdueTaskCount: selectTasks("due_at", "open", "in_progress").filter((task) => task.due_at < now).length,
    totals: {
      awaiting_order_count: selectOrders("submitted").length,
      awaiting_amount: sumBy(selectOrders("submitted"), (order) => order.total),
      approved_order_count: selectOrders("approved", "delivered").length,
      approved_amount: sumBy(selectOrders("approved", "delivered"), (order) => order.total),
      rejected_order_count: selectOrders("rejected").length,
      rejected_amount: sumBy(selectOrders("rejected"), (order) => order.total),
      planned_visit_count: countVisits((visit) => visit.status === "planned"),
      in_progress_visit_count: countVisits((visit) => visit.status === "in_progress"),
      completed_visit_count: countVisits((visit) => visit.status === "completed"),
      missed_visit_count: countVisits((visit) => visit.status === "missed"),
      order_taken_visit_count: countVisits((visit) => visit.outcome === "order_taken"),
      no_location_visit_count: countVisits(
        (visit) => visit.check_in_at !== null && visit.check_in_lat === null,
      ),
      auto_closed_visit_count: countVisits((visit) => visit.auto_closed),
      distant_visit_count: countVisits((visit) => visit.check_in_distance > visit.check_in_accuracy + 300),
      visit_duration_ms: durationMs,
      done_task_count: selectTasks("completed_at", "done").length,
    },
  };
}
