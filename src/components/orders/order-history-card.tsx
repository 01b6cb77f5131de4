import IconHistory from "@tabler/icons-react-native/IconHistory";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import type { Order } from "@domain";

export function OrderHistoryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const getPersonName = usePersonName();
  const deciderName = order.decided_by === null ? "" : getPersonName(order.decided_by);
  const steps = [
    {
      at: order.created_at,
      title: t("orders.history.created", { name: getPersonName(order.created_by ?? order.rep_id) }),
    },
    { at: order.submitted_at, title: t("orders.history.submitted") },
    {
      at: order.decided_at,
      title: t(order.status === "rejected" ? "orders.history.rejected" : "orders.history.approved", {
        name: deciderName,
      }),
    },
    { at: order.delivered_at, title: t("orders.history.delivered") },
  ];
  return (
    <SectionCard icon={IconHistory} title={t("orders.history.title")}>
      {steps.map(
        ({ at, title }) => at !== null && <ListRow key={title} title={title} subtitle={formatDateTime(at)} />,
      )}
    </SectionCard>
  );
}
