import { withFigureParams } from "@/screens/figures/with-figure-params";
import { ActivityLogScreen } from "@/screens/reports/activity-log-screen";
import { FlaggedVisitsScreen } from "@/screens/reports/flagged-visits-screen";
import { SUPERVISOR_ROLES, type ReportFilter, type ReportFlag } from "@domain";
import type { RouteTable } from "../types";

export type ReportParams = {
  ActivityLog: ReportFilter;
  FlaggedVisits: ReportFilter & { flag: ReportFlag };
};

export const reportRoutes: RouteTable<ReportParams> = {
  ActivityLog: {
    component: withFigureParams(ActivityLogScreen),
    path: "reports/activity",
    roles: SUPERVISOR_ROLES,
  },
  FlaggedVisits: { component: FlaggedVisitsScreen, path: "reports/flagged-visits", roles: SUPERVISOR_ROLES },
};
