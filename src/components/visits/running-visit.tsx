import { StackActions, useNavigation } from "@react-navigation/native";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/forms/choice-field";
import { TextField } from "@/components/forms/text-field";
import { FormTemplate } from "@/components/templates/form-template";
import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useCheckOutForm } from "@/hooks/visits/use-check-out-form";
import { useVisitActions } from "@/hooks/visits/use-visit-actions";
import { useVisitCustomer } from "@/hooks/visits/use-visit-customer";
import { useVisitOrders } from "@/hooks/visits/use-visit-orders";
import { askConfirmation } from "@/lib/confirmation";
import { isRecordRoute } from "@/lib/record-route";
import { showToast } from "@/lib/toast";
import { VISIT_OUTCOMES, type CheckOutFormOutput, type Visit } from "@domain";
import { PositionOffer } from "./position-offer";
import { RunningVisitHeader } from "./running-visit-header";
import { VisitOrdersCard } from "./visit-orders-card";

/** The screen of the user's own visit in progress. */
export function RunningVisit({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const { editor } = useWorkspace();
  const { checkOut, undoCheckIn } = useVisitActions();
  const customer = useVisitCustomer(visit);
  const orders = useVisitOrders(visit);
  const { form, closeForm } = useCheckOutForm(visit, orders.length > 0);

  function returnToCustomer(): void {
    const params = { id: visit.customer_id, endedVisitId: visit.id };
    // Going back further than one screen could close a half-written form.
    const isPreviousRoute = isRecordRoute(navigation.getState()?.routes.at(-2), "Customer", params.id);
    navigation.dispatch(
      isPreviousRoute ? StackActions.popTo("Customer", params) : StackActions.replace("Customer", params),
    );
  }

  async function endVisit(fields: CheckOutFormOutput): Promise<void> {
    await closeForm(() => checkOut(visit, fields));
    if (customer) returnToCustomer();
    else navigation.goBack();
    playHaptic("success");
    showToast(t("visits.ended"));
  }

  async function undoVisit(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("visits.undoTitle"),
      message: t("visits.undoMessage"),
      confirmLabel: t("visits.undo"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await closeForm(() => undoCheckIn(visit));
    navigation.goBack();
    showToast(t("visits.undone"));
    const drafts = orders.filter(({ status }) => status === "draft");
    await Promise.all(drafts.map((draft) => editor.updateRecord("orders", draft, { visit_id: null })));
  }

  return (
    <FormTemplate
      title={t("visits.one")}
      headerActions={<Button variant="link" size="small" label={t("visits.wrongShop")} onPress={undoVisit} />}
      form={form}
      isAutosaved
      actions={[{ label: t("visits.end"), icon: IconCheck, onSubmit: endVisit }]}
    >
      <RunningVisitHeader visit={visit} />
      {customer && <PositionOffer customer={customer} visit={visit} />}
      <VisitOrdersCard orders={orders} customer={customer} />
      <Card>
        <CardBody>
          <ChoiceField
            control={form.control}
            name="outcome"
            label={t("visits.outcome")}
            presentation="inline"
            options={VISIT_OUTCOMES.map((value) => ({ value, label: t(`visits.outcomes.${value}`) }))}
          />
          <TextField control={form.control} name="notes" label={t("common.notes")} multiline />
        </CardBody>
      </Card>
    </FormTemplate>
  );
}
