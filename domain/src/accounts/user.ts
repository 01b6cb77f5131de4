import { z } from "zod";
import { emailSchema, idSchema, nameSchema } from "../fields";
import { ROLES, type Profile } from "../records/profile";

/** The fields of a profile that an admin edits. */
export const userFieldsSchema = z
  .object({ full_name: nameSchema, role: z.enum(ROLES), team_id: idSchema.nullable() })
  .refine(({ role, team_id }) => role === "admin" || team_id !== null, {
    path: ["team_id"],
    error: "team_required",
  });

export const newUserSchema = userFieldsSchema.safeExtend({ email: emailSchema });
export type NewUser = z.infer<typeof newUserSchema>;

export type UserStatus = "active" | "invited" | "unsent" | "deactivated" | "anonymized";

const STATUSES_BY_INVITATION = { unsent: "unsent", sent: "invited", accepted: "active" } as const;

export function getUserStatus({ anonymized, active, invitation }: Profile): UserStatus {
  if (anonymized) return "anonymized";
  return active ? STATUSES_BY_INVITATION[invitation] : "deactivated";
}

/** True from the creation of an account until its first sign-in or its deactivation. */
export function isInvited({ active, invitation }: Profile): boolean {
  return active && invitation !== "accepted";
}

export function isActiveRep({ active, role }: Profile): boolean {
  return active && role === "rep";
}

export function isActiveAdmin({ active, role }: Profile): boolean {
  return active && role === "admin";
}

/** An admin who has never signed in does not count: the invitation may have gone to a mistyped address. */
export function isLastAdmin(profile: Profile, profiles: readonly Profile[]): boolean {
  const hasOtherAdmin = profiles.some(
    (other) => other.id !== profile.id && isActiveAdmin(other) && other.invitation === "accepted",
  );
  return isActiveAdmin(profile) && !hasOtherAdmin;
}
