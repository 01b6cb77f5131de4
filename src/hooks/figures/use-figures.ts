import { useActor } from "@/contexts/account-context";
import type { QueryState } from "@/lib/query-state";
import type { DayRange, Figures, Scope } from "@domain";
import { useRecords } from "../data/use-records";
import { buildFiguresQuery } from "./queries";

/** The live figures of the whole months that `dayRange` touches. `sumFigures` adds up their days. */
export function useFigures(
  dayRange: DayRange,
  scope?: Scope,
  options?: { isEnabled: boolean },
): QueryState<Figures[]> {
  return useRecords(buildFiguresQuery(useActor(), dayRange, scope), options);
}
