import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { joinDetails } from "@/lib/format";
import { priceOrder, type Cents, type OrderLineFields } from "@domain";
import { OrderTotalsSummary } from "./order-totals";

export function LineHeading({
  name,
  details,
  amount,
}: {
  name: string;
  details: string;
  amount: Cents | undefined;
}): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="item">{name}</Text>
        <Text variant="caption" color="neutral">
          {details}
        </Text>
      </View>
      {amount !== undefined && <Text variant="heading">{formatMoney(amount)}</Text>}
    </View>
  );
}

/** Read-only lines, followed by their totals. */
export function OrderLines({ lines }: { lines: OrderLineFields[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const pricedOrder = priceOrder(lines);
  return (
    <View className="gap-3">
      {pricedOrder.lines.map((line, index) => (
        <LineHeading
          key={index}
          name={line.name}
          amount={line.line_total}
          details={joinDetails(
            line.sku,
            `${formatNumber(line.qty)} × ${formatMoney(line.unit_price)}`,
            line.discount_pct > 0 && formatNumber(line.discount_pct) + t("orders.percentOff"),
          )}
        />
      ))}
      <View className="border-t border-border pt-3">
        <OrderTotalsSummary totals={pricedOrder} />
      </View>
    </View>
  );
}
