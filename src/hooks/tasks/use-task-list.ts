import { useMemo } from "react";
import { useActor, useCompany } from "@/contexts/account-context";
import { useNow, useToday } from "@/contexts/time-context";
import { mapQueryState, needsLocalFallback, type QueryState } from "@/lib/query-state";
import {
  buildTaskListQuery,
  getRangeInterval,
  getScopeFilters,
  groupDueTasks,
  isTaskOverdue,
  matchesQuery,
  mergeRecords,
  type DueTasks,
  type Interval,
  type Task,
  type TaskListName,
} from "@domain";
import { usePendingUpdates } from "../data/use-outbox";
import { useTotalCount } from "../data/use-record-count";
import { PAGE_SIZE, useRecords } from "../data/use-records";
import { useWorkingSet } from "../data/use-working-set";

function useTodayInterval(): Interval {
  const today = useToday();
  const timeZone = useCompany().time_zone;
  return useMemo(() => getRangeInterval({ from: today, to: today }, timeZone), [today, timeZone]);
}

/** The user's own unfinished tasks that are due by the end of today. */
export function useDueTasks(): QueryState<DueTasks> {
  const today = useTodayInterval();
  return mapQueryState(useWorkingSet("unfinishedTasks"), (tasks) => groupDueTasks(tasks, today));
}

interface TaskList {
  tasks: QueryState<Task[]>;
  totalCount?: number;
  /** True for the offline fallback, which holds only own and unsent tasks. */
  isLocalOnly: boolean;
}

/** Without `assigneeId`, lists the tasks of everyone whom the user supervises. */
export function useTaskList(listName: TaskListName, assigneeId: string | undefined): TaskList {
  const actor = useActor();
  const now = useNow();
  const today = useTodayInterval();
  const scopeFilters = getScopeFilters("tasks", actor, { ownerId: assigneeId });
  const query = { ...buildTaskListQuery(listName, scopeFilters, today), limit: PAGE_SIZE };
  const isInWorkingSet = assigneeId === actor.id && listName !== "done";

  const serverTasks = useRecords(query, { isEnabled: !isInWorkingSet });
  const totalCount = useTotalCount(query, serverTasks);
  const pendingUpdates = usePendingUpdates("tasks");
  const localTasks = mapQueryState(useWorkingSet("unfinishedTasks"), (ownTasks) => {
    const matchingTasks = ownTasks.filter((task) => matchesQuery(task, query));
    return mergeRecords(matchingTasks, pendingUpdates, query);
  });

  const isLocalOnly = !isInWorkingSet && needsLocalFallback(serverTasks, localTasks);
  const tasks = isInWorkingSet || isLocalOnly ? localTasks : serverTasks;
  if (listName !== "overdue") return { tasks, totalCount, isLocalOnly };

  const overdueTasks = mapQueryState(tasks, (dueTasks) =>
    dueTasks.filter((task) => isTaskOverdue(task, now)),
  );
  // The result is sorted by due time, so no page after a task that is not yet due can hold an overdue one.
  const mayHaveMore = overdueTasks.data?.length === tasks.data?.length;
  return { tasks: { ...overdueTasks, loadMore: mayHaveMore ? tasks.loadMore : undefined }, isLocalOnly };
}
