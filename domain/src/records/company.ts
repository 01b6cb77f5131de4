import { z } from "zod";
import { isValidTimeZone, type MonthKey } from "../calendar";
import { nameSchema } from "../fields";
import type { Cents } from "../money";

/** The id of the only document in the `settings` collection. */
export const COMPANY_ID = "company";

export const companyFieldsSchema = z.object({
  name: nameSchema,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "currency_invalid"),
  time_zone: z.string().trim().refine(isValidTimeZone, "time_zone_invalid"),
});
export type CompanyFields = z.infer<typeof companyFieldsSchema>;

export interface Company extends CompanyFields {
  id: string;
}

export interface Team {
  id: string;
  name: string;
  /** For display only: claims and profiles decide who manages a team. */
  manager_id: string | null;
}

export interface Target {
  id: string;
  rep_id: string;
  team_id: string | null;
  month: MonthKey;
  amount: Cents;
}

export function getTargetId(repId: string, month: MonthKey): string {
  return `${repId}_${month}`;
}
