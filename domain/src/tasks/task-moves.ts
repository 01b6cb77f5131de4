import type { TaskStatus } from "../records/task";

/** The consecutive `TASK_MOVES` that complete a task from each status. */
export const TASK_COMPLETION_MOVES: Record<TaskStatus, readonly TaskStatus[]> = {
  open: ["in_progress", "done"],
  in_progress: ["done"],
  done: [],
  cancelled: [],
};
