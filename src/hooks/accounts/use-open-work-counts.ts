import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useFetchedData } from "@/hooks/data/use-fetched-data";
import type { QueryState } from "@/lib/query-state";
import { getOpenWorkQuery, type EditableCollection, type OpenWorkCounts } from "@domain";

export function useOpenWorkCounts(ownerId: string): QueryState<OpenWorkCounts> {
  const actor = useActor();
  const { backend } = useWorkspace();
  const countRecords = (collection: EditableCollection) =>
    backend.countRecords(getOpenWorkQuery(collection, actor, ownerId));

  return useFetchedData(["openWork", ownerId], async () => {
    const [customers, visits, tasks, orders] = await Promise.all([
      countRecords("customers"),
      countRecords("visits"),
      countRecords("tasks"),
      countRecords("orders"),
    ]);
    return { customers, visits, tasks, orders };
  });
}
