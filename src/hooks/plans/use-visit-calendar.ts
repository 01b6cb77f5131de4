import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { mapQueryState, type QueryState } from "@/lib/query-state";
import {
  containsDay,
  getScopeFilters,
  getWeekRange,
  mergeRecords,
  type DayKey,
  type DayRange,
  type RecordQuery,
  type Visit,
} from "@domain";
import { usePendingUpdates } from "../data/use-outbox";
import { useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";

/**
 * Loads the visits of `range` for one person, or for everyone in the user's scope when `repId` is undefined.
 * Returns a selector of days within `range`, because the days in the working set need no connection.
 */
export function useVisitCalendar(
  repId: string | undefined,
  range: DayRange,
  { isEnabled = true } = {},
): (days: DayRange) => QueryState<Visit[]> {
  const actor = useActor();
  const today = useToday();

  const isLocalDay = (day: DayKey) => repId === actor.id && day >= today;

  const localVisits = useWorkingSet("upcomingVisits");
  const serverVisits = useRecords(
    {
      collection: "visits",
      filters: [
        ...getScopeFilters("visits", actor, { ownerId: repId }),
        ["day", ">=", range.from],
        ["day", "<=", range.to],
      ],
    },
    { isEnabled: isEnabled && !isLocalDay(range.from) },
  );
  const visits = [
    ...(serverVisits.data ?? []).filter(({ day }) => !isLocalDay(day)),
    ...(localVisits.data ?? []).filter(({ day }) => isLocalDay(day)),
  ];

  return (days) =>
    mapQueryState(isLocalDay(days.from) ? localVisits : serverVisits, () =>
      visits.filter(({ day }) => containsDay(days, day)),
    );
}

interface ExistingVisits {
  /** Unless `status` is "ready", only the visits that wait in the outbox. */
  visits: Visit[];
  status: QueryState<Visit[]>["status"];
}

/** The visits against which new plans for `day` are checked. */
export function useExistingVisits(repId: string | undefined, day: DayKey): ExistingVisits {
  const days = { from: day, to: day };
  // The agenda loads one person's whole week, so that query may be cached.
  const { data, status } = useVisitCalendar(repId, repId === undefined ? days : getWeekRange(day))(days);
  const pendingUpdates = usePendingUpdates("visits");
  const dayQuery: RecordQuery<"visits"> = { collection: "visits", filters: [["day", "==", day]] };
  return { visits: data ?? mergeRecords([], pendingUpdates, dayQuery), status };
}
