import { z } from "zod";
import type { TargetEdit } from "../callables/targets";
import { typedAmountSchema } from "../fields";
import type { Cents } from "../money";
import type { Target } from "../records/company";

/** By rep id. Null is no target. */
export type TargetAmounts = Record<string, Cents | null>;

/** An empty field and zero both mean no target. */
const typedTargetSchema = z
  .string()
  .transform((text) => text.trim() || "0")
  .pipe(typedAmountSchema)
  .transform((amount) => (amount === 0 ? null : amount));

export const targetFormSchema = z.object({ amounts: z.record(z.string(), typedTargetSchema) });
export type TargetFormValues = z.input<typeof targetFormSchema>;
export type TargetFormOutput = z.output<typeof targetFormSchema>;

export function getTargetAmounts(targets: readonly Target[]): TargetAmounts {
  return Object.fromEntries(targets.map(({ rep_id, amount }) => [rep_id, amount]));
}

/** Only the differences, so that saving does not overwrite another admin's edits. */
export function listTargetEdits(storedAmounts: TargetAmounts, amounts: TargetAmounts): TargetEdit[] {
  return Object.entries(amounts)
    .filter(([repId, amount]) => amount !== (storedAmounts[repId] ?? null))
    .map(([rep_id, amount]) => ({ rep_id, amount }));
}
