import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useSyncActions } from "@/hooks/integration/use-sync-actions";
import type { Order } from "@domain";

/** "Retry" for a failed order, and "Send" for a held one. */
export function RetryButton({ order, className }: { order: Order; className?: string }): ReactElement {
  const { t } = useTranslation();
  const { retryOrder } = useSyncActions();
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
