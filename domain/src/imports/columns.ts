import { mapValues } from "es-toolkit";
import type { ImportField, ImportKind } from "./rows";
import { HEADER_TERMS, normalizeTerm, splitTerms } from "./vocabulary";

/** The 0-based column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

const NORMALIZED_HEADER_TERMS = mapValues(HEADER_TERMS, (termsByField) =>
  Object.entries(termsByField).map(([field, terms]) => ({
    field: field as ImportField,
    terms: splitTerms(terms),
  })),
);

export function listImportFields(kind: ImportKind): ImportField[] {
  return NORMALIZED_HEADER_TERMS[kind].map(({ field }) => field);
}

export function guessColumns(kind: ImportKind, headerCells: readonly string[]): ColumnMapping {
  const headerTerms = headerCells.map(normalizeTerm);
  const columns: ColumnMapping = {};
  for (const { field, terms } of NORMALIZED_HEADER_TERMS[kind]) {
    const bestTerm = terms.find((term) => headerTerms.includes(term));
    if (bestTerm !== undefined) columns[field] = headerTerms.indexOf(bestTerm);
  }
  return columns;
}

/** The fields that identify a row. A customer has a code, or else a name and a phone. */
export function getKeyFields(kind: ImportKind, hasCode: boolean): ImportField[] {
  if (kind === "customers") return hasCode ? ["code"] : ["name", "phone"];
  return kind === "products" ? ["sku"] : ["email"];
}

export function findMissingKeyFields(kind: ImportKind, columns: ColumnMapping): ImportField[] {
  return getKeyFields(kind, columns.code !== undefined).filter((field) => columns[field] === undefined);
}
