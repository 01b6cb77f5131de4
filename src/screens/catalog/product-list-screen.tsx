import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconPackage from "@tabler/icons-react-native/IconPackage";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListTemplate } from "@/components/templates/list-template";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useProductIndex } from "@/hooks/use-product-index";
import { joinDetails } from "@/lib/format";
import { mapQueryState } from "@/lib/query-state";
import type { RouteProps } from "@/navigation/types";

const STATUSES = ["active", "archived"] as const;

export function ProductListScreen({ navigation }: RouteProps<"Products">): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>("active");
  const [searchText, setSearchText] = useState("");

  const showsActive = status === "active";
  const products = mapQueryState(useProductIndex(), ({ searchProducts }) =>
    searchProducts(searchText).filter(({ active }) => active === showsActive),
  );
  const statusOptions = STATUSES.map((value) => ({ value, label: t(`catalog.${value}.label`) }));
  const importAction = {
    icon: IconFileImport,
    label: t("imports.products.title"),
    onPress: () => navigation.navigate("Import", { kind: "products" }),
  };

  return (
    <ListTemplate
      title={t("catalog.title")}
      headerActions={<IconButton {...importAction} />}
      query={products}
      search={{ placeholder: t("orders.searchProducts"), value: searchText, onChange: setSearchText }}
      mainFilter={{ label: t("common.show"), options: statusOptions, value: status, onChange: setStatus }}
      renderRow={({ id, name, sku, unit, unit_price }) => (
        <ListRow
          title={name}
          subtitle={joinDetails(sku, unit)}
          trailing={<Text variant="label">{formatMoney(unit_price)}</Text>}
          onPress={() => navigation.navigate("ProductForm", { id })}
        />
      )}
      formatCount={(count) => t("catalog.count", { count })}
      create={{ label: t("catalog.add"), onPress: () => navigation.navigate("ProductForm") }}
      empty={{
        icon: IconPackage,
        title: t(`catalog.${status}.empty`),
        description: t(`catalog.${status}.emptyHint`),
        action: showsActive ? { ...importAction, label: t("catalog.importFile") } : undefined,
      }}
    />
  );
}
