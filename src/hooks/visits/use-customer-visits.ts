import { orderBy } from "es-toolkit";
import { useActor } from "@/contexts/account-context";
import { mapQueryState, needsLocalFallback, type QueryState } from "@/lib/query-state";
import { getScopeFilters, type Visit } from "@domain";
import { useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";

const FIRST_PAGE_SIZE = 5;

interface CustomerVisits {
  /** The latest first. */
  visits: QueryState<Visit[]>;
  /** True for the offline fallback, which starts today. */
  isUpcomingOnly: boolean;
}

export function useCustomerVisits(customerId: string): CustomerVisits {
  const serverVisits = useRecords({
    collection: "visits",
    filters: [...getScopeFilters("visits", useActor()), ["customer_id", "==", customerId]],
    sort: ["day", "desc"],
    limit: FIRST_PAGE_SIZE,
  });
  const upcomingVisits = mapQueryState(useWorkingSet("upcomingVisits"), (visits) =>
    visits.filter(({ customer_id }) => customer_id === customerId),
  );

  const isUpcomingOnly = needsLocalFallback(serverVisits, upcomingVisits);
  const visits = mapQueryState(isUpcomingOnly ? upcomingVisits : serverVisits, (records) =>
    orderBy(records, ["day", ({ check_in_at }) => check_in_at ?? Infinity], ["desc"]),
  );
  return { visits, isUpcomingOnly };
}
