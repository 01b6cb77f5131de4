import { maxBy, median, sumBy } from "es-toolkit";
import Papa from "papaparse";
import { LIMITS } from "../limits";
import { guessColumns } from "./columns";
import type { ImportKind, ImportProblem } from "./rows";

export interface TableRow {
  /** The 1-based line of the file on which the row starts. A quoted cell can span several lines. */
  line: number;
  cells: string[];
}

export interface ImportTable {
  header: TableRow;
  /** The rows below the header, without the empty ones. */
  rows: TableRow[];
}

interface ParsedRow extends TableRow {
  hasQuoteError: boolean;
}

interface Layout {
  delimiter: string;
  headerIndex: number;
}

export const MAX_IMPORT_BYTES = LIMITS.importMegabytes * 1024 * 1024;

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 64_000;
const SAMPLE_ROW_COUNT = 30;
/** One known name is no evidence of a header: a title can be "Products". */
const MIN_KNOWN_HEADER_COUNT = 2;
/** A decoder puts U+FFFD in place of bytes that are not UTF-8. UTF-16 and binary files have NULs. */
const NON_TEXT_CHARACTER = /[\uFFFD\0]/;

function countLineBreaks(text: string): number {
  return text.split("\n").length - 1;
}

function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => cell.trim() !== "").length;
}

/** Parses the first `maxRowCount` rows that are not empty. */
function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text before the first step, however early the parser is aborted.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      const row = { line, cells, hasQuoteError: errors.length > 0 };
      if (countFilledCells(row) > 0) rows.push(row);
      if (rows.length === maxRowCount) parser.abort();
      line += 1 + sumBy(cells, countLineBreaks);
    },
  });
  return rows;
}

/** The header is the row with the most known column names, or else the first row as wide as most rows. */
function detectLayout(kind: ImportKind, text: string): Layout | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = parseRows(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT);
    const medianWidth = Math.floor(median(rows.map(countFilledCells)));
    return rows.map((row, headerIndex) => ({
      delimiter,
      headerIndex,
      knownHeaderCount: Object.keys(guessColumns(kind, row.cells)).length,
      width: Math.min(countFilledCells(row), medianWidth),
    }));
  });
  const knownHeaders = candidates.filter(
    ({ knownHeaderCount }) => knownHeaderCount >= MIN_KNOWN_HEADER_COUNT,
  );
  return (
    maxBy(knownHeaders, ({ knownHeaderCount }) => knownHeaderCount) ?? maxBy(candidates, ({ width }) => width)
  );
}

/** Splits CSV text into its header and rows, or names the reason why the whole file is refused. */
export function readImportTable(kind: ImportKind, fileText: string): ImportTable | ImportProblem {
  if (fileText.length > MAX_IMPORT_BYTES) return { line: 1, cause: "file_too_large" };

  const text = fileText.trimEnd().replace(/\r\n?/g, "\n");
  const nonTextIndex = text.search(NON_TEXT_CHARACTER);
  if (nonTextIndex >= 0) return { line: 1 + countLineBreaks(text.slice(0, nonTextIndex)), cause: "not_utf8" };

  const layout = detectLayout(kind, text);
  if (!layout) return { line: 1, cause: "no_rows" };

  const parsedRows = parseRows(text, layout.delimiter, layout.headerIndex + LIMITS.importRowCount + 2);
  // After a stray quote the parser cannot tell where any later row starts.
  const malformedRow = parsedRows.find((row) => row.hasQuoteError);
  if (malformedRow) return { line: malformedRow.line, cause: "quote_unclosed" };

  const [header, ...rows] = parsedRows.slice(layout.headerIndex);
  if (!header || rows.length === 0) return { line: 1, cause: "no_rows" };

  const excessRow = rows[LIMITS.importRowCount];
  return excessRow ? { line: excessRow.line, cause: "too_many_rows" } : { header, rows };
}
