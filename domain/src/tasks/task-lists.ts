import type { Interval } from "../calendar";
import type { Filter, RecordQuery } from "../query";
import { UNFINISHED_TASK_STATUSES, type Task } from "../records/task";

export const TASK_LISTS = ["today", "upcoming", "done", "overdue"] as const;
export type TaskListName = (typeof TASK_LISTS)[number];

/**
 * The query is constant for a whole day, so its listener never restarts as the clock advances. For "overdue"
 * it therefore includes the rest of today, at the end of the result: filter it with `isTaskOverdue`.
 */
export function buildTaskListQuery(
  listName: TaskListName,
  scopeFilters: Filter<"tasks">[],
  today: Interval,
): RecordQuery<"tasks"> {
  if (listName === "done") {
    return {
      collection: "tasks",
      filters: [...scopeFilters, ["status", "in", ["done", "cancelled"]]],
      sort: ["updated_at", "desc"],
    };
  }

  const dueFilters: Record<typeof listName, Filter<"tasks">[]> = {
    today: [
      ["due_at", ">=", today.start],
      ["due_at", "<", today.end],
    ],
    upcoming: [["due_at", ">=", today.end]],
    overdue: [["due_at", "<", today.end]],
  };
  return {
    collection: "tasks",
    filters: [...scopeFilters, ["status", "in", UNFINISHED_TASK_STATUSES], ...dueFilters[listName]],
    sort: ["due_at", "asc"],
  };
}

export interface DueTasks {
  dueToday: Task[];
  dueEarlier: Task[];
}

export function groupDueTasks(unfinishedTasks: Task[], today: Interval): DueTasks {
  return {
    dueToday: unfinishedTasks.filter(({ due_at }) => today.start <= due_at && due_at < today.end),
    dueEarlier: unfinishedTasks.filter(({ due_at }) => due_at < today.start),
  };
}
