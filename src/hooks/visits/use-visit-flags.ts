import { useStore } from "zustand";
import { listVisitFlags, type Visit, type VisitFlag } from "@domain";
import { pendingFixStore } from "./use-visit-actions";

/** The visit's flags, with "locating" in place of "no_location" while this phone awaits the fix. */
export function useVisitFlags(visit: Visit): (VisitFlag | "locating")[] {
  const isLocating = useStore(pendingFixStore, (pendingFixes) => visit.id in pendingFixes);
  return listVisitFlags(visit).map((flag) => (flag === "no_location" && isLocating ? "locating" : flag));
}
