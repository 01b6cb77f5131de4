import { uniqBy } from "es-toolkit";
import {
  getMatchKeys,
  getPrimaryKey,
  type FieldChange,
  type ImportField,
  type ImportKind,
  type ImportProblem,
  type ImportRow,
  type Instant,
  type Matchable,
  type RowOutcome,
} from "@domain";

type ImportedRecord = Matchable & { id: string; deleted_at?: Instant | null };
type ComparedValues = Partial<Record<FieldChange["field"], FieldChange["to"]>>;

/** What is particular to one kind of record. */
export interface ImportPolicy<R> {
  kind: ImportKind;
  /** The record after `row` is applied. Throws `RowError` to skip the row. */
  buildRecord(row: ImportRow, current: R | null): R;
  getLabel(record: R): string;
  /** The values that an import can change. */
  getValues(record: R): ComparedValues;
}

export interface RowPlan<R> {
  outcome: RowOutcome;
  current: R | null;
  /** Null when the row is skipped. */
  record: R | null;
}

export interface Importer {
  previewRows(rows: ImportRow[]): Promise<RowPlan<unknown>[]>;
  writeRows(rows: ImportRow[]): Promise<RowPlan<unknown>[]>;
}

export class RowError extends Error {
  override readonly name = "RowError";
  readonly problem: Omit<ImportProblem, "line">;

  constructor(problem: Omit<ImportProblem, "line">) {
    super(`Row skipped with cause "${problem.cause}"`);
    this.problem = problem;
  }
}

export function requireValue<Value>(field: ImportField, value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new RowError({ field, cause: "required" });
  return value;
}

function indexByKey<R extends ImportedRecord>(kind: ImportKind, records: R[]): Map<string, R[]> {
  const recordsByKey = new Map<string, R[]>();
  for (const record of records) {
    for (const key of getMatchKeys(kind, record)) {
      recordsByKey.set(key, [...(recordsByKey.get(key) ?? []), record]);
    }
  }
  return recordsByKey;
}

/** A row whose code is new matches by phone and name, but never a customer that has another code. */
function findMatches<R extends ImportedRecord>(
  kind: ImportKind,
  row: ImportRow,
  recordsByKey: Map<string, R[]>,
): R[] {
  const [primaryKey = "", secondaryKey = ""] = getMatchKeys(kind, row);
  return (
    recordsByKey.get(primaryKey) ??
    recordsByKey.get(secondaryKey)?.filter((record) => getPrimaryKey(kind, record) === secondaryKey) ??
    []
  );
}

function listChanges(before: ComparedValues, after: ComparedValues): FieldChange[] {
  return (Object.keys(after) as FieldChange["field"][])
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => from !== to);
}

function planRow<R extends ImportedRecord>(
  policy: ImportPolicy<R>,
  row: ImportRow,
  matches: R[],
): RowPlan<R> {
  if (matches.length > 1) throw new RowError({ cause: "match_ambiguous" });
  const current = matches[0] ?? null;
  const record = policy.buildRecord(row, current);
  const summary = { line: row.line, label: policy.getLabel(record), record_id: current?.id ?? null };
  if (current === null) return { current, record, outcome: { ...summary, status: "added", changes: [] } };

  const changes = listChanges(policy.getValues(current), policy.getValues(record));
  const status = changes.length > 0 ? "changed" : "unchanged";
  return { current, record, outcome: { ...summary, status, changes } };
}

/** Decides what each row does. `candidates` includes every stored record that the rows may match. */
export function planRows<R extends ImportedRecord>(
  policy: ImportPolicy<R>,
  rows: ImportRow[],
  candidates: R[],
): RowPlan<R>[] {
  const liveRecords = uniqBy(candidates, ({ id }) => id).filter((record) => !record.deleted_at);
  const recordsByKey = indexByKey(policy.kind, liveRecords);
  const matchedIds = new Set<string>();
  return rows.map((row) => {
    const matches = findMatches(policy.kind, row, recordsByKey).filter(({ id }) => !matchedIds.has(id));
    try {
      const plan = planRow(policy, row, matches);
      if (plan.current) matchedIds.add(plan.current.id);
      return plan;
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return {
        current: null,
        record: null,
        outcome: { ...error.problem, line: row.line, status: "skipped" },
      };
    }
  });
}
