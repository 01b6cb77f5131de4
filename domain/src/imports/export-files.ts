import { without } from "es-toolkit";
import { toCsv } from "../csv";
import { listImportFields } from "./columns";
import type { ProblemRow } from "./report";
import type { ImportField, ImportKind, ImportProblem } from "./rows";
import type { TableRow } from "./table";

export interface ProblemTexts {
  lineHeader: string;
  problemHeader: string;
  describeProblem: (problem: ImportProblem) => string;
}

/** Only a header, because an example row that is left in the file would be imported. */
export function buildTemplateCsv(kind: ImportKind, getLabel: (field: ImportField) => string): string {
  return toCsv([without(listImportFields(kind), "first_name", "last_name").map(getLabel)]);
}

/** The skipped rows with their original cells, so that the file can be corrected and imported in turn. */
export function buildProblemsCsv(header: TableRow, rows: ProblemRow[], texts: ProblemTexts): string {
  return toCsv([
    [texts.lineHeader, texts.problemHeader, ...header.cells],
    ...rows.map(({ line, problems, cells }) => [
      line,
      problems.map(texts.describeProblem).join(" "),
      ...cells,
    ]),
  ]);
}
