import { VisitScreen } from "@/screens/visits/visit-screen";
import type { RouteTable } from "../types";

export type VisitParams = {
  Visit: { id: string };
  Agenda: { repId?: string; day?: string } | undefined;
  VisitPlanForm: { customerId?: string; repId?: string; day?: string } | undefined;
};

export const visitRoutes = {
  Visit: { component: VisitScreen, path: "visits/:id" },
} as RouteTable<VisitParams>;
