import { AgendaScreen } from "@/screens/plans/agenda-screen";
import { VisitPlanFormScreen } from "@/screens/plans/visit-plan-form-screen";
import { VisitScreen } from "@/screens/visits/visit-screen";
import type { RouteTable } from "../types";

export type VisitParams = {
  Visit: { id: string };
  /** Without `repId`, a supervisor sees everyone's visits. */
  Agenda: { repId?: string; day?: string } | undefined;
  VisitPlanForm: { customerId?: string; repId?: string; day?: string } | undefined;
};

export const visitRoutes: RouteTable<VisitParams> = {
  Visit: { component: VisitScreen, path: "visits/:id" },
  Agenda: { component: AgendaScreen, path: "agenda" },
  VisitPlanForm: { component: VisitPlanFormScreen, path: "visit-plan-form" },
};
