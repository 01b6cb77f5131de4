import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useWorkspace } from "@/contexts/workspace-context";
import { useFetchedData } from "@/hooks/data/use-fetched-data";
import type { BlockedOrderCounts } from "@/hooks/integration/use-blocked-order-counts";
import { useSyncActions } from "@/hooks/integration/use-sync-actions";

/** Says that no address is configured, or else offers "Retry all" and the release of held orders. */
export function IntegrationNotices({ failedCount, heldCount }: BlockedOrderCounts): ReactElement | null {
  const { t } = useTranslation();
  const { backend } = useWorkspace();
  const { retryFailedOrders, releaseHeldOrders } = useSyncActions();
  // Not the workspace's `callFunction`, which refetches all fetched data and so would call this again.
  const { data: status } = useFetchedData(["integrationStatus"], () =>
    backend.callFunction("getIntegrationStatus", {}),
  );
  if (status === undefined) return null;

  if (!status.is_configured) {
    return (
      <Notice
        tone="warning"
        title={t("integration.notConfigured.title")}
        message={t("integration.notConfigured.message")}
      />
    );
  }
  return (
    <>
      {failedCount > 0 && (
        <Notice tone="danger" title={t("integration.failedCount", { count: failedCount })}>
          <Button
            size="small"
            label={t("integration.retryAll")}
            className="mt-1 self-start"
            onPress={retryFailedOrders}
          />
        </Notice>
      )}
      {heldCount > 0 && (
        <Notice tone="warning" title={t("integration.held.title", { count: heldCount })}>
          <Button
            size="small"
            label={t("integration.held.release")}
            className="mt-1 self-start"
            onPress={() => releaseHeldOrders(heldCount)}
          />
        </Notice>
      )}
    </>
  );
}
