import type { DayRange } from "../calendar";
import { countVisits } from "../insights/activity";
import { foldText } from "../search";
import { toAmountCell, toMinutesCell, type CsvTable } from "./csv-table";
import { getAverageVisitDuration, type ReportRow } from "./report";

const SUMMARY_COLUMNS = [
  "rep",
  "from",
  "to",
  "approvedOrders",
  "approvedAmount",
  "awaitingOrders",
  "awaitingAmount",
  "rejectedOrders",
  "rejectedAmount",
  "target",
  "targetPercent",
  "allVisits",
  "completedVisits",
  "orderTakenVisits",
  "averageDuration",
  "noLocationVisits",
  "distantVisits",
  "autoClosedVisits",
  "missedVisits",
  "doneTasks",
  "overdueTasks",
] as const;

/** One row per rep. There is no row for the total, which would double the sum of every column. */
export const SUMMARY_CSV_TABLE: CsvTable<ReportRow & DayRange, (typeof SUMMARY_COLUMNS)[number]> = {
  columns: SUMMARY_COLUMNS,
  getSortKey: ({ id }, { getPersonName }) => foldText(getPersonName(id)),
  buildCells: ({ id, from, to, totals, target, overdueTaskCount }, { getPersonName }) => [
    {
      rep: getPersonName(id),
      from,
      to,
      approvedOrders: totals.approved_order_count,
      approvedAmount: toAmountCell(totals.approved_amount),
      awaitingOrders: totals.awaiting_order_count,
      awaitingAmount: toAmountCell(totals.awaiting_amount),
      rejectedOrders: totals.rejected_order_count,
      rejectedAmount: toAmountCell(totals.rejected_amount),
      target: target && toAmountCell(target.amount),
      targetPercent: target && Math.round(target.progress * 100),
      allVisits: countVisits(totals),
      completedVisits: totals.completed_visit_count,
      orderTakenVisits: totals.order_taken_visit_count,
      averageDuration: toMinutesCell(getAverageVisitDuration(totals)),
      noLocationVisits: totals.no_location_visit_count,
      distantVisits: totals.distant_visit_count,
      autoClosedVisits: totals.auto_closed_visit_count,
      missedVisits: totals.missed_visit_count,
      doneTasks: totals.done_task_count,
      overdueTasks: overdueTaskCount,
    },
  ],
};
