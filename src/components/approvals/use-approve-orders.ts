import { mapAsync, sortBy, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import type { Order } from "@domain";
import type { ItemResult } from "@/components/ui/results-dialog";
import { useFormatter } from "@/contexts/formatter-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { askConfirmation } from "@/lib/confirmation";
import { getErrorMessage } from "@/lib/error-message";
import { joinDetails } from "@/lib/format";

const APPROVAL_CONCURRENCY = 6;

/** Returns a function that asks once and approves each order. It gives failures first, or null if cancelled. */
export function useApproveOrders(): (orders: Order[]) => Promise<ItemResult[] | null> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { callFunction } = useWorkspace();

  async function approveOrder(order: Order): Promise<ItemResult> {
    const item = { id: order.id, label: order.customer_name };
    try {
      await callFunction("approveOrder", { order_id: order.id, seen_mistake_note: null });
      return { ...item, isSuccess: true, message: joinDetails(order.number, t("orders.statuses.approved")) };
    } catch (error) {
      return { ...item, isSuccess: false, message: joinDetails(order.number, getErrorMessage(error)) };
    }
  }

  return async (orders) => {
    const isConfirmed = await askConfirmation({
      title: t("dashboard.approvals.confirmTitle", { count: orders.length }),
      message: t("dashboard.approvals.confirmMessage", {
        amount: formatMoney(sumBy(orders, ({ total }) => total)),
      }),
      confirmLabel: t("orders.approve"),
    });
    if (!isConfirmed) return null;

    const results = await mapAsync(orders, approveOrder, { concurrency: APPROVAL_CONCURRENCY });
    return sortBy(results, ["isSuccess"]);
  };
}
