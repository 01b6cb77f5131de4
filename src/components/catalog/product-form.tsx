import { zodResolver } from "@hookform/resolvers/zod";
import IconPackage from "@tabler/icons-react-native/IconPackage";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/forms/text-field";
import { FormTemplate } from "@/components/templates/form-template";
import { CardBody, SectionCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useCompany } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { showToast } from "@/lib/toast";
import {
  formatDecimalAmount,
  productFieldsSchema,
  RefusalError,
  typedAmountSchema,
  type Product,
  type ProductFields,
} from "@domain";
import { ArchiveButton } from "./archive-button";

const formSchema = productFieldsSchema.extend({ unit_price: typedAmountSchema });

export function ProductForm({ product }: { product: Product | null }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { currency } = useCompany();
  const { generateId } = useServices();
  const { callFunction } = useWorkspace();
  const [productId] = useState(() => product?.id ?? generateId());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: product
      ? { ...product, unit_price: formatDecimalAmount(product.unit_price) }
      : { name: "", sku: "", unit: "", unit_price: "" },
  });
  const { control } = form;

  async function saveProduct(fields: ProductFields): Promise<void> {
    try {
      await callFunction("saveProduct", { ...fields, product_id: productId });
      closeScreen();
      showToast(t("common.saved"));
    } catch (error) {
      if (!(error instanceof RefusalError && error.reason === "sku_taken")) throw error;
      form.setError("sku", { message: "refusals.sku_taken" }, { shouldFocus: true });
    }
  }

  return (
    <FormTemplate
      title={t(product ? "catalog.edit" : "catalog.new")}
      form={form}
      actions={[{ label: t("common.save"), onSubmit: saveProduct }]}
    >
      {product?.active === false && <Notice tone="warning" title={t("catalog.archivedNotice")} />}
      <SectionCard icon={IconPackage} title={t("orders.product")}>
        <CardBody>
          <TextField control={control} name="name" label={t("common.name")} />
          <TextField
            control={control}
            name="sku"
            label={t("catalog.sku")}
            hint={t("catalog.skuHint")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="unit"
            label={t("catalog.unit")}
            hint={t("catalog.unitHint")}
            autoCapitalize="none"
          />
          <TextField
            control={control}
            name="unit_price"
            label={t("catalog.price")}
            hint={t("catalog.priceHint", { currency })}
            inputMode="decimal"
          />
        </CardBody>
      </SectionCard>
      {product && <ArchiveButton product={product} />}
    </FormTemplate>
  );
}
