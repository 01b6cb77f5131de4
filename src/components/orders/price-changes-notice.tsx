import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import type { PriceChange } from "@domain";

export function PriceChangesNotice({ changes }: { changes: PriceChange[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (changes.length === 0) return null;
  return (
    <Notice tone="warning" title={t("orders.productsChanged")}>
      {changes.map(({ name, old_price, new_price }, index) => (
        <Text key={index} variant="small">
          {new_price === null
            ? t("orders.productGone", { name })
            : t("orders.priceChanged", {
                name,
                oldPrice: formatMoney(old_price),
                newPrice: formatMoney(new_price),
              })}
        </Text>
      ))}
    </Notice>
  );
}
