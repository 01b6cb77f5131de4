import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import { joinDetails } from "@/lib/format";
import type { Order } from "@domain";
import { OrderStatusBadge } from "./order-status-badge";

/** `omitsCustomer` is for a list that belongs to one customer. */
export function OrderRow({
  order,
  omitsCustomer = false,
}: {
  order: Order;
  omitsCustomer?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const actor = useActor();
  const getPersonName = usePersonName();
  const reference = order.number ?? t("orders.lineCount", { count: order.lines.length });
  return (
    <ListRow
      title={omitsCustomer ? reference : order.customer_name}
      subtitle={joinDetails(
        !omitsCustomer && reference,
        formatDate(order.updated_at),
        order.rep_id !== actor.id && getPersonName(order.rep_id),
      )}
      trailing={
        <>
          <Text variant="label" className="font-bold">
            {formatMoney(order.total)}
          </Text>
          <OrderStatusBadge order={order} />
        </>
      }
      onPress={() => navigation.navigate("Order", { id: order.id })}
    >
      {order.reject_reason !== null && (
        <Text variant="caption" color="danger" numberOfLines={2}>
          {order.reject_reason}
        </Text>
      )}
      <UnsentMark recordId={order.id} />
    </ListRow>
  );
}
