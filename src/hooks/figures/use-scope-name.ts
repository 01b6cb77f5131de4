import { useActor, useCompany } from "@/contexts/account-context";
import type { Scope } from "@domain";
import { usePersonName } from "../use-people";
import { useTeamName } from "../use-teams";

/** Whose figures `scope` gives the user: a person's, a team's or the company's. */
export function useScopeName(scope: Scope): string {
  const actor = useActor();
  const company = useCompany();
  const getTeamName = useTeamName();
  const getPersonName = usePersonName();
  if (actor.role === "rep") return actor.full_name;
  if (scope.ownerId !== undefined) return getPersonName(scope.ownerId);

  const teamId = actor.role === "manager" ? actor.team_id : scope.teamId;
  return teamId === undefined ? company.name : getTeamName(teamId);
}
