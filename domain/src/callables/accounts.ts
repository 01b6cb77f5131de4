import { z } from "zod";
import { teamFieldsSchema } from "../accounts/company";
import type { OpenWorkCounts } from "../accounts/open-work";
import { newUserSchema, userFieldsSchema } from "../accounts/user";
import { idSchema, reasonSchema } from "../fields";
import { SUPERVISOR_ROLES } from "../permissions";
import { companyFieldsSchema, type Company, type Team } from "../records/company";
import { COMPANY_CHANNEL } from "../records/message";
import { LOCALES, type Profile } from "../records/profile";
import type { CallableContracts } from "./contract";

export type AccountRefusalReason =
  | "last_admin"
  | "email_taken"
  | "user_anonymized"
  | "user_not_invited"
  | "team_unavailable"
  | "team_name_taken"
  | "team_in_use"
  | "company_locked"
  | "request_not_open";

export interface InvitationCounts {
  sent_count: number;
  failed_count: number;
}

export interface CompanyOptions {
  /** True once an order has been submitted, which fixes the currency and the time zone. */
  is_locked: boolean;
  currency: { value: string; label: string }[];
  time_zone: { value: string; label: string }[];
}

/** A team's id also names its message channel. */
const teamIdSchema = idSchema.refine((id) => id !== COMPANY_CHANNEL);
const userInputSchema = z.object({ user_id: idSchema });
const profileOutputSchema = z.custom<Profile>();
const invitationOutputSchema = z.custom<InvitationCounts>();

export const accountCallables = {
  /** The reply's `invitation` is "unsent" when the account was created but the e-mail failed. */
  inviteUser: { roles: ["admin"], input: newUserSchema, output: profileOutputSchema },
  resendInvitation: { roles: ["admin"], input: userInputSchema, output: invitationOutputSchema },
  sendUnsentInvitations: { roles: ["admin"], input: z.object({}), output: invitationOutputSchema },
  /** Also moves the user's customers, open work and current targets to `team_id`. */
  updateUser: {
    roles: ["admin"],
    input: userFieldsSchema.safeExtend(userInputSchema.shape),
    output: profileOutputSchema,
  },
  setUserActive: {
    roles: ["admin"],
    input: userInputSchema.extend({ active: z.boolean() }),
    output: profileOutputSchema,
  },
  /** With `customer_ids` null, moves every customer and also the open tasks that name none. */
  handOverCustomers: {
    roles: SUPERVISOR_ROLES,
    input: z
      .object({ owner_id: idSchema, recipient_id: idSchema, customer_ids: z.array(idSchema).nullable() })
      .refine(({ owner_id, recipient_id }) => owner_id !== recipient_id, "recipient_id equals owner_id"),
    output: z.custom<OpenWorkCounts>(),
  },

  /** Creates or renames. The caller generates a new team's id, so that a repeated call creates one team. */
  saveTeam: {
    roles: ["admin"],
    input: teamFieldsSchema.extend({ team_id: teamIdSchema }),
    output: z.custom<Team>(),
  },
  deleteTeam: { roles: ["admin"], input: z.object({ team_id: teamIdSchema }), output: z.void() },
  /** The lists come from the server because Hermes has no `Intl.supportedValuesOf`. */
  getCompanyOptions: {
    roles: ["admin"],
    input: z.object({ locale: z.enum(LOCALES) }),
    output: z.custom<CompanyOptions>(),
  },
  updateCompany: { roles: ["admin"], input: companyFieldsSchema, output: z.custom<Company>() },

  /** Opens a request on behalf of somebody who can no longer sign in. */
  recordDeletionRequest: { roles: ["admin"], input: userInputSchema, output: z.void() },
  refuseDeletionRequest: {
    roles: ["admin"],
    input: userInputSchema.extend({ note: reasonSchema }),
    output: z.void(),
  },
  completeDeletionRequest: { roles: ["admin"], input: userInputSchema, output: z.void() },
} satisfies CallableContracts;
