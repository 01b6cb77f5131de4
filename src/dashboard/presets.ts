import type { FunctionComponent } from "react";
import type { Role } from "@domain";
import { GoingQuietTile } from "./tiles/going-quiet-tile";
import { NoActivityTile } from "./tiles/no-activity-tile";
import { PlannedVisitsTile } from "./tiles/planned-visits-tile";
import { RejectedOrdersTile } from "./tiles/rejected-orders-tile";
import { StartVisitTile } from "./tiles/start-visit-tile";
import { OwnTargetTile } from "./tiles/target-tile";
import { TodayTasksTile } from "./tiles/today-tasks-tile";
import { UnsubmittedOrdersTile } from "./tiles/unsubmitted-orders-tile";
import type { DashboardView } from "./use-dashboard-view";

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
  manager: [NoActivityTile, UnsubmittedOrdersTile],
  admin: [NoActivityTile, UnsubmittedOrdersTile],
};
