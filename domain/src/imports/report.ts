import { groupBy } from "es-toolkit";
import type { AcceptedRow, ImportProblem, RowOutcome } from "./rows";
import type { ImportTable, TableRow } from "./table";

export interface ProblemRow extends TableRow {
  problems: ImportProblem[];
}

/** Every row of a file by its outcome, in the file's order. */
export interface ImportReport extends Record<AcceptedRow["status"], AcceptedRow[]> {
  skipped: ProblemRow[];
}

export function isWriteOutcome(outcome: RowOutcome): outcome is AcceptedRow {
  return outcome.status === "added" || outcome.status === "changed";
}

/** `readingProblems` come from `readImport`. Of several `outcomes` for one line, the last counts. */
export function buildImportReport(
  table: ImportTable,
  readingProblems: readonly ImportProblem[],
  outcomes: readonly RowOutcome[],
): ImportReport {
  const report: ImportReport = { added: [], changed: [], unchanged: [], skipped: [] };
  const outcomeByLine = new Map(outcomes.map((outcome) => [outcome.line, outcome]));
  const problemsByLine = groupBy(readingProblems, ({ line }) => line);
  for (const row of table.rows) {
    const outcome = outcomeByLine.get(row.line);
    if (!outcome) report.skipped.push({ ...row, problems: problemsByLine[row.line] ?? [] });
    else if (outcome.status === "skipped") report.skipped.push({ ...row, problems: [outcome] });
    else report[outcome.status].push(outcome);
  }
  return report;
}
