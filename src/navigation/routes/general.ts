import { OutboxScreen } from "@/screens/offline/outbox-screen";
import { ProfileScreen } from "@/screens/profile/profile-screen";
import type { RouteTable } from "../types";

export type GeneralParams = { Outbox: undefined; Profile: undefined };

export const generalRoutes: RouteTable<GeneralParams> = {
  Outbox: { component: OutboxScreen, path: "outbox" },
  Profile: { component: ProfileScreen, path: "profile" },
};
