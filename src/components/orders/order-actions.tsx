import { useNavigation } from "@react-navigation/native";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconTruckDelivery from "@tabler/icons-react-native/IconTruckDelivery";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonDialog } from "@/components/forms/reason-dialog";
import { ActionBar } from "@/components/templates/scroll-content";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useDisclosure } from "@/hooks/use-disclosure";
import { askConfirmation } from "@/lib/confirmation";
import { canDecideOrder, type Actor, type Order } from "@domain";
import { DecisionActions } from "./decision-actions";
import { useOrderSubmission } from "./use-order-submission";

function DraftActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor } = useWorkspace();
  const { confirmOrder, submitOrder } = useOrderSubmission();

  async function confirmAndSubmit(): Promise<void> {
    if (await confirmOrder(order))
      await submitOrder(await editor.saveRecord("orders", order, { ready_to_submit: true }));
  }

  return (
    <ButtonRow
      buttons={[
        {
          label: t("common.edit"),
          icon: IconPencil,
          variant: "outline",
          onPress: () => navigation.navigate("OrderForm", { id: order.id }),
        },
        { label: t("orders.submit"), icon: IconCheck, onPress: confirmAndSubmit },
      ]}
    />
  );
}

function ReportMistakeButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();
  const dialog = useDisclosure();
  return (
    <>
      <Button variant="outline" icon={IconFlag} label={t("orders.reportMistake")} onPress={dialog.open} />
      {dialog.isOpen && (
        <ReasonDialog
          title={t("orders.reportMistake")}
          message={t("orders.mistakeMessage")}
          fieldLabel={t("orders.mistakeField")}
          confirmLabel={t("orders.sendReport")}
          initialReason={order.mistake_note ?? ""}
          onConfirm={(note) => callFunction("reportOrderMistake", { order_id: order.id, note })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

function DeliverButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();

  async function deliverOrder(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("orders.deliverTitle"),
      confirmLabel: t("orders.markDelivered"),
    });
    if (isConfirmed) await callFunction("deliverOrder", { order_id: order.id });
  }
  return <Button icon={IconTruckDelivery} label={t("orders.markDelivered")} onPress={deliverOrder} />;
}

function CopyButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={IconCopy}
      label={t("orders.copy")}
      onPress={() => navigation.navigate("OrderForm", { copyOrderId: order.id })}
    />
  );
}

function renderActions(order: Order, actor: Actor): ReactElement | null {
  switch (order.status) {
    case "draft":
      return <DraftActions order={order} />;
    case "submitted":
      return canDecideOrder(actor, order) ? (
        <DecisionActions order={order} />
      ) : (
        <ReportMistakeButton order={order} />
      );
    case "approved":
      return actor.role === "admin" ? <DeliverButton order={order} /> : null;
    case "rejected":
      return <CopyButton order={order} />;
    case "delivered":
      return null;
  }
}

/** What the user can do next with the order. */
export function OrderActions({ order }: { order: Order }): ReactElement | null {
  const actions = renderActions(order, useActor());
  return actions && <ActionBar>{actions}</ActionBar>;
}
