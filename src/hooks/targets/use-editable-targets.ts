import { sortBy } from "es-toolkit";
import { combineQueryStates, type QueryState } from "@/lib/query-state";
import {
  foldText,
  getTargetAmounts,
  isActiveRep,
  type MonthKey,
  type Profile,
  type TargetAmounts,
} from "@domain";
import { useWorkingSet } from "../data/use-working-set";
import { useTargets } from "./use-targets";

export interface EditableTargets {
  /** By name: the active reps, and anyone else who has a target in the month. */
  reps: Profile[];
  storedAmounts: TargetAmounts;
}

export function useEditableTargets(month: MonthKey): QueryState<EditableTargets> {
  const profiles = useWorkingSet("profiles");
  const targets = useTargets(month);
  if (!profiles.data || !targets.data)
    return combineQueryStates<EditableTargets>([profiles, targets], undefined);

  const storedAmounts = getTargetAmounts(targets.data);
  const reps = profiles.data.filter((profile) => isActiveRep(profile) || profile.id in storedAmounts);
  return combineQueryStates([profiles, targets], {
    reps: sortBy(reps, [({ full_name }) => foldText(full_name)]),
    storedAmounts,
  });
}
