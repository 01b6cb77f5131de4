import { mapValues, pickBy } from "es-toolkit";
import type { Control } from "react-hook-form";
import { z } from "zod";
import type { ImportSettings } from "@/hooks/imports/use-import-run";
import {
  findMissingKeyFields,
  importDefaultsSchema,
  listImportFields,
  type ColumnMapping,
  type ImportKind,
} from "@domain";

/** `ImportSettings` as the fields hold it: every value is text, and is empty when nothing is chosen. */
type SettingsValues = Record<keyof ImportSettings, Record<string, string>>;
export type SettingsControl = Control<SettingsValues, unknown, ImportSettings>;

const filledValuesSchema = z
  .record(z.string(), z.string().trim())
  .transform((values) => pickBy(values, (value) => value !== ""));

export function buildSettingsSchema(kind: ImportKind): z.ZodType<ImportSettings, SettingsValues> {
  return z.object({
    columns: filledValuesSchema
      .transform((values): ColumnMapping => mapValues(values, Number))
      .superRefine((columns, context) => {
        for (const field of findMissingKeyFields(kind, columns)) {
          context.addIssue({ code: "custom", path: [field], message: "imports.columnRequired" });
        }
      }),
    defaults: filledValuesSchema.pipe(importDefaultsSchema),
  });
}

export function getSettingsValues(kind: ImportKind, { columns, defaults }: ImportSettings): SettingsValues {
  return {
    columns: Object.fromEntries(listImportFields(kind).map((field) => [field, String(columns[field] ?? "")])),
    defaults: { unit: "", owner_id: "", team_id: "", ...defaults },
  };
}
