import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import { joinDetails } from "@/lib/format";
import { canDecideOrder, getHighestDiscount, type Order } from "@domain";

export function ApprovalRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const actor = useActor();
  const getPersonName = usePersonName();
  const discount = getHighestDiscount(order);
  return (
    <ListRow
      title={order.customer_name}
      subtitle={joinDetails(getPersonName(order.rep_id), formatDateTime(order.updated_at))}
      trailing={
        <>
          <Text variant="label" className="font-bold">
            {formatMoney(order.total)}
          </Text>
          <Text variant="caption" color={discount > 0 ? "warning" : "neutral"}>
            {discount > 0
              ? t("dashboard.approvals.highestDiscount", { percent: formatNumber(discount) })
              : t("dashboard.approvals.noDiscount")}
          </Text>
        </>
      }
      onPress={() => navigation.navigate("Order", { id: order.id })}
    >
      {order.mistake_note !== null && (
        <Text variant="caption" color="danger" numberOfLines={3}>
          {t("dashboard.approvals.mistake", { note: order.mistake_note })}
        </Text>
      )}
      {!canDecideOrder(actor, order) && (
        <Text variant="caption" color="info">
          {t("dashboard.approvals.ownOrder")}
        </Text>
      )}
    </ListRow>
  );
}
