import type { RouteTable } from "../types";

export type VisitParams = {
  Visit: { id: string };
  Agenda: { repId?: string; day?: string } | undefined;
  VisitPlanForm: { customerId?: string } | undefined;
};

export const visitRoutes = {} as RouteTable<VisitParams>;
