import { round } from "es-toolkit";
import { MINUTE_MS, type Instant } from "../calendar";
import type { CsvRow } from "../csv";
import type { Cents } from "../money";
import type { VisitFlag } from "../planning/check-in";
import type { ActivityKind } from "../records/activity-event";
import type { OrderStatus } from "../records/order";
import type { VisitOutcome, VisitStatus } from "../records/visit";
import { getWallTime } from "../wall-time";

type ValueKey =
  | `orders.statuses.${OrderStatus}`
  | `visits.statuses.${VisitStatus}`
  | `visits.outcomes.${VisitOutcome}`
  | `visits.flags.${VisitFlag}`
  | `reports.activity.kinds.${ActivityKind}`;

export interface CsvContext<Column extends string = never> {
  timeZone: string;
  translate: (key: ValueKey | `reports.columns.${Column}`) => string;
  getPersonName: (userId: string) => string;
  getTeamName: (teamId: string | null) => string;
}

/** The cells of one row by column. Null and undefined become empty cells. */
type CsvCells<Column extends string> = Record<Column, string | number | null | undefined>;

export interface CsvTable<Item, Column extends string> {
  columns: readonly Column[];
  /** Items are listed in ascending order of this key. */
  getSortKey: (item: Item, context: CsvContext) => string | number;
  buildCells: (item: Item, context: CsvContext) => CsvCells<Column>[];
}

export function buildCsvHeader<Column extends string>(
  columns: readonly Column[],
  { translate }: CsvContext<Column>,
): CsvRow {
  return columns.map((column) => translate(`reports.columns.${column}`));
}

export function buildCsvRows<Item, Column extends string>(
  { columns, buildCells }: CsvTable<Item, Column>,
  item: Item,
  context: CsvContext,
): CsvRow[] {
  return buildCells(item, context).map((cells) => columns.map((column) => cells[column] ?? ""));
}

export function toAmountCell(cents: Cents): number {
  return cents / 100;
}

export function toMinutesCell(durationMs: number | null): number | null {
  return durationMs === null ? null : round(durationMs / MINUTE_MS, 1);
}

/** "2027-01-31 23:59", which spreadsheets read as a date and time. */
export function toTimeCell(instant: Instant | null, timeZone: string): string | null {
  if (instant === null) return null;
  const { day, time } = getWallTime(instant, timeZone);
  return `${day} ${time}`;
}
