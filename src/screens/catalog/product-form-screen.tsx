import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProductForm } from "@/components/catalog/product-form";
import { RecordGuard } from "@/components/templates/record-guard";
import { useRecord } from "@/hooks/data/use-record";
import type { RouteProps } from "@/navigation/types";

export function ProductFormScreen({ route }: RouteProps<"ProductForm">): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useRecord("products", id);
  if (id === undefined) return <ProductForm product={null} />;
  return (
    <RecordGuard title={t("catalog.edit")} query={query}>
      {(product) => <ProductForm product={product} />}
    </RecordGuard>
  );
}
