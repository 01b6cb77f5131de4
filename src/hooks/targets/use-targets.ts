import { useActor } from "@/contexts/account-context";
import type { QueryState } from "@/lib/query-state";
import type { MonthKey, Target } from "@domain";
import { useRecords } from "../data/use-records";
import { buildTargetsQuery, type TargetScope } from "./queries";

export function useTargets(
  month: MonthKey,
  scope?: TargetScope,
  options?: { isEnabled: boolean },
): QueryState<Target[]> {
  return useRecords(buildTargetsQuery(useActor(), month, scope), options);
}
