import { maxBy } from "es-toolkit";
import type { Visit } from "@domain";
import { useWorkingSet } from "../data/use-working-set";

/** The user's visit in progress. After check-ins on two phones, the later one. */
export function useRunningVisit(): Visit | undefined {
  return maxBy(useWorkingSet("openVisits").data ?? [], ({ check_in_at }) => check_in_at ?? 0);
}
