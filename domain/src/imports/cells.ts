import { z } from "zod";
import { codeSchema, emailSchema, nameSchema, phoneSchema, typedAmountSchema } from "../fields";
import { LIMITS } from "../limits";
import { customerFieldsSchema } from "../records/customer";
import { productFieldsSchema } from "../records/product";
import type { ImportField } from "./rows";
import { CUSTOMER_TYPE_TERMS, normalizeTerm, ROLE_TERMS, splitTerms, type TermList } from "./vocabulary";

type CellSchema = z.ZodType<string | number, string>;

/** `="007"`, with which exports make a spreadsheet keep leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;
/** The apostrophe of `'007` and `'+3312345678`, which marks a cell as text. `toCsv` writes it too. */
const TEXT_PREFIX = /^'(?=[=+\-@]|\d[\d\s-]*$)/;
/** What a spreadsheet makes of an identifier that it took for a number: "8.41E+12" or "2055501420.0". */
const REFORMATTED_NUMBER = /^(?:\d(?:[.,]\d+)?E\+\d+|\d{7,}[.,]00?)$/i;

const identifierSchema = z.string().refine((text) => !REFORMATTED_NUMBER.test(text), "number_reformatted");

function buildChoiceSchema(termsByChoice: Record<string, TermList>, errorMessage: string): CellSchema {
  const choiceByTerm = new Map(
    Object.entries(termsByChoice).flatMap(([choice, terms]) =>
      splitTerms(terms).map((term) => [term, choice] as const),
    ),
  );
  return z
    .string()
    .transform((text) => choiceByTerm.get(normalizeTerm(text)))
    .pipe(z.string(errorMessage));
}

export const CELL_SCHEMAS: Record<ImportField, CellSchema> = {
  ...productFieldsSchema.shape,
  ...customerFieldsSchema.shape,
  sku: identifierSchema.pipe(productFieldsSchema.shape.sku),
  unit_price: typedAmountSchema,
  code: identifierSchema.pipe(codeSchema),
  phone: identifierSchema.pipe(phoneSchema),
  type: buildChoiceSchema(CUSTOMER_TYPE_TERMS, "type_unknown"),
  owner: nameSchema,
  email: emailSchema,
  full_name: nameSchema,
  first_name: nameSchema,
  last_name: nameSchema,
  role: buildChoiceSchema(ROLE_TERMS, "role_unknown"),
  team: nameSchema,
};

const MULTILINE_FIELDS: readonly ImportField[] = ["address", "notes"];
/** Every field still refuses a cell of this length. Megabytes would overflow the regular expressions' stack. */
const MAX_CELL_LENGTH = 4 * LIMITS.notesLength;

/** The text that a person would have typed into the form's field. */
export function cleanCell(field: ImportField, cell: string): string {
  const text = cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(TEXT_FORMULA, "$1")
    .replace(TEXT_PREFIX, "")
    .normalize("NFC");
  return MULTILINE_FIELDS.includes(field) ? text : text.replace(/\s+/g, " ");
}
