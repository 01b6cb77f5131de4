import type { Profile, Role } from "./records/profile";

export type Actor = Pick<Profile, "id" | "role" | "team_id">;

export interface Ownership {
  ownerId: string;
  teamId: string | null;
}

export const SUPERVISOR_ROLES: readonly Role[] = ["manager", "admin"];

export function isSupervisor(actor: Actor): boolean {
  return SUPERVISOR_ROLES.includes(actor.role);
}

export function canSupervise(actor: Actor, teamId: string | null): boolean {
  if (actor.role === "admin") return true;
  return actor.role === "manager" && teamId !== null && teamId === actor.team_id;
}

/** The read rule of firestore.rules: the owner, the team's manager or an admin. */
export function canAccess(actor: Actor, { ownerId, teamId }: Ownership): boolean {
  return actor.id === ownerId || canSupervise(actor, teamId);
}
