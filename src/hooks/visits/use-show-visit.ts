import { useNavigation } from "@react-navigation/native";
import type { Visit } from "@domain";

/** Returns a function that opens a visit's screen. It goes back to a running visit, so that there is one form. */
export function useShowVisit(): (visit: Visit) => void {
  const navigation = useNavigation();
  return ({ id, status }) => navigation.navigate("Visit", { id }, { pop: status === "in_progress" });
}
