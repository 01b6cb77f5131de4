import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { submitDraft } from "@/hooks/orders/submit-draft";
import { askConfirmation } from "@/lib/confirmation";
import { ConnectionError } from "@/lib/errors";
import { showToast } from "@/lib/toast";
import type { Order, OrderFields, Repricing } from "@domain";
import { OrderLines } from "./order-lines";
import { PriceChangesNotice } from "./price-changes-notice";

interface OrderSubmission {
  confirmOrder: (order: Pick<OrderFields, "customer_id" | "lines">) => Promise<boolean>;
  /** Submits a saved draft that is marked `ready_to_submit`, and tells the user the outcome. */
  submitOrder: (draft: Order) => Promise<void>;
}

export function useOrderSubmission(): OrderSubmission {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const workspace = useWorkspace();

  function confirmRepricing({ lines, price_changes }: Repricing): Promise<boolean> {
    return askConfirmation({
      title: t("orders.notSubmitted"),
      content: (
        <>
          <PriceChangesNotice changes={price_changes} />
          {lines.length > 0 && <OrderLines lines={lines} />}
        </>
      ),
      cancelLabel: t("orders.keepDraft"),
      confirmLabel: t(lines.length > 0 ? "orders.submitRepriced" : "common.close"),
    });
  }

  async function submitOrder(draft: Order): Promise<void> {
    try {
      const result = await submitDraft(workspace, draft);
      if (result.outcome === "submitted") {
        playHaptic("success");
        showToast(t("orders.submittedAs", { number: result.order.number }));
      } else if ((await confirmRepricing(result)) && result.lines.length > 0) {
        await submitOrder(await workspace.editor.updateRecord("orders", draft, { lines: result.lines }));
      }
    } catch (error) {
      if (!(error instanceof ConnectionError)) throw error;
      showToast(t("orders.submitNeedsConnection"), "warning");
    }
  }

  return {
    confirmOrder: ({ customer_id, lines }) =>
      askConfirmation({
        title: t("orders.submitTitle"),
        message: workspace.editor.findRecord("customers", customer_id)?.name,
        content: <OrderLines lines={lines} />,
        confirmLabel: t("orders.submit"),
      }),
    submitOrder,
  };
}
