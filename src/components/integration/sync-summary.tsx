import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { getSyncPhase, type Order } from "@domain";

interface SyncSummaryProps {
  order: Order;
  variant: "caption" | "small";
}

/** One sentence on how far the order's push has got. */
export function SyncSummary({ order, variant }: SyncSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const phase = getSyncPhase(order);
  if (phase === null) return null;
  return (
    <Text variant={variant} color={phase === "failed" ? "danger" : "foreground"}>
      {t(`integration.summaries.${phase}`, {
        count: order.sync_attempt_count,
        time: order.next_attempt_at === null ? "" : formatTime(order.next_attempt_at),
      })}
    </Text>
  );
}
