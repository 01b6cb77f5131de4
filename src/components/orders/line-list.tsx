import IconPackage from "@tabler/icons-react-native/IconPackage";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { compact, unionBy } from "es-toolkit";
import { useCallback, type ReactElement, type ReactNode } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { FieldErrorText } from "@/components/forms/field";
import { FormScrollView } from "@/components/templates/form-scroll-view";
import { Button } from "@/components/ui/button";
import { Card, CardBody, CardHeader } from "@/components/ui/card";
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
import { LineEditor } from "./line-editor";
import { ProductPicker } from "./product-picker";

/** In screens. An order has up to 500 lines, each with two text inputs. */
const WINDOW_SIZE = 3;

interface LineListProps {
  form: UseFormReturn<OrderFormValues, unknown, OrderFormOutput>;
  /** The fields above the lines. */
  header: ReactNode;
}

/** Not a FlashList: a recycled row would keep the keyboard focus while it shows another line. */
export function LineList({ form, header }: LineListProps): ReactElement {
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
    <>
      <FlatList
        data={lines}
        keyExtractor={(line) => line.product_id}
        renderItem={({ item, index }) => <LineEditor {...item} index={index} onChange={replaceLine} />}
        renderScrollComponent={(props) => <FormScrollView {...props} />}
        windowSize={WINDOW_SIZE}
        removeClippedSubviews={false}
        contentContainerClassName="p-4"
        ListHeaderComponent={
          <View className="gap-3">
            {header}
            <Card className="rounded-b-none border-b-0">
              <CardHeader icon={IconPackage} title={t("orders.products")} />
            </Card>
          </View>
        }
        ListFooterComponent={
          <Card className="rounded-t-none border-t-0">
            <CardBody>
              <Button
                variant="outline"
                icon={IconPlus}
                label={t("orders.addProducts")}
                onPress={picker.open}
              />
              <FieldErrorText error={errors.lines} />
            </CardBody>
          </Card>
        }
      />
      {picker.isOpen && (
        <Sheet title={t("orders.addProducts")} isTall onClose={picker.close}>
          <ProductPicker
            customerId={customerId}
            orderedProductIds={lines.map((line) => line.product_id)}
            onAdd={addProducts}
          />
        </Sheet>
      )}
    </>
  );
}
