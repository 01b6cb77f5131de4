import { useDeferredValue, useMemo } from "react";
import { useActor } from "@/contexts/account-context";
import type { QueryState } from "@/lib/query-state";
import {
  getScopeFilters,
  getSearchKey,
  matchesSearch,
  type Actor,
  type Customer,
  type RecordQuery,
} from "@domain";
import { PAGE_SIZE, useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";
import { useDebouncedValue } from "../use-debounced-value";

const SERVER_SEARCH_DELAY_MS = 300;

interface CustomerSearch {
  /** Undefined for every customer that the user may read. */
  ownerId: string | undefined;
  searchText: string;
}

export function buildCustomerQuery(
  actor: Actor,
  { ownerId, searchText }: CustomerSearch,
): RecordQuery<"customers"> {
  const filters = getScopeFilters("customers", actor, { ownerId });
  const searchKey = getSearchKey(searchText);
  filters.push(["deleted_at", "==", null]);
  if (searchKey !== null) filters.push(["search_keys", "array-contains", searchKey]);
  return { collection: "customers", filters, sort: ["sort_key", "asc"], limit: PAGE_SIZE };
}

/** Searches the user's own customers on the phone, and anyone else's on the server. */
export function useCustomerSearch({ ownerId, searchText }: CustomerSearch): QueryState<Customer[]> {
  const actor = useActor();
  const isOwn = ownerId === actor.id || actor.role === "rep";
  const localSearchText = useDeferredValue(searchText);
  const serverSearchText = useDebouncedValue(searchText, SERVER_SEARCH_DELAY_MS);

  const ownCustomers = useWorkingSet("customers");
  const serverCustomers = useRecords(buildCustomerQuery(actor, { ownerId, searchText: serverSearchText }), {
    isEnabled: !isOwn,
  });

  const [source, appliedText] = isOwn ? [ownCustomers, localSearchText] : [serverCustomers, serverSearchText];
  const data = useMemo(
    () =>
      appliedText === ""
        ? source.data
        : source.data?.filter((customer) => matchesSearch(customer, appliedText)),
    [source.data, appliedText],
  );
  return { ...source, data };
}
