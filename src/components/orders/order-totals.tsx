import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import type { OrderTotals } from "@domain";

function AmountRow({
  label,
  amount,
  isMain = false,
}: {
  label: string;
  amount: string;
  isMain?: boolean;
}): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row justify-between gap-3">
      <Text variant={isMain ? "title" : "small"} color={isMain ? "foreground" : "neutral"}>
        {label}
      </Text>
      <Text variant={isMain ? "title" : "small"}>{amount}</Text>
    </View>
  );
}

export function OrderTotalsSummary({ totals }: { totals: OrderTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <View className="gap-0.5">
      {totals.discount_total > 0 && (
        <>
          <AmountRow label={t("orders.subtotal")} amount={formatMoney(totals.subtotal)} />
          <AmountRow label={t("orders.discount")} amount={`−${formatMoney(totals.discount_total)}`} />
        </>
      )}
      <AmountRow label={t("orders.total")} amount={formatMoney(totals.total)} isMain />
    </View>
  );
}
