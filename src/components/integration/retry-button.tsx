import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isSyncBlocked, type Order } from "@domain";
import { Button } from "@/components/ui/button";
import { useSyncActions } from "@/hooks/integration/use-sync-actions";

/** "Retry" for a failed order, "Send" for a held one, and nothing for any other. */
export function RetryButton({ order, className }: { order: Order; className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { retryOrder } = useSyncActions();
  if (!isSyncBlocked(order)) return null;

  const label = t(order.sync_state === "failed" ? "common.retry" : "integration.send");
  return (
    <Button
      // The list recycles rows: without the key, the next order would inherit this one's pending state.
      key={order.id}
      variant="outline"
      size="small"
      label={label}
      accessibleName={`${label} ${order.number}`}
      className={className}
      onPress={() => retryOrder(order)}
    />
  );
}
