import Papa from "papaparse";

export type CsvRow = (string | number)[];

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Spreadsheets evaluate text cells with these prefixes. Papa Parse's default misses multi-line cells. */
const FORMULA_PREFIX = /^(?:[\t\r\n]|\s*[=+\-@])/;

export function toCsv(rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}
