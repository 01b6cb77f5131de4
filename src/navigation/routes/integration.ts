import type { RouteTable } from "../types";

export type IntegrationParams = { IntegrationLog: undefined };

export const integrationRoutes = {} as RouteTable<IntegrationParams>;
