import { chunk, difference, uniq } from "es-toolkit";
import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { combineQueryStates, type QueryState } from "@/lib/query-state";
import { getResultKey, VIEWED_SEGMENT } from "@/offline/record-cache";
import {
  addDays,
  DAYS_PER_WEEK,
  getScopeFilters,
  getWeekRange,
  isSupervisor,
  MAX_IN_VALUE_COUNT,
  scheduleWeekCopy,
  type Actor,
  type DayRange,
  type RecordQuery,
  type ScheduledPlan,
} from "@domain";
import { useFetchedData } from "../data/use-fetched-data";
import { useWorkingSet } from "../data/use-working-set";
import { useAssignablePeople } from "../use-people";
import { usePlanActions } from "./use-plan-actions";
import { useVisitCalendar } from "./use-visit-calendar";

function buildCustomersQuery(actor: Actor, ids: string[]): RecordQuery<"customers"> {
  return { collection: "customers", filters: [...getScopeFilters("customers", actor), ["id", "in", ids]] };
}

interface WeekCopy {
  /** What `copyWeek` will create. */
  plans: QueryState<ScheduledPlan[]>;
  copyWeek: () => Promise<void>;
}

/** Prepares a copy of the week before `week`, for one person or, when `repId` is undefined, the user's team. */
export function useWeekCopy(repId: string | undefined, week: DayRange): WeekCopy {
  const actor = useActor();
  const today = useToday();
  const reps = useAssignablePeople();
  const { backend, cache } = useWorkspace();
  const { createPlans } = usePlanActions();

  const lastWeek = getWeekRange(addDays(week.from, -DAYS_PER_WEEK));
  const lastWeekVisits = useVisitCalendar(repId, lastWeek)(lastWeek);
  const targetWeekVisits = useVisitCalendar(
    repId,
    week,
  )({ ...week, from: week.from < today ? today : week.from });

  const ownCustomers = useWorkingSet("customers");
  const missingIds = difference(
    uniq(lastWeekVisits.data?.map(({ customer_id }) => customer_id) ?? []),
    ownCustomers.data?.map(({ id }) => id) ?? [],
  );
  const needsOtherCustomers = isSupervisor(actor) && missingIds.length > 0;
  const otherCustomers = useFetchedData(
    ["customers-by-id", missingIds],
    async () => {
      const queries = chunk(missingIds, MAX_IN_VALUE_COUNT).map((ids) => buildCustomersQuery(actor, ids));
      const results = await Promise.all(queries.map((query) => backend.fetchRecords(query)));
      return results.flatMap(({ records }) => records);
    },
    { isEnabled: needsOtherCustomers },
  );

  const sources = [
    lastWeekVisits,
    targetWeekVisits,
    ownCustomers,
    ...(needsOtherCustomers ? [otherCustomers] : []),
  ];
  const plans = scheduleWeekCopy({
    lastWeekVisits: lastWeekVisits.data ?? [],
    targetWeekVisits: targetWeekVisits.data ?? [],
    reps,
    customers: [...(otherCustomers.data ?? []), ...(ownCustomers.data ?? [])],
    today,
  });

  return {
    plans: combineQueryStates(sources, sources.every(({ status }) => status === "ready") ? plans : undefined),
    copyWeek() {
      // The editor validates each new visit against the cached customer.
      cache.setResult(getResultKey(VIEWED_SEGMENT, "customers", "week-copy"), {
        query: buildCustomersQuery(actor, missingIds),
        records: otherCustomers.data ?? [],
      });
      return createPlans(plans);
    },
  };
}
