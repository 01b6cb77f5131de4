import { z } from "zod";
import { centsSchema, idSchema, monthKeySchema } from "../fields";
import type { CallableContracts } from "./contract";

export const MAX_TARGETS_PER_CALL = 500;

/** A null amount removes the rep's target. */
const targetEditSchema = z.object({
  rep_id: idSchema,
  amount: centsSchema.positive("amount_invalid").nullable(),
});
export type TargetEdit = z.infer<typeof targetEditSchema>;

export const targetCallables = {
  /** Applies every edit or none. The targets of other reps stay as they are. */
  setTargets: {
    roles: ["admin"],
    input: z.object({ month: monthKeySchema, edits: z.array(targetEditSchema).max(MAX_TARGETS_PER_CALL) }),
    output: z.void(),
  },
} satisfies CallableContracts;
