import { compact, sortBy } from "es-toolkit";
import { CELL_SCHEMAS, cleanCell } from "./cells";
import {
  findMissingKeyFields,
  getKeyFields,
  guessColumns,
  listImportFields,
  type ColumnMapping,
} from "./columns";
import { getMatchKeys } from "./match-keys";
import type { CellProblemCause, ImportField, ImportKind, ImportProblem, ImportRow } from "./rows";
import { readImportTable, type TableRow } from "./table";

interface ImportReading {
  /** The rows that have no problem. */
  rows: ImportRow[];
  /** Sorted by line. A line has one problem for each refused cell. */
  problems: ImportProblem[];
}

interface ImportOptions {
  /** Replaces the mapping that is guessed from the header. */
  columns?: ColumnMapping;
}

/** An empty cell is a problem in these columns. In any other it leaves the stored value as it is. */
const REQUIRED_CELL_FIELDS: readonly ImportField[] = ["name", "unit_price", "phone", "full_name"];

function getCellTexts(kind: ImportKind, cells: string[], columns: ColumnMapping): Map<ImportField, string> {
  const texts = new Map<ImportField, string>();
  for (const field of listImportFields(kind)) {
    const columnIndex = columns[field];
    if (columnIndex !== undefined) texts.set(field, cleanCell(field, cells[columnIndex] ?? ""));
  }
  if (texts.has("first_name") || texts.has("last_name")) joinNameParts(texts);
  return texts;
}

/** Beside a surname column, a column called "Name" holds either the full name or only the first name. */
function joinNameParts(texts: Map<ImportField, string>): void {
  const fullName = texts.get("full_name") ?? "";
  const lastName = texts.get("last_name") ?? "";
  if (fullName === "" || !fullName.includes(lastName)) {
    texts.set("full_name", compact([texts.get("first_name") || fullName, lastName]).join(" "));
  }
  texts.delete("first_name");
  texts.delete("last_name");
}

function readRow(kind: ImportKind, { line, cells }: TableRow, columns: ColumnMapping): ImportReading {
  const texts = getCellTexts(kind, cells, columns);
  const keyFields = getKeyFields(kind, Boolean(texts.get("code")));
  const row: ImportRow = { line };
  const problems: ImportProblem[] = [];

  for (const field of listImportFields(kind)) {
    const value = texts.get(field);
    if (value) {
      const { data, error } = CELL_SCHEMAS[field].safeParse(value);
      if (error) problems.push({ line, field, value, cause: error.issues[0]?.message as CellProblemCause });
      else Object.assign(row, { [field]: data });
    } else if (keyFields.includes(field) || (value === "" && REQUIRED_CELL_FIELDS.includes(field))) {
      problems.push({ line, field, cause: "required" });
    }
  }
  return { rows: problems.length === 0 ? [row] : [], problems };
}

/**
 * An unquoted "12,50" shifts the cells after it. The shift shows as a longer row, even if its last cell is
 * empty, or as a value past `columnCount` once a spreadsheet has padded the header to the same length.
 */
function hasExtraCells({ cells }: TableRow, header: TableRow, columnCount: number): boolean {
  return cells.length > header.cells.length || cells.slice(columnCount).some((cell) => cell.trim() !== "");
}

/** Keeps the first row of each key. A customer row with a code also wins over a matching one without. */
function removeDuplicates(kind: ImportKind, rows: ImportRow[]): ImportReading {
  const keyedRows = rows.map((row) => {
    const [primaryKey = "", ...secondaryKeys] = getMatchKeys(kind, row);
    return { row, primaryKey, secondaryKeys };
  });
  const lineByKey = new Map(
    keyedRows.flatMap(({ row, secondaryKeys }) => secondaryKeys.map((key) => [key, row.line] as const)),
  );

  const reading: ImportReading = { rows: [], problems: [] };
  for (const { row, primaryKey } of keyedRows) {
    const otherLine = lineByKey.get(primaryKey);
    if (otherLine === undefined) {
      lineByKey.set(primaryKey, row.line);
      reading.rows.push(row);
    } else {
      reading.problems.push({ line: row.line, cause: "duplicate_row", other_line: otherLine });
    }
  }
  return reading;
}

/** Reads and validates the text of a CSV file. Rows lack the fields for which the file has no value. */
export function readImport(kind: ImportKind, text: string, options: ImportOptions = {}): ImportReading {
  const table = readImportTable(kind, text);
  if ("cause" in table) return { rows: [], problems: [table] };

  const { header } = table;
  const columns = options.columns ?? guessColumns(kind, header.cells);
  const headerProblems = findMissingKeyFields(kind, columns).map((field): ImportProblem => ({
    line: header.line,
    field,
    cause: "column_missing",
  }));
  if (headerProblems.length > 0) return { rows: [], problems: headerProblems };

  const lastNamedIndex = header.cells.findLastIndex((name) => name.trim() !== "");
  const columnCount = Math.max(lastNamedIndex, ...Object.values(columns)) + 1;
  const readings = table.rows.map((row): ImportReading =>
    hasExtraCells(row, header, columnCount)
      ? { rows: [], problems: [{ line: row.line, cause: "too_many_cells" }] }
      : readRow(kind, row, columns),
  );
  const validRows = readings.flatMap((reading) => reading.rows);
  const { rows, problems: duplicates } = removeDuplicates(kind, validRows);
  const problems = [...readings.flatMap((reading) => reading.problems), ...duplicates];
  return { rows, problems: sortBy(problems, ["line"]) };
}
