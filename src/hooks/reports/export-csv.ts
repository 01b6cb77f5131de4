import { sortBy } from "es-toolkit";
import type { reports } from "@/locales/en/reports";
import {
  ACTIVITY_CSV_TABLE,
  buildCsvHeader,
  buildCsvRows,
  ORDER_CSV_TABLE,
  SUMMARY_CSV_TABLE,
  toCsv,
  VISIT_CSV_TABLE,
  type Collection,
  type CsvContext,
  type CsvRow,
  type CsvTable,
  type DecimalSeparator,
  type RecordQuery,
  type Records,
} from "@domain";
import { fetchPages, type RecordReader } from "./fetch-pages";
import { fetchReport, type SummaryRequest } from "./fetch-report";
import { buildActivityQuery, buildOrdersQuery, buildVisitsQuery } from "./queries";

export const EXPORT_KINDS = ["summary", "orders", "visits", "activity"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** The whole file is held in the phone's memory. */
export const MAX_EXPORT_ROW_COUNT = 300_000;

export class ExportTooLargeError extends Error {
  override readonly name = "ExportTooLargeError";
}

export class ExportAbortedError extends Error {
  override readonly name = "ExportAbortedError";
}

export interface ExportProgress {
  loadedCount: number;
  totalCount: number;
}

type TranslatedColumn = keyof typeof reports.columns;

export interface ExportOptions {
  reader: RecordReader;
  request: SummaryRequest;
  context: CsvContext<TranslatedColumn>;
  decimalSeparator?: DecimalSeparator;
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

/** The rows of one record. */
interface RowGroup {
  sortKey: string | number;
  rows: CsvRow[];
}

function buildRowGroup<Item, Column extends string>(
  table: CsvTable<Item, Column>,
  item: Item,
  context: CsvContext,
): RowGroup {
  return { sortKey: table.getSortKey(item, context), rows: buildCsvRows(table, item, context) };
}

function joinGroups(header: CsvRow, groups: RowGroup[]): CsvRow[] {
  return [header, ...sortBy(groups, ["sortKey"]).flatMap(({ rows }) => rows)];
}

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    throw new ExportTooLargeError(`rowCount ${rowCount} exceeds ${MAX_EXPORT_ROW_COUNT}`);
  }
}

async function exportSummary({ reader, request, context }: ExportOptions): Promise<CsvRow[]> {
  const { rows } = await fetchReport(reader, request);
  const groups = rows.map((row) => buildRowGroup(SUMMARY_CSV_TABLE, { ...request.filter, ...row }, context));
  return joinGroups(buildCsvHeader(SUMMARY_CSV_TABLE.columns, context), groups);
}

async function exportRecords<C extends Collection, Column extends TranslatedColumn>(
  query: RecordQuery<C>,
  table: CsvTable<Records[C], Column>,
  options: ExportOptions,
): Promise<CsvRow[]> {
  const { reader, context, signal, onProgress } = options;
  const totalCount = await reader.countRecords(query);
  assertRowCount(totalCount);

  // By id, because a visit that is moved to another day during the export can be on two pages.
  const groupsById = new Map<string, RowGroup>();
  let rowCount = 0;
  await fetchPages(reader, query, (records) => {
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal?.aborted) throw new ExportAbortedError();
    for (const record of records) {
      const group = buildRowGroup(table, record, context);
      groupsById.set(record.id, group);
      rowCount += group.rows.length;
    }
    assertRowCount(rowCount);
    onProgress?.({ loadedCount: groupsById.size, totalCount: Math.max(totalCount, groupsById.size) });
  });
  // A visit that was moved behind the cursor is on no page, so a short result is read again.
  if (groupsById.size < totalCount) return exportRecords(query, table, options);
  return joinGroups(buildCsvHeader(table.columns, context), [...groupsById.values()]);
}

const EXPORTERS: Record<ExportKind, (options: ExportOptions) => Promise<CsvRow[]>> = {
  summary: exportSummary,
  orders: (options) => exportRecords(buildOrdersQuery(options.request), ORDER_CSV_TABLE, options),
  visits: (options) => exportRecords(buildVisitsQuery(options.request), VISIT_CSV_TABLE, options),
  activity: (options) => exportRecords(buildActivityQuery(options.request), ACTIVITY_CSV_TABLE, options),
};

/** Returns the file's text for the whole range. It rejects if any page fails, so a file is never partial. */
export async function exportCsv(kind: ExportKind, options: ExportOptions): Promise<string> {
  return toCsv(await EXPORTERS[kind](options), options.decimalSeparator);
}
