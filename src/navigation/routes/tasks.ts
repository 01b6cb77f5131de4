import type { RouteTable } from "../types";

export type TaskParams = {
  Task: { id: string };
  TaskForm: { id?: string; customerId?: string; title?: string } | undefined;
};

export const taskRoutes = {} as RouteTable<TaskParams>;
