import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonDialog } from "@/components/forms/reason-dialog";
import { ButtonRow } from "@/components/ui/button-row";
import { useWorkspace } from "@/contexts/workspace-context";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { Order } from "@domain";

export function DecisionActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();
  const rejectDialog = useDisclosure();
  const approveOrder = () =>
    callFunction("approveOrder", { order_id: order.id, seen_mistake_note: order.mistake_note });
  return (
    <>
      <ButtonRow
        buttons={[
          { label: t("orders.reject"), icon: IconX, variant: "outline", onPress: rejectDialog.open },
          { label: t("orders.approve"), icon: IconCheck, onPress: approveOrder },
        ]}
      />
      {rejectDialog.isOpen && (
        <ReasonDialog
          title={t("orders.rejectTitle")}
          message={t("orders.rejectMessage")}
          fieldLabel={t("orders.reason")}
          confirmLabel={t("orders.reject")}
          initialReason={order.mistake_note ?? ""}
          isDestructive
          onConfirm={(reason) => callFunction("rejectOrder", { order_id: order.id, reason })}
          onClose={rejectDialog.close}
        />
      )}
    </>
  );
}
