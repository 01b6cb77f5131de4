import type { FunctionComponent } from "react";
import type { Role } from "@domain";
import { GoingQuietTile } from "./tiles/going-quiet-tile";
import { LeaderboardTile } from "./tiles/leaderboard-tile";
import { NoActivityTile } from "./tiles/no-activity-tile";
import { PlannedVisitsTile } from "./tiles/planned-visits-tile";
import { RejectedOrdersTile } from "./tiles/rejected-orders-tile";
import { RevenueTile } from "./tiles/revenue-tile";
import { SetupTile } from "./tiles/setup-tile";
import { StartVisitTile } from "./tiles/start-visit-tile";
import { OwnTargetTile, TeamTargetTile } from "./tiles/target-tile";
import { TeamsTile } from "./tiles/teams-tile";
import { TodayTasksTile } from "./tiles/today-tasks-tile";
import { TotalsTile } from "./tiles/totals-tile";
import { UnsubmittedOrdersTile } from "./tiles/unsubmitted-orders-tile";
import { MonthControl, TeamControl } from "./tiles/view-controls";
import { VisitStatusTile } from "./tiles/visit-status-tile";
import type { DashboardView } from "./use-dashboard-view";

const SUPERVISOR_TILES = [
  MonthControl,
  NoActivityTile,
  TotalsTile,
  UnsubmittedOrdersTile,
  RevenueTile,
  VisitStatusTile,
  TeamTargetTile,
  LeaderboardTile,
];

/** The tiles of each role's Home, from the top. A tile with nothing to show renders nothing. */
export const PRESETS: Record<Role, FunctionComponent<DashboardView>[]> = {
  rep: [
    StartVisitTile,
    NoActivityTile,
    UnsubmittedOrdersTile,
    OwnTargetTile,
    PlannedVisitsTile,
    TodayTasksTile,
    RejectedOrdersTile,
    GoingQuietTile,
  ],
  manager: SUPERVISOR_TILES,
  admin: [SetupTile, TeamControl, ...SUPERVISOR_TILES, TeamsTile],
};
