import { getDayStart } from "@domain";
import { useCompany } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { useOutboxEntries } from "../data/use-outbox";
import { useWorkingSet } from "../data/use-working-set";

/** Today's activity that the figures may lack: unsent changes, and a check-in that has just been sent. */
export function useHasLocalActivity(): boolean {
  const dayStart = getDayStart(useToday(), useCompany().time_zone);
  const unsentChanges = useOutboxEntries().flatMap(({ changes }) => changes);
  const visits = useWorkingSet("upcomingVisits").data ?? [];
  return (
    unsentChanges.some(({ edited_at }) => edited_at >= dayStart) ||
    visits.some(({ check_in_at }) => check_in_at !== null)
  );
}
