import { TaskFormScreen } from "@/screens/tasks/task-form-screen";
import { TaskScreen } from "@/screens/tasks/task-screen";
import type { RouteTable } from "../types";

export type TaskParams = {
  Task: { id: string };
  TaskForm: { id?: string; customerId?: string; title?: string } | undefined;
};

export const taskRoutes: RouteTable<TaskParams> = {
  Task: { component: TaskScreen, path: "tasks/:id" },
  TaskForm: { component: TaskFormScreen, path: "task-form" },
};
