import { without } from "es-toolkit";
import { toCsv, type DecimalSeparator } from "../csv";
import { listImportFields } from "./columns";
import type { ProblemRow } from "./report";
import type { ImportField, ImportKind, ImportProblem } from "./rows";
import type { TableRow } from "./table";

interface ProblemTexts {
  lineHeader: string;
  problemHeader: string;
  describeProblem: (problem: ImportProblem) => string;
}

/** Only a header, because an example row that is left in the file would be imported. */
export function buildTemplateCsv(
  kind: ImportKind,
  getLabel: (field: ImportField) => string,
  decimalSeparator?: DecimalSeparator,
): string {
  return toCsv([without(listImportFields(kind), "first_name", "last_name").map(getLabel)], decimalSeparator);
}

/** The skipped rows with their original cells, so that the file can be corrected and imported in turn. */
export function buildProblemsCsv(
  header: TableRow,
  rows: ProblemRow[],
  texts: ProblemTexts,
  decimalSeparator?: DecimalSeparator,
): string {
  const headerCells = [texts.lineHeader, texts.problemHeader, ...header.cells];
  const problemRows = rows.map(({ line, problems, cells }) => [
    line,
    problems.map(texts.describeProblem).join(" "),
    ...cells,
  ]);
  return toCsv([headerCells, ...problemRows], decimalSeparator);
}
