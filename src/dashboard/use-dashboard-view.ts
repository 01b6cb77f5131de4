import { useState } from "react";
import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { useFigures } from "@/hooks/figures/use-figures";
import { combineQueryStates, type QueryState } from "@/lib/query-state";
import { getMonthKey, getMonthRange, type Figures, type MonthKey } from "@domain";

/** What Home is showing. Every tile of a preset gets it as props. */
export interface DashboardView {
  month: MonthKey;
  isCurrentMonth: boolean;
  /** The team that an admin has picked. Undefined is everything that the user may read. */
  teamId: string | undefined;
  isCompanyWide: boolean;
  figures: QueryState<Figures[]>;
  onMonthChange: (month: MonthKey) => void;
  onTeamChange: (teamId: string | undefined) => void;
}

export function useDashboardView(): DashboardView {
  const { role } = useActor();
  const currentMonth = getMonthKey(useToday());
  // Undefined follows the calendar, so that an open Home moves into a new month.
  const [earlierMonth, setEarlierMonth] = useState<MonthKey>();
  const [teamId, setTeamId] = useState<string>();
  const month = earlierMonth ?? currentMonth;
  const figures = useFigures(getMonthRange(month), { teamId });
  // A rep who has had no connection since the month began has sent nothing that counts in it.
  const isUnsyncedMonth = role === "rep" && figures.status === "offline";

  return {
    month,
    isCurrentMonth: month === currentMonth,
    teamId,
    isCompanyWide: role === "admin" && teamId === undefined,
    figures: isUnsyncedMonth ? combineQueryStates([figures], []) : figures,
    onMonthChange: (newMonth) => setEarlierMonth(newMonth === currentMonth ? undefined : newMonth),
    onTeamChange: setTeamId,
  };
}
