import { sortBy, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/contexts/formatter-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { processOrders, type ItemOutcome, type ItemResult } from "@/lib/bulk-results";
import { askConfirmation } from "@/lib/confirmation";
import { joinDetails } from "@/lib/format";
import type { Order } from "@domain";

const APPROVAL_CONCURRENCY = 6;

/** Returns a function that asks once and approves each order. It gives failures first, or null if cancelled. */
export function useApproveOrders(): (orders: Order[]) => Promise<ItemResult[] | null> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { callFunction } = useWorkspace();

  async function approveOrder(order: Order): Promise<ItemOutcome> {
    await callFunction("approveOrder", { order_id: order.id, seen_mistake_note: null });
    return { isSuccess: true, message: t("orders.statuses.approved") };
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

    const results = await processOrders(orders, approveOrder, APPROVAL_CONCURRENCY);
    const numberedResults = results.map((result, index) => ({
      ...result,
      message: joinDetails(orders[index]?.number, result.message),
    }));
    return sortBy(numberedResults, ["isSuccess"]);
  };
}
