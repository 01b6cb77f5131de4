import type { ReactElement, ReactNode } from "react";
import type { Control, FieldError, FieldPathByValue, FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { getValidationMessage } from "@/lib/error-message";

/** Binds a field component to the form field `name`, whose type is `Value`. */
export interface BoundFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export function FieldErrorText({
  error,
}: {
  error: Pick<FieldError, "message"> | undefined;
}): ReactElement | null {
  if (!error?.message) return null;
  return (
    <Text role="alert" variant="small" color="danger">
      {getValidationMessage(error.message)}
    </Text>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: FieldError;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      {children}
      {hint !== undefined && !error && (
        <Text variant="caption" color="neutral">
          {hint}
        </Text>
      )}
      <FieldErrorText error={error} />
    </View>
  );
}
