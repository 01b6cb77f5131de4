import type { RouteTable } from "../types";

export type AccountParams = { Admin: undefined; Handover: { repId?: string } | undefined };

export const accountRoutes = {} as RouteTable<AccountParams>;
