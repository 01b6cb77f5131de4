import type { RouteTable } from "../types";

export type OversightParams = { Approvals: undefined; Targets: undefined };

export const oversightRoutes = {} as RouteTable<OversightParams>;
