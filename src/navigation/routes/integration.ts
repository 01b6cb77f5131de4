import { IntegrationLogScreen } from "@/screens/integration/integration-log-screen";
import type { RouteTable } from "../types";

export type IntegrationParams = { IntegrationLog: undefined };

export const integrationRoutes: RouteTable<IntegrationParams> = {
  IntegrationLog: { component: IntegrationLogScreen, path: "admin/integration", roles: ["admin"] },
};
