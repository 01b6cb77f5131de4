import type { RouteTable } from "../types";

export type ReportParams = { ActivityLog: undefined };

export const reportRoutes = {} as RouteTable<ReportParams>;
