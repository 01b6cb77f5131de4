import { createContext } from "react";
import type { DayKey, Instant } from "@domain";
import { useRequiredContext } from "./required-context";

export const NowContext = createContext<Instant | null>(null);
NowContext.displayName = "NowContext";

export const TodayContext = createContext<DayKey | null>(null);
TodayContext.displayName = "TodayContext";

/** The corrected time, updated a few times a minute. For a timestamp, use `workspace.clock.getNow`. */
export function useNow(): Instant {
  return useRequiredContext(NowContext);
}

/** The current day in the company's time zone. */
export function useToday(): DayKey {
  return useRequiredContext(TodayContext);
}
