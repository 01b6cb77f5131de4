import Papa from "papaparse";

export type CsvRow = (string | number)[];
export type DecimalSeparator = "." | ",";

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Spreadsheets evaluate text cells with these prefixes. Papa Parse's default misses multi-line cells. */
const FORMULA_PREFIX = /^(?:[\t\r\n]|\s*[=+\-@])/;
/** A spreadsheet may split an unquoted cell at any of these, and evaluate the rest of "a;=1+1". */
const ANY_DELIMITER = /[,;\t]/;

function formatCell(cell: string | number, decimalSeparator: DecimalSeparator): string {
  if (typeof cell === "number") return String(cell).replace(".", decimalSeparator);
  return FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
}

/** In a region with a decimal comma, Excel splits a CSV file at semicolons. */
export function toCsv(rows: CsvRow[], decimalSeparator: DecimalSeparator = "."): string {
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  const text = Papa.unparse(textRows, {
    delimiter: decimalSeparator === "," ? ";" : ",",
    quotes: (cell: string) => cell.startsWith("'") || ANY_DELIMITER.test(cell),
  });
  return BYTE_ORDER_MARK + text;
}
