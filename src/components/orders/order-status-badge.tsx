import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/colors";
import type { Order, OrderStatus } from "@domain";

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: "neutral",
  submitted: "warning",
  approved: "success",
  rejected: "danger",
  delivered: "success",
};

export function OrderStatusBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  if (order.ready_to_submit) return <Badge tone="info" label={t("orders.readyToSubmit")} />;
  return <Badge tone={STATUS_TONES[order.status]} label={t(`orders.statuses.${order.status}`)} />;
}
