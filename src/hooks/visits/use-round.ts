import { useToday } from "@/contexts/time-context";
import { mapQueryState, type QueryState } from "@/lib/query-state";
import { listRound, type Visit } from "@domain";
import { useWorkingSet } from "../data/use-working-set";

/** The user's planned visits of today, whatever their status. */
export function useRound(): QueryState<Visit[]> {
  const today = useToday();
  return mapQueryState(useWorkingSet("upcomingVisits"), (visits) => listRound(visits, today));
}
