import type { RouteTable } from "../types";
import { TaskFormScreen } from "@/screens/tasks/task-form-screen";
import { TaskScreen } from "@/screens/tasks/task-screen";

export type TaskParams = {
  Task: { id: string };
  TaskForm: { id?: string; customerId?: string; title?: string } | undefined;
};

export const taskRoutes: RouteTable<TaskParams> = {
  Task: { component: TaskScreen, path: "tasks/:id" },
  TaskForm: { component: TaskFormScreen, path: "task-form" },
};
