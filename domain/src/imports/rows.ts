import { z } from "zod";
import { codeSchema, emailSchema, idSchema, nameSchema } from "../fields";
import type { AmountProblem } from "../money";
import { customerFieldsSchema } from "../records/customer";
import { productFieldsSchema } from "../records/product";
import { ROLES } from "../records/profile";

export const IMPORT_KINDS = ["products", "customers", "users"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** A value is absent when the file lacks its column or the cell is empty. An absent value erases nothing. */
const importValuesSchema = z
  .object({
    ...productFieldsSchema.shape,
    ...customerFieldsSchema.omit({ lat: true, lng: true, owner_id: true }).shape,
    code: codeSchema,
    /** An employee's e-mail address or full name. */
    owner: nameSchema,
    email: emailSchema,
    full_name: nameSchema,
    role: z.enum(ROLES),
    /** A team's name. */
    team: nameSchema,
  })
  .partial();
type ImportValues = z.infer<typeof importValuesSchema>;

/** What a column can hold. `first_name` and `last_name` are joined into `full_name`. */
export type ImportField = keyof ImportValues | "first_name" | "last_name";

export const importRowSchema = importValuesSchema.extend({
  /** The 1-based line of the file on which the row starts. */
  line: z.int().positive(),
  /** The record that the preview matched. The server checks the match again. */
  record_id: idSchema.optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** Values chosen once for every new record whose row lacks them. Existing records keep their own. */
export const importDefaultsSchema = importValuesSchema
  .pick({ unit: true, type: true, role: true })
  .extend({ owner_id: idSchema.optional(), team_id: idSchema.optional() });
export type ImportDefaults = z.infer<typeof importDefaultsSchema>;

/** With one of these, no row of the file is read. */
type FileProblemCause =
  "file_too_large" | "too_many_rows" | "not_utf8" | "no_rows" | "quote_unclosed" | "column_missing";

/** The error messages of the cell schemas. */
export type CellProblemCause =
  | AmountProblem
  | "required"
  | "name_too_long"
  | "code_too_long"
  | "address_too_long"
  | "notes_too_long"
  | "phone_invalid"
  | "email_invalid"
  | "type_unknown"
  | "role_unknown"
  | "number_reformatted";

type RowProblemCause =
  | "too_many_cells"
  | "duplicate_row"
  | "match_ambiguous"
  | "owner_unknown"
  | "owner_ambiguous"
  | "owner_without_team"
  | "team_unknown"
  | "user_inactive"
  | "own_account";

/** Each cause is a key under `imports.problems` or `validation` in the locales. */
type ImportProblemCause = FileProblemCause | CellProblemCause | RowProblemCause;

export interface ImportProblem {
  line: number;
  cause: ImportProblemCause;
  field?: ImportField;
  /** The text of the refused cell. */
  value?: string;
  /** For "duplicate_row": the line that is imported instead. */
  other_line?: number;
}

/** `owner` and `team` hold ids here, and `unit_price` holds cents. */
export interface FieldChange {
  field: keyof ImportValues;
  from: string | number | null;
  to: string | number | null;
}

export interface AcceptedRow {
  status: "added" | "changed" | "unchanged";
  line: number;
  /** The record's name. */
  label: string;
  /** The existing record that the row matches; null for "added". */
  record_id: string | null;
  changes: FieldChange[];
}

export interface SkippedRow extends ImportProblem {
  status: "skipped";
}

export type RowOutcome = AcceptedRow | SkippedRow;
