import { useNavigation } from "@react-navigation/native";
import { maxBy } from "es-toolkit";
import type { Visit } from "@domain";
import { useWorkingSet } from "../data/use-working-set";

/** The user's visit in progress. After check-ins on two phones, the later one. */
export function useRunningVisit(): Visit | undefined {
  return maxBy(useWorkingSet("openVisits").data ?? [], ({ check_in_at }) => check_in_at ?? 0);
}

/** Returns a function that shows a running visit. It goes back to an open visit screen, so there is one form. */
export function useShowRunningVisit(): (visit: Visit) => void {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate("Visit", { id }, { pop: true });
}
