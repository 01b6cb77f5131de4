import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useWorkspace } from "@/contexts/workspace-context";

/**
 * Stores the form's values under `formKey` as they are typed, and restores them if the app was killed.
 * Returns the function that removes them, to be called when the form is saved or discarded.
 */
export function useUnsavedForm<Values extends FieldValues>(
  { reset, subscribe }: Pick<UseFormReturn<Values>, "reset" | "subscribe">,
  formKey: string,
): () => void {
  const { unsavedForms } = useWorkspace().stores;

  useEffect(() => {
    const storedValues = unsavedForms.getState()[formKey];
    if (storedValues) reset(storedValues as Values, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        void unsavedForms.setState({ [formKey]: isDirty ? values : undefined }),
    });
  }, [formKey, reset, subscribe, unsavedForms]);

  return () => void unsavedForms.setState({ [formKey]: undefined });
}
