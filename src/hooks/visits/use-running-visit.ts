import { maxBy } from "es-toolkit";
import { useWorkingSet } from "../data/use-working-set";
import type { Visit } from "@domain";

/** The user's visit in progress. After check-ins on two phones, the later one. */
export function useRunningVisit(): Visit | undefined {
  return maxBy(useWorkingSet("openVisits").data ?? [], ({ check_in_at }) => check_in_at ?? 0);
}
