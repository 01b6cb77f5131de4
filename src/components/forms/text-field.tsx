import type { ReactElement } from "react";
import { Controller, type FieldValues } from "react-hook-form";
import { Input, type InputProps } from "@/components/ui/input";
import { Field, type BoundFieldProps } from "./field";

export type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output, string> &
  InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error, invalid } }) => (
        <Field label={inputProps.label} hint={hint} error={error}>
          <Input
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            isInvalid={invalid}
            {...inputProps}
          />
        </Field>
      )}
    />
  );
}

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies Partial<InputProps>;
