import { sortBy } from "es-toolkit";
import { useEffect } from "react";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { mapQueryState, type QueryState } from "@/lib/query-state";
import {
  foldText,
  getScopeFilters,
  getWeekRange,
  sortVisitsChronologically,
  type DayKey,
  type Visit,
} from "@domain";
import { useRecords } from "../data/use-records";
import { usePersonName } from "../use-people";
import { useVisitCalendar } from "./use-visit-calendar";

/** Enough for one team's day. */
const TEAM_PAGE_SIZE = 200;

interface Agenda {
  /** The visits of the selected day, grouped by rep. */
  visits: QueryState<Visit[]>;
  /** Undefined for a day whose visits are not loaded. */
  countVisits: (day: DayKey) => number | undefined;
}

/** Loads one person's whole week, or one day of everyone in the user's scope when `repId` is undefined. */
export function useAgenda(repId: string | undefined, selectedDay: DayKey): Agenda {
  const actor = useActor();
  const getPersonName = usePersonName();
  const { workingSet } = useWorkspace();
  // Only a count finds that a plan after tomorrow has been removed.
  useEffect(() => workingSet.verifyCounts(), [workingSet]);

  const isOnePerson = repId !== undefined;
  const selectVisits = useVisitCalendar(repId, getWeekRange(selectedDay), { isEnabled: isOnePerson });
  const teamVisits = useRecords(
    {
      collection: "visits",
      filters: [...getScopeFilters("visits", actor), ["day", "==", selectedDay]],
      sort: ["rep_id", "asc"],
      limit: TEAM_PAGE_SIZE,
    },
    { isEnabled: !isOnePerson },
  );

  const selectDay = (day: DayKey) => selectVisits({ from: day, to: day });
  return {
    visits: mapQueryState(isOnePerson ? selectDay(selectedDay) : teamVisits, (visits) =>
      sortBy(sortVisitsChronologically(visits), [({ rep_id }) => foldText(getPersonName(rep_id)), "rep_id"]),
    ),
    countVisits: (day) => (isOnePerson ? selectDay(day).data?.length : undefined),
  };
}
