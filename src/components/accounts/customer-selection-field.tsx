import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CustomerSearchList } from "@/components/customers/customer-search-list";
import { Field, type BoundFieldProps } from "@/components/forms/field";
import { Button } from "@/components/ui/button";
import { SelectTrigger } from "@/components/ui/select-trigger";
import { Sheet } from "@/components/ui/sheet";
import { useDisclosure } from "@/hooks/use-disclosure";

interface CustomerSelectionFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output,
  string[]
> {
  ownerId: string;
}

/** Picks the ids of several customers of `ownerId`. */
export function CustomerSelectionField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ownerId,
}: CustomerSelectionFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({ control, name });
  const selectedIds: string[] = field.value;
  const valueText =
    selectedIds.length > 0 ? t("common.selectedCount", { count: selectedIds.length }) : undefined;

  return (
    <Field label={label} error={fieldState.error}>
      <SelectTrigger
        label={label}
        valueText={valueText}
        isInvalid={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={valueText ?? label}
          isTall
          footer={<Button label={t("common.done")} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <CustomerSearchList
            ownerId={ownerId}
            getSelection={({ id }) => ({
              role: "checkbox",
              isSelected: selectedIds.includes(id),
              onToggle: () => field.onChange(xor(selectedIds, [id])),
            })}
          />
        </Sheet>
      )}
    </Field>
  );
}
