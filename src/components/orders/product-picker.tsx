import { xorBy } from "es-toolkit";
import { useCallback, useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { SearchInput } from "@/components/ui/search-input";
import type { Product } from "@domain";
import { ProductOptions } from "./product-options";

interface ProductPickerProps {
  customerId: string;
  orderedProductIds: string[];
  onAdd: (products: Product[]) => void;
}

/** The content of a tall sheet. The selection is kept across searches. */
export function ProductPicker({ customerId, orderedProductIds, onAdd }: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [selectedProducts, setSelectedProducts] = useState<Product[]>([]);
  // A new screenful of rows takes longer than a frame, and must not hold up typing.
  const deferredSearchText = useDeferredValue(searchText);

  const toggleProduct = useCallback(
    (product: Product) => setSelectedProducts((current) => xorBy(current, [product], ({ id }) => id)),
    [],
  );

  return (
    <>
      <View className="border-b border-border p-3">
        <SearchInput placeholder={t("orders.searchProducts")} value={searchText} onChange={setSearchText} />
      </View>
      <View className="flex-1">
        <ProductOptions
          searchText={deferredSearchText}
          customerId={customerId}
          orderedProductIds={orderedProductIds}
          selectedProducts={selectedProducts}
          onToggle={toggleProduct}
        />
      </View>
      <View className="border-t border-border p-3">
        <Button
          label={t("orders.addSelected", { count: selectedProducts.length })}
          isDisabled={selectedProducts.length === 0}
          onPress={() => onAdd(selectedProducts)}
        />
      </View>
    </>
  );
}
