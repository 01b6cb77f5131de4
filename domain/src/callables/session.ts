import { z } from "zod";
import { changeSchema, type ChangeResult } from "../changes/change";
import { idSchema, instantSchema } from "../fields";
import { ROLES } from "../records/profile";
import type { CallableContracts } from "./contract";

export const sessionCallables = {
  /** Writes the "sign_in" event, accepts the invitation and returns the server's time. */
  recordSignIn: { roles: ROLES, input: z.object({ sign_in_id: idSchema }), output: instantSchema },
  getServerTime: { roles: ROLES, input: z.object({}), output: instantSchema },
  /** Applies a change that the rules do not let the caller write directly, or names the refusal. */
  commitChange: {
    roles: ROLES,
    input: changeSchema.extend({
      /** When the sender gives up. Applied after that, the change could overwrite one that was sent later. */
      expires_at: instantSchema.optional(),
    }),
    output: z.custom<ChangeResult>(),
  },
} satisfies CallableContracts;
