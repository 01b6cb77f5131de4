import { isNotNil, maxBy, pickBy } from "es-toolkit";
import type { Query, Timestamp } from "firebase-admin/firestore";
import {
  countTotals,
  getFiguresId,
  getMonthKey,
  getOwnership,
  type CountedRecords,
  type DayFigures,
  type DayKey,
  type Figures,
  type Instant,
  type Records,
} from "@domain";
import { decodeQuerySnapshot } from "../lib/records";

export type CountedCollection = keyof CountedRecords;

/** Identifies one entry of the `days` of a figures document. */
export interface RepDay {
  repId: string;
  teamId: string | null;
  day: DayKey;
}

export interface CountedSnapshot {
  records: CountedRecords;
  /** In microseconds. `records` reflects every write that was committed before it. */
  readTime: number;
}

export const NO_RECORDS: CountedRecords = { orders: [], visits: [], tasks: [] };

export function toMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * 1_000_000 + Math.floor(nanoseconds / 1_000);
}

/** Where `record` counts; null for a draft or an unfinished task. */
export function getRepDay<C extends CountedCollection>(collection: C, record: Records[C]): RepDay | null {
  const { ownerId, teamId } = getOwnership(collection, record);
  return record.day === null ? null : { repId: ownerId, teamId, day: record.day };
}

export function buildEmptyFigures({ repId, teamId, day }: RepDay): Figures {
  const month = getMonthKey(day);
  return { id: getFiguresId(repId, teamId, month), rep_id: repId, team_id: teamId, month, days: {} };
}

function getLastActivityTime({ orders, visits, tasks }: CountedRecords): Instant | null {
  const times = [
    ...orders.map((order) => order.submitted_at),
    ...visits.map((visit) => visit.check_in_at),
    ...visits.map((visit) => (visit.auto_closed ? null : visit.check_out_at)),
    ...tasks.map((task) => task.completed_at),
  ];
  return maxBy(times.filter(isNotNil), (time) => time) ?? null;
}

export function summarizeRecords(records: CountedRecords): Omit<DayFigures, "read_time"> {
  return {
    totals: pickBy(countTotals(records), (value) => value !== 0),
    last_activity_at: getLastActivityTime(records),
  };
}

export async function queryCountedRecords(
  getQuery: (collection: CountedCollection) => Query,
): Promise<CountedSnapshot> {
  const snapshots = await Promise.all([
    getQuery("orders").get(),
    getQuery("visits").get(),
    getQuery("tasks").get(),
  ]);
  const [orders, visits, tasks] = snapshots;
  return {
    records: {
      orders: decodeQuerySnapshot<"orders">(orders),
      visits: decodeQuerySnapshot<"visits">(visits),
      tasks: decodeQuerySnapshot<"tasks">(tasks),
    },
    readTime: Math.min(...snapshots.map((snapshot) => toMicroseconds(snapshot.readTime))),
  };
}
