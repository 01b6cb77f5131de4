import { useTranslation } from "react-i18next";
import { useWorkspace } from "@/contexts/workspace-context";
import { askConfirmation } from "@/lib/confirmation";
import type { Order } from "@domain";

/** Returns a function that asks first, and resolves to whether the draft was deleted. */
export function useDeleteDraft(): (draft: Order) => Promise<boolean> {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  return async (draft) => {
    const isConfirmed = await askConfirmation({
      title: t("orders.deleteTitle"),
      message: draft.customer_name,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await editor.deleteRecord("orders", draft);
    return isConfirmed;
  };
}
