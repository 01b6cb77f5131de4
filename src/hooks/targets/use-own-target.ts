import { addMonths, getTargetId, type MonthKey, type Target } from "@domain";
import { useActor } from "@/contexts/account-context";
import type { QueryState } from "@/lib/query-state";
import { useRecord } from "../data/use-record";

export function useOwnTarget(month: MonthKey): QueryState<Target | null> {
  const actor = useActor();
  // Caches the next target, since the next month may begin without a connection.
  useRecord("targets", getTargetId(actor.id, addMonths(month, 1)));
  return useRecord("targets", getTargetId(actor.id, month));
}
