import { useActor, useCompany } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { findLastActivityTime, getDayStart, type Figures, type Instant, type Scope } from "@domain";
import { useOutboxEntries } from "../data/use-outbox";
import { useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";
import { buildLatestActivityQuery } from "./queries";

/** Work that has no activity event yet: unsent changes, drafts, and a check-in that has just been sent. */
function useHasLocalActivity(since: Instant): boolean {
  const unsentChanges = useOutboxEntries().flatMap(({ changes }) => changes);
  const drafts = useWorkingSet("drafts").data ?? [];
  const visits = useWorkingSet("upcomingVisits").data ?? [];
  const times = [
    ...unsentChanges.map((change) => change.edited_at),
    ...drafts.map((draft) => draft.updated_at),
    ...visits.flatMap((visit) => visit.check_in_at ?? []),
  ];
  return times.some((time) => time >= since);
}

/** True when today has had no activity in `scope`; false while that is still being loaded. */
export function useIsDayEmpty(figures: Figures[] | undefined, scope: Scope): boolean {
  const today = useToday();
  const dayStart = getDayStart(today, useCompany().time_zone);
  const events = useRecords(buildLatestActivityQuery(useActor(), dayStart, scope));
  const hasLocalActivity = useHasLocalActivity(dayStart);
  if (!figures || events.status === "loading") return false;

  const hasFigures = findLastActivityTime(figures, { from: today, to: today }) !== null;
  return !hasFigures && !hasLocalActivity && !events.data?.length;
}
