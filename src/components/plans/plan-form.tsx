import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/forms/choice-field";
import { DateField } from "@/components/forms/date-field";
import { FormTemplate } from "@/components/templates/form-template";
import { Card, CardBody } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { usePlanActions } from "@/hooks/plans/use-plan-actions";
import { useExistingVisits } from "@/hooks/plans/use-visit-calendar";
import { useAssignablePeople, usePersonOptions } from "@/hooks/use-people";
import {
  canVisitCustomer,
  createPlanFormSchema,
  isSupervisor,
  schedulePlans,
  type Customer,
  type PlanFormValues,
} from "@domain";
import { PlanCustomersCard } from "./plan-customers-card";

export function PlanForm({ defaultValues }: { defaultValues: PlanFormValues }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatter();
  const navigation = useNavigation();
  const actor = useActor();
  const reps = useAssignablePeople();
  const repOptions = usePersonOptions();
  const { createPlans } = usePlanActions();
  const form = useForm({ resolver: zodResolver(createPlanFormSchema(useToday(), reps)), defaultValues });
  const { control, formState } = form;

  const [repId, day, customers] = useWatch({ control, name: ["rep_id", "day", "customers"] });
  const rep = reps.find(({ id }) => id === repId);
  const existing = useExistingVisits(rep?.id ?? actor.id, day);
  const plans = schedulePlans(
    customers.map(({ id }) => ({ customer_id: id, rep_id: repId, day })),
    existing.visits,
  );

  function getWarning(customer: Customer): string | null {
    if (rep && !canVisitCustomer(rep, customer)) return t("plans.otherOwner", { name: rep.full_name });
    const isDuplicate = !plans.some(({ request }) => request.customer_id === customer.id);
    // While the form is being saved, its own plans count as duplicates.
    return isDuplicate && !formState.isSubmitting ? t("plans.alreadyPlanned") : null;
  }

  function setCustomers(newCustomers: Customer[]): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    if (!rep && newCustomers[0]) form.setValue("rep_id", newCustomers[0].owner_id, options);
    form.setValue("customers", newCustomers, options);
  }

  async function savePlans(): Promise<void> {
    await createPlans(plans);
    navigation.goBack();
  }

  const hasOnlyDuplicates = customers.length > 0 && plans.length === 0;
  return (
    <FormTemplate
      title={t("plans.new")}
      form={form}
      actions={[
        {
          label: plans.length > 0 ? t("plans.save", { count: plans.length }) : t("plans.new"),
          isDisabled: hasOnlyDuplicates || existing.status === "loading",
          onSubmit: savePlans,
        },
      ]}
    >
      <Card>
        <CardBody>
          {isSupervisor(actor) && (
            <ChoiceField
              control={control}
              name="rep_id"
              label={t("roles.rep")}
              presentation="sheet"
              options={repOptions}
            />
          )}
          <DateField
            control={control}
            name="day"
            mode="date"
            label={t("plans.date")}
            hint={formatLongDay(day)}
          />
          {existing.status === "offline" && <Notice tone="info" title={t("plans.unchecked")} />}
        </CardBody>
      </Card>
      <PlanCustomersCard
        customers={customers}
        ownerId={rep && !isSupervisor(rep) ? rep.id : undefined}
        error={formState.errors.customers}
        getWarning={getWarning}
        onChange={setCustomers}
      />
    </FormTemplate>
  );
}
