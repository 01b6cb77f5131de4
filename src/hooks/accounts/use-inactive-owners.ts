import { chunk } from "es-toolkit";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useFetchedData } from "@/hooks/data/use-fetched-data";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import type { QueryState } from "@/lib/query-state";
import { canSupervise, getScopeFilters, MAX_IN_VALUE_COUNT } from "@domain";

export interface InactiveOwner {
  id: string;
  customerCount: number;
}

/** The deactivated people, among those whom the user supervises, who still own customers. */
export function useInactiveOwners(): QueryState<InactiveOwner[]> {
  const actor = useActor();
  const { backend } = useWorkspace();
  const inactiveIds = (useWorkingSet("profiles").data ?? [])
    .filter(({ active, team_id }) => !active && canSupervise(actor, team_id))
    .map(({ id }) => id);

  function countCustomers(ownerIds: string[]): Promise<number> {
    return backend.countRecords({
      collection: "customers",
      filters: [
        ...getScopeFilters("customers", actor),
        ["owner_id", "in", ownerIds],
        ["deleted_at", "==", null],
      ],
    });
  }

  // Few inactive people own anything, so one query rules out most groups of them.
  async function findOwners(ids: string[]): Promise<InactiveOwner[]> {
    if ((await countCustomers(ids)) === 0) return [];
    const owners = await Promise.all(
      ids.map(async (id) => ({ id, customerCount: await countCustomers([id]) })),
    );
    return owners.filter(({ customerCount }) => customerCount > 0);
  }

  return useFetchedData(["inactiveOwners", inactiveIds], async () =>
    (await Promise.all(chunk(inactiveIds, MAX_IN_VALUE_COUNT).map(findOwners))).flat(),
  );
}
