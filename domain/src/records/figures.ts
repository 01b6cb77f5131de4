import { mapValues, sumBy } from "es-toolkit";
import { containsDay, type DayKey, type DayRange, type Instant, type MonthKey } from "../calendar";
import type { Cents } from "../money";
import { APPROVED_ORDER_STATUSES, type Order } from "./order";
import type { Task } from "./task";
import { getVisitDuration, isDistantCheckIn, type Visit } from "./visit";

export interface CountedRecords {
  orders: readonly Order[];
  visits: readonly Visit[];
  tasks: readonly Task[];
}

/** Additive measures: the totals of a period are the sum of the totals of its days. */
export interface Totals {
  awaiting_order_count: number;
  awaiting_amount: Cents;
  /** Approved and delivered orders. */
  approved_order_count: number;
  approved_amount: Cents;
  rejected_order_count: number;
  rejected_amount: Cents;
  planned_visit_count: number;
  in_progress_visit_count: number;
  completed_visit_count: number;
  missed_visit_count: number;
  order_taken_visit_count: number;
  no_location_visit_count: number;
  auto_closed_visit_count: number;
  distant_visit_count: number;
  /** Summed over completed visits that were not closed automatically. */
  visit_duration_ms: number;
  done_task_count: number;
}

export interface DayFigures {
  /** Zero measures are omitted. */
  totals: Partial<Totals>;
  last_activity_at: Instant | null;
  /** The read time of the queries that produced `totals`, in microseconds since the Unix epoch. */
  read_time: number;
}

/** One rep's totals per day, for one team and month. */
export interface Figures {
  id: string;
  rep_id: string;
  team_id: string | null;
  month: MonthKey;
  days: Record<DayKey, DayFigures>;
}

export function getFiguresId(repId: string, teamId: string | null, month: MonthKey): string {
  return `${repId}_${teamId ?? "none"}_${month}`;
}

export function countTotals({ orders, visits, tasks }: CountedRecords): Totals {
  const awaitingOrders = orders.filter(({ status }) => status === "submitted");
  const approvedOrders = orders.filter(({ status }) => APPROVED_ORDER_STATUSES.includes(status));
  const rejectedOrders = orders.filter(({ status }) => status === "rejected");
  const completedVisits = visits.filter(({ status }) => status === "completed");
  const timedVisits = completedVisits.filter((visit) => !visit.auto_closed);
  return {
    awaiting_order_count: awaitingOrders.length,
    awaiting_amount: sumBy(awaitingOrders, (order) => order.total),
    approved_order_count: approvedOrders.length,
    approved_amount: sumBy(approvedOrders, (order) => order.total),
    rejected_order_count: rejectedOrders.length,
    rejected_amount: sumBy(rejectedOrders, (order) => order.total),
    planned_visit_count: visits.filter(({ status }) => status === "planned").length,
    in_progress_visit_count: visits.filter(({ status }) => status === "in_progress").length,
    completed_visit_count: completedVisits.length,
    missed_visit_count: visits.filter(({ status }) => status === "missed").length,
    order_taken_visit_count: completedVisits.filter(({ outcome }) => outcome === "order_taken").length,
    no_location_visit_count: visits.filter((visit) => visit.location_missing).length,
    auto_closed_visit_count: completedVisits.length - timedVisits.length,
    distant_visit_count: visits.filter(isDistantCheckIn).length,
    visit_duration_ms: sumBy(timedVisits, (visit) => getVisitDuration(visit) ?? 0),
    done_task_count: tasks.filter(({ status }) => status === "done").length,
  };
}

const ZERO_TOTALS = countTotals({ orders: [], visits: [], tasks: [] });

export function sumTotals(parts: readonly Partial<Totals>[]): Totals {
  return mapValues(ZERO_TOTALS, (_, measure) => sumBy(parts, (part) => part[measure] ?? 0));
}

export function sumFigures(figures: readonly Figures[], dayRange: DayRange): Totals {
  const dayEntries = figures.flatMap(({ days }) => Object.entries(days));
  return sumTotals(dayEntries.filter(([day]) => containsDay(dayRange, day)).map(([, { totals }]) => totals));
}

/** Submitted, approved and delivered orders. */
export function getBookedAmount(totals: Totals): Cents {
  return totals.awaiting_amount + totals.approved_amount;
}
