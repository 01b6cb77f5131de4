import { LIMITS, type ImportProblem } from "@domain";
import { getValidationMessage } from "./error-message";
import { i18n } from "./i18n";

const MAX_QUOTED_LENGTH = 40;

export function describeImportProblem(problem: ImportProblem): string {
  const { cause, value } = problem;
  const field = problem.field && i18n.t(`imports.fields.${problem.field}`);
  const message = i18n.t(`imports.problems.${cause}`, getValidationMessage(cause), {
    ...LIMITS,
    ...problem,
    field,
    context: problem.field,
  });
  if (value === undefined) return message;

  const shortValue = value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
  return i18n.t("imports.cellProblem", { field, value: shortValue, message });
}
