import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CustomerField } from "@/components/customers/customer-field";
import { FormTemplate } from "@/components/templates/form-template";
import { Card, CardBody } from "@/components/ui/card";
import { useWorkspace } from "@/contexts/workspace-context";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import type { OrderSource } from "@/hooks/orders/use-order-source";
import { useUnsavedForm } from "@/hooks/use-unsaved-form";
import { showToast } from "@/lib/toast";
import {
  formatTypedLine,
  orderFormSchema,
  priceOrder,
  typedLineSchema,
  type Order,
  type OrderFormOutput,
  type OrderFormValues,
} from "@domain";
import { LineList } from "./line-list";
import { OrderTotalsSummary } from "./order-totals";
import { PriceChangesNotice } from "./price-changes-notice";
import { useOrderSubmission } from "./use-order-submission";

function LiveTotals({
  control,
}: {
  control: Control<OrderFormValues, unknown, OrderFormOutput>;
}): ReactElement {
  const validLines = useWatch({ control, name: "lines" }).flatMap(
    (line) => typedLineSchema.safeParse(line).data ?? [],
  );
  return <OrderTotalsSummary totals={priceOrder(validLines)} />;
}

interface OrderFormProps {
  title: string;
  formKey: string;
  source: OrderSource;
}

export function OrderForm({ title, formKey, source }: OrderFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor } = useWorkspace();
  const openVisits = useWorkingSet("openVisits").data;
  const { confirmOrder, submitOrder } = useOrderSubmission();
  const form = useForm({
    resolver: zodResolver(orderFormSchema),
    defaultValues: { customer_id: source.customerId, lines: source.lines.map(formatTypedLine) },
  });
  const clearUnsavedValues = useUnsavedForm(form, formKey);

  function findVisitId(customerId: string): string | null {
    const draftVisitId = source.draft?.customer_id === customerId ? source.draft.visit_id : null;
    return draftVisitId ?? openVisits?.find((visit) => visit.customer_id === customerId)?.id ?? null;
  }

  async function storeDraft(values: OrderFormOutput, { isReady }: { isReady: boolean }): Promise<Order> {
    const fields = { ...values, visit_id: findVisitId(values.customer_id), ready_to_submit: isReady };
    const draft = await editor.saveRecord("orders", source.draft, fields);
    clearUnsavedValues();
    return draft;
  }

  async function saveDraft(values: OrderFormOutput): Promise<void> {
    await storeDraft(values, { isReady: false });
    navigation.goBack();
    showToast(t("orders.draftSaved"));
  }

  async function saveAndSubmit(values: OrderFormOutput): Promise<void> {
    if (!(await confirmOrder(values))) return;
    const draft = await storeDraft(values, { isReady: true });
    try {
      await submitOrder(draft);
    } finally {
      // The draft exists whatever the outcome, so staying on the form could save it a second time.
      if (navigation.isFocused())
        navigation.dispatch(
          source.draft ? StackActions.pop() : StackActions.replace("Order", { id: draft.id }),
        );
    }
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      isVirtualized
      onDiscard={clearUnsavedValues}
      summary={<LiveTotals control={form.control} />}
      actions={[
        { label: t("orders.saveDraft"), variant: "outline", onSubmit: saveDraft },
        { label: t("orders.submit"), icon: IconCheck, onSubmit: saveAndSubmit },
      ]}
    >
      <LineList
        form={form}
        header={
          <>
            <Card>
              <CardBody>
                <CustomerField control={form.control} name="customer_id" label={t("customers.one")} />
              </CardBody>
            </Card>
            <PriceChangesNotice changes={source.price_changes} />
          </>
        }
      />
    </FormTemplate>
  );
}
