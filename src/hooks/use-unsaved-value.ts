import { useCallback } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "@/contexts/workspace-context";

/** Unsaved input that is shared under `key` and survives a restart. `emptyValue` must be a constant. */
export function useUnsavedValue<Value>(
  key: string,
  emptyValue: Value,
): [value: Value, updateValue: (getNextValue: (value: Value) => Value) => void] {
  const { unsavedForms } = useWorkspace().stores;
  const selectValue = useCallback(
    (values: Record<string, unknown>) => (values[key] ?? emptyValue) as Value,
    [key, emptyValue],
  );
  const updateValue = useCallback(
    (getNextValue: (value: Value) => Value) =>
      void unsavedForms.setState((values) => ({ [key]: getNextValue(selectValue(values)) })),
    [key, selectValue, unsavedForms],
  );
  return [useStore(unsavedForms, selectValue), updateValue];
}
