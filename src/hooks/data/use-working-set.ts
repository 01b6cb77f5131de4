import { useMemo } from "react";
import { useStore } from "zustand";
import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { useWorkspace } from "@/contexts/workspace-context";
import type { QueryState } from "@/lib/query-state";
import { CONNECTING } from "@/offline/listen-with-retry";
import { getResultKey, selectMatchingRecords } from "@/offline/record-cache";
import {
  WORKING_SET_PART_NAMES,
  WORKING_SET_PARTS,
  type PartCollections,
  type PartName,
} from "@/offline/working-set-parts";
import { mergeRecords, type Records } from "@domain";
import { useCachedResult } from "./use-cached-result";
import { useLiveState } from "./use-live-state";
import { usePendingUpdates } from "./use-outbox";

/** One part of the working set, with unsent changes applied. It costs no reads and works offline. */
export function useWorkingSet<Name extends PartName>(
  name: Name,
): QueryState<Records[PartCollections[Name]][]> {
  const { workingSet } = useWorkspace();
  const actor = useActor();
  const today = useToday();
  const query = useMemo(() => WORKING_SET_PARTS[name].buildQuery(actor, today), [name, actor, today]);

  const result = useCachedResult<PartCollections[Name]>(getResultKey(name, query.collection));
  const pendingUpdates = usePendingUpdates(query.collection);
  const records = useMemo(
    () => result && mergeRecords(selectMatchingRecords(result, query), pendingUpdates, query),
    [result, pendingUpdates, query],
  );
  const listenerState = useStore(workingSet.listenerStates, (states) => states[name] ?? CONNECTING);
  return useLiveState(records, listenerState, () => workingSet.verifyCounts());
}

/** The fraction of the working set's parts that are on the phone, from 0 to 1. */
export function useWorkingSetProgress(): number {
  const { cache, workingSet } = useWorkspace();
  // A part's listener reports its state after it has stored the part.
  return useStore(workingSet.listenerStates, () => {
    const storedParts = WORKING_SET_PART_NAMES.filter((name) =>
      cache.queryClient.getQueriesData({ queryKey: [name] }).some(([, data]) => data !== undefined),
    );
    return storedParts.length / WORKING_SET_PART_NAMES.length;
  });
}
