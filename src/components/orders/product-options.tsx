import IconPackage from "@tabler/icons-react-native/IconPackage";
import { partition } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { RecordList } from "@/components/templates/record-list";
import { Badge } from "@/components/ui/badge";
import { ListRow, RowSelectionContext } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useCustomer } from "@/hooks/customers/use-customer";
import { useProductIndex } from "@/hooks/use-product-index";
import { joinDetails } from "@/lib/format";
import { mapQueryState } from "@/lib/query-state";
import type { Product } from "@domain";

interface ProductOptionProps {
  product: Product;
  isOrdered: boolean;
  isSelected: boolean;
  onToggle: (product: Product) => void;
}

/** Memoized, because most keystrokes leave the visible rows as they are. */
const ProductOption = memo(function ProductOption({
  product,
  isOrdered,
  isSelected,
  onToggle,
}: ProductOptionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <RowSelectionContext
      value={isOrdered ? null : { role: "checkbox", isSelected, onToggle: () => onToggle(product) }}
    >
      <ListRow
        title={product.name}
        subtitle={joinDetails(product.sku, product.unit)}
        trailing={
          isOrdered ? (
            <Badge tone="neutral" label={t("orders.inOrder")} />
          ) : (
            <Text variant="label">{formatMoney(product.unit_price)}</Text>
          )
        }
      />
    </RowSelectionContext>
  );
});

interface ProductOptionsProps {
  searchText: string;
  /** What this customer last bought comes first. */
  customerId: string;
  orderedProductIds: string[];
  selectedProducts: Product[];
  onToggle: (product: Product) => void;
}

export const ProductOptions = memo(function ProductOptions({
  searchText,
  customerId,
  orderedProductIds,
  selectedProducts,
  onToggle,
}: ProductOptionsProps) {
  const { t } = useTranslation();
  const lastBoughtIds = new Set(
    useCustomer(customerId).data?.last_order?.lines.map((line) => line.product_id),
  );

  const products = mapQueryState(useProductIndex(), ({ searchProducts }) => {
    const activeProducts = searchProducts(searchText).filter((product) => product.active);
    return partition(activeProducts, ({ id }) => lastBoughtIds.has(id)).flat();
  });

  return (
    <RecordList
      query={products}
      isFiltered={searchText !== ""}
      getSectionTitle={
        lastBoughtIds.size > 0
          ? ({ id }) => t(lastBoughtIds.has(id) ? "orders.lastBought" : "orders.otherProducts")
          : undefined
      }
      empty={{
        icon: IconPackage,
        title: t("orders.noProducts"),
        description: t("orders.noProductsHint"),
      }}
      renderRow={(product) => (
        <ProductOption
          product={product}
          isOrdered={orderedProductIds.includes(product.id)}
          isSelected={selectedProducts.some(({ id }) => id === product.id)}
          onToggle={onToggle}
        />
      )}
    />
  );
});
