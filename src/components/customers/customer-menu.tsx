import { useNavigation } from "@react-navigation/native";
import IconCalendarPlus from "@tabler/icons-react-native/IconCalendarPlus";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconHash from "@tabler/icons-react-native/IconHash";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "@/components/ui/action-menu";
import { IconButton } from "@/components/ui/icon-button";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { useDisclosure } from "@/hooks/use-disclosure";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import { isSupervisor, type Customer } from "@domain";
import { CodeDialog } from "./code-dialog";

export function CustomerMenu({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const actor = useActor();
  const { cache, callFunction, sender } = useWorkspace();
  const codeDialog = useDisclosure();
  const { id } = customer;

  async function deleteCustomer(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("customers.deleteTitle", { name: customer.name }),
      message: t("customers.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await sender.flushRecord(id);
    await callFunction("deleteCustomer", { customer_id: id });
    closeScreen();
    cache.storeRecord("customers", id, null);
    showToast(t("customers.deleted"));
  }

  return (
    <>
      <IconButton
        icon={IconPencil}
        label={t("common.edit")}
        onPress={() => navigation.navigate("CustomerForm", { id })}
      />
      <ActionMenu
        items={[
          {
            label: t("customers.planVisit"),
            icon: IconCalendarPlus,
            onPress: () => navigation.navigate("VisitPlanForm", { customerId: id }),
          },
          {
            label: t("customers.newTask"),
            icon: IconChecklist,
            onPress: () => navigation.navigate("TaskForm", { customerId: id }),
          },
          isSupervisor(actor) && { label: t("customers.setCode"), icon: IconHash, onPress: codeDialog.open },
          { label: t("customers.delete"), icon: IconTrash, isDestructive: true, onPress: deleteCustomer },
        ]}
      />
      {codeDialog.isOpen && <CodeDialog customer={customer} onClose={codeDialog.close} />}
    </>
  );
}
