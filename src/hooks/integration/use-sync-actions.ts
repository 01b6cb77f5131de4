import { useTranslation } from "react-i18next";
import { BULK_REQUEST_TIMEOUT_MS } from "@/api/request";
import { useWorkspace } from "@/contexts/workspace-context";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import { getSyncOutcome, type Order } from "@domain";

interface SyncActions {
  retryOrder: (order: Order) => Promise<void>;
  retryFailedOrders: () => Promise<void>;
  releaseHeldOrders: (heldCount: number) => Promise<void>;
}

export function useSyncActions(): SyncActions {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();

  async function queueOrders(name: "retryFailedOrders" | "releaseHeldOrders"): Promise<void> {
    const { queued_count } = await callFunction(name, {}, BULK_REQUEST_TIMEOUT_MS);
    showToast(t("integration.toasts.queued", { count: queued_count }));
  }

  return {
    async retryOrder({ id, number }) {
      // The order is no longer blocked while it is pushed, so its button and spinner disappear.
      showToast(t("integration.toasts.sending", { number }));
      const event = await callFunction("retryOrderSync", { order_id: id });
      if (event === null) {
        showToast(t("integration.toasts.alreadyQueued", { number }));
      } else if (event.status === "ok") {
        showToast(t("integration.toasts.synced", { number }));
      } else {
        const outcome = t(`integration.outcomes.${getSyncOutcome(event)}`);
        showToast(t("integration.toasts.failed", { number, outcome }), "danger");
      }
    },
    retryFailedOrders: () => queueOrders("retryFailedOrders"),
    async releaseHeldOrders(heldCount) {
      const isConfirmed = await askConfirmation({
        title: t("integration.held.confirmTitle", { count: heldCount }),
        message: t("integration.held.confirmMessage"),
        confirmLabel: t("integration.send"),
      });
      if (isConfirmed) await queueOrders("releaseHeldOrders");
    },
  };
}
