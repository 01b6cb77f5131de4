import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { ChoiceGroup } from "@/components/ui/choice-group";
import type { Option } from "@/components/ui/option";
import { Select } from "@/components/ui/select";
import { Field, type BoundFieldProps } from "./field";

interface ChoiceFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output,
  string | null
> {
  options: readonly Option[];
  /** "inline" shows every option; "sheet" opens them in a sheet. */
  presentation: "inline" | "sheet";
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  presentation,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const controlProps = { label, options, value, onChange };
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      {presentation === "inline" ? (
        <ChoiceGroup {...controlProps} />
      ) : (
        <Select {...controlProps} isInvalid={fieldState.invalid} />
      )}
    </Field>
  );
}
