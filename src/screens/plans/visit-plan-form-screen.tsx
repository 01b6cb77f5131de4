import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlanForm } from "@/components/plans/plan-form";
import { RecordGuard } from "@/components/templates/record-guard";
import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { useCustomer } from "@/hooks/customers/use-customer";
import { mapQueryState } from "@/lib/query-state";
import type { RouteProps } from "@/navigation/types";
import { createPlanDaySchema, isSupervisor } from "@domain";

export function VisitPlanFormScreen({ route: { params = {} } }: RouteProps<"VisitPlanForm">): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const today = useToday();
  const query = mapQueryState(useCustomer(params.customerId), (customer) => ({
    rep_id: isSupervisor(actor) ? (params.repId ?? customer?.owner_id ?? "") : actor.id,
    day: createPlanDaySchema(today).catch(today).parse(params.day),
    customers: customer ? [customer] : [],
  }));
  return (
    <RecordGuard title={t("plans.new")} query={query}>
      {(defaultValues) => <PlanForm defaultValues={defaultValues} />}
    </RecordGuard>
  );
}
