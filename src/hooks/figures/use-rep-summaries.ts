import { mapQueryState, type QueryState } from "@/lib/query-state";
import { summarizeReps, type DayRange, type Figures, type Profile, type RepSummary } from "@domain";
import { useAssignablePeople } from "../use-people";

/** The active reps whom the user supervises, by name. `teamId` narrows them to one team. */
function useActiveReps(teamId?: string): Profile[] {
  return useAssignablePeople().filter(
    ({ role, team_id }) => role === "rep" && (teamId === undefined || team_id === teamId),
  );
}

export function useRepSummaries(
  figures: QueryState<Figures[]>,
  dayRange: DayRange,
  teamId: string | undefined,
): QueryState<RepSummary[]> {
  const repIds = useActiveReps(teamId).map(({ id }) => id);
  return mapQueryState(figures, (data) => summarizeReps(data, dayRange, repIds));
}
