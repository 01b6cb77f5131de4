import type { FigureParams } from "@/hooks/figures/figure-records";
import { ApprovalListScreen } from "@/screens/approvals/approval-list-screen";
import { FigureOrdersScreen } from "@/screens/figures/figure-orders-screen";
import { FigureVisitsScreen } from "@/screens/figures/figure-visits-screen";
import { LeaderboardScreen } from "@/screens/figures/leaderboard-screen";
import { RepVisitsScreen } from "@/screens/figures/rep-visits-screen";
import { withFigureParams } from "@/screens/figures/with-figure-params";
import { TargetsScreen } from "@/screens/targets/targets-screen";
import { SUPERVISOR_ROLES } from "@domain";
import type { RouteTable } from "../types";

export type OversightParams = {
  Approvals: { teamId?: string } | undefined;
  FigureOrders: FigureParams;
  FigureVisits: FigureParams;
  Leaderboard: FigureParams;
  RepVisits: FigureParams;
  Targets: undefined;
};

export const oversightRoutes: RouteTable<OversightParams> = {
  Approvals: { component: ApprovalListScreen, path: "approvals", roles: SUPERVISOR_ROLES },
  FigureOrders: { component: withFigureParams(FigureOrdersScreen), path: "figures/orders" },
  FigureVisits: { component: withFigureParams(FigureVisitsScreen), path: "figures/visits" },
  Leaderboard: {
    component: withFigureParams(LeaderboardScreen),
    path: "figures/leaderboard",
    roles: SUPERVISOR_ROLES,
  },
  RepVisits: { component: withFigureParams(RepVisitsScreen), path: "figures/reps", roles: SUPERVISOR_ROLES },
  Targets: { component: TargetsScreen, path: "admin/targets", roles: ["admin"] },
};
