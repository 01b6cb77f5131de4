import { groupBy } from "es-toolkit";
import { useAssignablePeople } from "@/hooks/use-people";
import type { Profile } from "@domain";

/** Returns a lookup of a team's active members by name, and of the managers among them. */
export function useTeamMembers(): (teamId: string) => { members: Profile[]; managers: Profile[] } {
  const peopleByTeamId = groupBy(useAssignablePeople(), ({ team_id }) => team_id ?? "");
  return (teamId) => {
    const members = peopleByTeamId[teamId] ?? [];
    return { members, managers: members.filter(({ role }) => role === "manager") };
  };
}
