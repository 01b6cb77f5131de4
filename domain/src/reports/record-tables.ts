import { listVisitFlags } from "../planning/check-in";
import type { ActivityEvent } from "../records/activity-event";
import type { Order } from "../records/order";
import { getVisitDuration, type Visit } from "../records/visit";
import { toAmountCell, toMinutesCell, toTimeCell, type CsvTable } from "./csv-table";

const ORDER_COLUMNS = [
  "orderNumber",
  "submittedAt",
  "status",
  "rep",
  "team",
  "customer",
  "sku",
  "product",
  "unit",
  "quantity",
  "unitPrice",
  "discountPercent",
  "lineTotal",
  "decidedBy",
  "decidedAt",
  "rejectReason",
] as const;

/** One row per line. There is no column for the order's total, which a sum would count once per line. */
export const ORDER_CSV_TABLE: CsvTable<Order, (typeof ORDER_COLUMNS)[number]> = {
  columns: ORDER_COLUMNS,
  getSortKey: (order) => order.submitted_at ?? 0,
  buildCells(order, { timeZone, translate, getPersonName, getTeamName }) {
    const orderCells = {
      orderNumber: order.number,
      submittedAt: toTimeCell(order.submitted_at, timeZone),
      status: translate(`orders.statuses.${order.status}`),
      rep: getPersonName(order.rep_id),
      team: getTeamName(order.team_id),
      customer: order.customer_name,
      decidedBy: order.decided_by && getPersonName(order.decided_by),
      decidedAt: toTimeCell(order.decided_at, timeZone),
      rejectReason: order.reject_reason,
    };
    return order.lines.map((line) => ({
      ...orderCells,
      sku: line.sku,
      product: line.name,
      unit: line.unit,
      quantity: line.qty,
      unitPrice: toAmountCell(line.unit_price),
      discountPercent: line.discount_pct,
      lineTotal: toAmountCell(line.line_total),
    }));
  },
};

const VISIT_COLUMNS = [
  "day",
  "rep",
  "team",
  "customer",
  "status",
  "checkInAt",
  "checkOutAt",
  "duration",
  "outcome",
  "flags",
  "distance",
  "notes",
] as const;

export const VISIT_CSV_TABLE: CsvTable<Visit, (typeof VISIT_COLUMNS)[number]> = {
  columns: VISIT_COLUMNS,
  getSortKey: (visit) => `${visit.day} ${visit.check_in_at ?? ""}`,
  buildCells: (visit, { timeZone, translate, getPersonName, getTeamName }) => [
    {
      day: visit.day,
      rep: getPersonName(visit.rep_id),
      team: getTeamName(visit.team_id),
      customer: visit.customer_name,
      status: translate(`visits.statuses.${visit.status}`),
      checkInAt: toTimeCell(visit.check_in_at, timeZone),
      checkOutAt: toTimeCell(visit.check_out_at, timeZone),
      // Empty after an automatic close, so that the column's average equals the report's.
      duration: visit.auto_closed ? null : toMinutesCell(getVisitDuration(visit)),
      outcome: visit.outcome && translate(`visits.outcomes.${visit.outcome}`),
      flags: listVisitFlags(visit)
        .map((flag) => translate(`visits.flags.${flag}`))
        .join(", "),
      distance: visit.check_in_distance,
      notes: visit.notes,
    },
  ],
};

const ACTIVITY_COLUMNS = ["time", "person", "team", "event", "subject", "decision"] as const;

export const ACTIVITY_CSV_TABLE: CsvTable<ActivityEvent, (typeof ACTIVITY_COLUMNS)[number]> = {
  columns: ACTIVITY_COLUMNS,
  getSortKey: (event) => event.at,
  buildCells: (event, { timeZone, translate, getPersonName, getTeamName }) => [
    {
      time: toTimeCell(event.at, timeZone),
      person: getPersonName(event.user_id),
      team: getTeamName(event.team_id),
      event: translate(`reports.activity.kinds.${event.kind}`),
      subject: event.entity_label,
      decision: event.decision && translate(`orders.statuses.${event.decision}`),
    },
  ],
};
