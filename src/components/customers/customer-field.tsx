import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field, type BoundFieldProps } from "@/components/forms/field";
import { Button } from "@/components/ui/button";
import { SelectTrigger } from "@/components/ui/select-trigger";
import { Sheet } from "@/components/ui/sheet";
import { useCustomer } from "@/hooks/customers/use-customer";
import { useDisclosure } from "@/hooks/use-disclosure";
import { CustomerSearchList } from "./customer-search-list";

interface CustomerFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output,
  string | null
> {
  /** Offers "No customer", which sets the field to null. */
  isOptional?: boolean;
}

/** A form field that holds a customer's id. */
export function CustomerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional = false,
}: CustomerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const customer = useCustomer(value).data;
  const sheet = useDisclosure();
  const isUnavailable = Boolean(value) && customer === null;

  function selectCustomer(customerId: string | null): void {
    sheet.close();
    onChange(customerId);
  }

  return (
    <Field label={label} error={fieldState.error}>
      <SelectTrigger
        label={label}
        valueText={isUnavailable ? t("customers.unavailable") : customer?.name}
        isInvalid={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={label}
          isTall
          onClose={sheet.close}
          footer={
            isOptional && (
              <Button
                variant="outline"
                label={t("customers.noCustomer")}
                onPress={() => selectCustomer(null)}
              />
            )
          }
        >
          <CustomerSearchList onPick={({ id }) => selectCustomer(id)} />
        </Sheet>
      )}
    </Field>
  );
}
