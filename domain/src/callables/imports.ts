import { z } from "zod";
import { getPrimaryKey } from "../imports/match-keys";
import { IMPORT_KINDS, importDefaultsSchema, importRowSchema, type RowOutcome } from "../imports/rows";
import type { CallableContracts } from "./contract";

export const MAX_IMPORT_CHUNK_SIZE = 500;

const importChunkSchema = z
  .object({
    kind: z.enum(IMPORT_KINDS),
    rows: z.array(importRowSchema).min(1).max(MAX_IMPORT_CHUNK_SIZE),
    defaults: importDefaultsSchema,
  })
  .refine(({ kind, rows }) => {
    const keys = new Set(rows.map((row) => getPrimaryKey(kind, row)));
    return keys.size === rows.length && !keys.has("");
  }, "Each element of rows needs a distinct key");
export type ImportJob = z.infer<typeof importChunkSchema>;

const outcomesSchema = z.custom<RowOutcome[]>();

export const importCallables = {
  /** Matches the rows with stored records, and writes nothing. */
  previewImportRows: { roles: ["admin"], input: importChunkSchema, output: outcomesSchema },
  /** Each row carries the `record_id` that its preview returned. */
  importRows: { roles: ["admin"], input: importChunkSchema, output: outcomesSchema },
} satisfies CallableContracts;
