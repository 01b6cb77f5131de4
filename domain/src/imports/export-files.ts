import { groupBy, without } from "es-toolkit";
import { toCsv } from "../csv";
import { listImportFields } from "./columns";
import type { ImportField, ImportKind, ImportProblem } from "./rows";
import type { ImportTable } from "./table";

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
export function buildProblemsCsv(table: ImportTable, problems: ImportProblem[], texts: ProblemTexts): string {
  const problemsByLine: Partial<Record<number, ImportProblem[]>> = groupBy(problems, ({ line }) => line);
  const rows = table.rows.flatMap(({ line, cells }) => {
    const descriptions = problemsByLine[line]?.map(texts.describeProblem);
    return descriptions ? [[line, descriptions.join(" "), ...cells]] : [];
  });
  return toCsv([[texts.lineHeader, texts.problemHeader, ...table.header.cells], ...rows]);
}
