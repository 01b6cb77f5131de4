import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { combineQueryStates, type QueryState } from "@/lib/query-state";
import {
  buildReport,
  getMonthKey,
  isReportableRange,
  isWholeMonth,
  listPeopleInScope,
  type Profile,
  type Report,
  type ReportFilter,
} from "@domain";
import { useFetchedData } from "../data/use-fetched-data";
import { useWorkingSet } from "../data/use-working-set";
import { useFigures } from "../figures/use-figures";
import { useTargets } from "../targets/use-targets";
import { useStableValue } from "../use-stable-value";
import { fetchOverdueTaskCounts } from "./fetch-report";
import { useReportRequest } from "./use-report-request";

/** Fetched again whenever the screen regains focus. */
function useOverdueTaskCounts(
  filter: ReportFilter,
  profiles: Profile[] = [],
): QueryState<Record<string, number>> {
  const { backend, clock } = useWorkspace();
  const request = useReportRequest(filter);
  const isFocused = useIsFocused();
  return useFetchedData(
    ["overdueTaskCounts", filter],
    () => fetchOverdueTaskCounts(backend, { ...request, profiles, now: clock.getNow() }),
    { isEnabled: isFocused && profiles.length > 0 && isReportableRange(filter) },
  );
}

/** The live report. It reads nothing while the range exceeds the limit. */
export function useReport(reportFilter: ReportFilter): QueryState<Report> {
  const actor = useActor();
  const isFocused = useIsFocused();
  const filter = useStableValue(reportFilter);
  const hasTargets = isWholeMonth(filter);
  const profiles = useWorkingSet("profiles");
  const figures = useFigures(filter, filter, { isEnabled: isReportableRange(filter) });
  const targets = useTargets(getMonthKey(filter.from), filter, { isEnabled: hasTargets });
  const overdueTaskCounts = useOverdueTaskCounts(filter, profiles.data);

  const report = useMemo(() => {
    const monthTargets = hasTargets ? targets.data : [];
    if (!profiles.data || !figures.data || !monthTargets || !overdueTaskCounts.data) return undefined;
    const sources = {
      people: listPeopleInScope(profiles.data, actor, filter),
      figures: figures.data,
      targets: monthTargets,
      overdueTaskCounts: overdueTaskCounts.data,
    };
    return buildReport(sources, filter);
  }, [actor, filter, hasTargets, profiles.data, figures.data, targets.data, overdueTaskCounts.data]);

  // A task that is finished while the report is open must not count as both done and overdue.
  const doneTaskCount = report?.total.totals.done_task_count;
  const previousDoneTaskCountRef = useRef(doneTaskCount);
  const recountOverdueTasks = useEffectEvent(() => {
    if (isFocused && !overdueTaskCounts.isRefreshing) overdueTaskCounts.refetch();
  });
  useEffect(() => {
    if ((doneTaskCount ?? 0) > (previousDoneTaskCountRef.current ?? Infinity)) recountOverdueTasks();
    previousDoneTaskCountRef.current = doneTaskCount;
  }, [doneTaskCount]);

  return combineQueryStates([profiles, figures, overdueTaskCounts, ...(hasTargets ? [targets] : [])], report);
}
