import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { DateSelect, type DateSelectProps } from "@/components/ui/date-select";
import { Field, type BoundFieldProps } from "./field";

type DateFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output, string> &
  Pick<DateSelectProps, "mode">;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode,
}: DateFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <DateSelect label={label} mode={mode} value={value} onChange={onChange} />
    </Field>
  );
}
