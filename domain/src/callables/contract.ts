import type { z } from "zod";
import type { Role } from "../records/profile";

export interface CallableContract {
  /** The roles that may call it. The handler checks access to the particular records. */
  roles: readonly Role[];
  input: z.ZodType;
  /** Declares the reply's type only; replies are not parsed. */
  output: z.ZodType;
}

export type CallableContracts = Record<string, CallableContract>;
