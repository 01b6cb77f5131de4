import { usePendingUpdates } from "../data/use-outbox";
import { useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";
import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { mapQueryState, type QueryState } from "@/lib/query-state";
import { PLAN_HORIZON_DAYS } from "@/offline/working-set-parts";
import {
  addDays,
  containsDay,
  getScopeFilters,
  getWeekRange,
  mergeRecords,
  type DayKey,
  type DayRange,
  type RecordQuery,
  type Visit,
} from "@domain";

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
  const horizon = { from: today, to: addDays(today, PLAN_HORIZON_DAYS) };
  const isLocalDay = (day: DayKey) => repId === actor.id && containsDay(horizon, day);
  const isLocalRange = ({ from, to }: DayRange) => isLocalDay(from) && isLocalDay(to);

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
    { isEnabled: isEnabled && !isLocalRange(range) },
  );
  const visits = [
    ...(serverVisits.data ?? []).filter(({ day }) => !isLocalDay(day)),
    ...(localVisits.data ?? []).filter(({ day }) => isLocalDay(day)),
  ];

  return (days) =>
    mapQueryState(isLocalRange(days) ? localVisits : serverVisits, () =>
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
