import IconPackage from "@tabler/icons-react-native/IconPackage";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { compact, unionBy } from "es-toolkit";
import { useCallback, type ReactElement } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LineEditor } from "./line-editor";
import { ProductPicker } from "./product-picker";
import { FieldErrorText } from "@/components/forms/field";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useDisclosure } from "@/hooks/use-disclosure";
import {
  buildOrderLine,
  formatTypedLine,
  type OrderFormOutput,
  type OrderFormValues,
  type Product,
  type TypedLine,
} from "@domain";

export function LinesCard({
  form,
}: {
  form: UseFormReturn<OrderFormValues, unknown, OrderFormOutput>;
}): ReactElement {
  const { t } = useTranslation();
  const { control, clearErrors, getValues, setValue } = form;
  const [lines, customerId] = useWatch({ control, name: ["lines", "customer_id"] });
  const { errors } = useFormState({ control, name: "lines" });
  const picker = useDisclosure();

  const updateLines = useCallback(
    (buildLines: (currentLines: TypedLine[]) => TypedLine[]) => {
      setValue("lines", buildLines(getValues("lines")), { shouldDirty: true });
      clearErrors("lines");
    },
    [clearErrors, getValues, setValue],
  );

  const replaceLine = useCallback(
    (changedIndex: number, changedLine: TypedLine | null) =>
      updateLines((currentLines) =>
        compact(currentLines.map((line, index) => (index === changedIndex ? changedLine : line))),
      ),
    [updateLines],
  );

  function addProducts(products: Product[]): void {
    const newLines = products.map((product) =>
      formatTypedLine(buildOrderLine(product, { qty: 1, discount_pct: 0 })),
    );
    updateLines((currentLines) => unionBy(currentLines, newLines, (line) => line.product_id));
    picker.close();
  }

  return (
    <SectionCard icon={IconPackage} title={t("orders.products")}>
      {lines.map((line, index) => (
        <LineEditor key={line.product_id} {...line} index={index} onChange={replaceLine} />
      ))}
      <CardBody>
        <Button variant="outline" icon={IconPlus} label={t("orders.addProducts")} onPress={picker.open} />
        <FieldErrorText error={errors.lines} />
      </CardBody>
      {picker.isOpen && (
        <Sheet title={t("orders.addProducts")} isTall onClose={picker.close}>
          <ProductPicker
            customerId={customerId}
            orderedProductIds={lines.map((line) => line.product_id)}
            onAdd={addProducts}
          />
        </Sheet>
      )}
    </SectionCard>
  );
}
