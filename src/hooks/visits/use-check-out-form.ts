import { zodResolver } from "@hookform/resolvers/zod";
import { debounce } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import {
  checkOutFormSchema,
  notesSchema,
  SECOND_MS,
  type CheckOutFormOutput,
  type CheckOutFormValues,
  type Visit,
} from "@domain";
import { useUnsavedForm } from "../use-unsaved-form";

const NOTES_SAVE_DELAY_MS = 5 * SECOND_MS;

interface CheckOutForm {
  form: UseFormReturn<CheckOutFormValues, unknown, CheckOutFormOutput>;
  /** Runs `save`, which ends or undoes the visit, and then removes the values kept for a restart. */
  closeForm: (save: () => Promise<void>) => Promise<void>;
}

/** The running visit's form. Notes are also saved to the visit, which may be closed automatically. */
export function useCheckOutForm({ id, outcome, notes }: Visit, hasOrder: boolean): CheckOutForm {
  const { editor } = useWorkspace();
  const { crashReporter } = useServices();
  const form = useForm({ resolver: zodResolver(checkOutFormSchema), defaultValues: { outcome, notes } });
  const { getValues, setValue, subscribe } = form;

  const saveNotes = useMemo(
    () =>
      debounce((text: string) => {
        const visit = editor.findRecord("visits", id);
        const validNotes = notesSchema.safeParse(text).data;
        if (visit?.status === "in_progress" && validNotes !== undefined)
          editor.saveRecord("visits", visit, { notes: validNotes }).catch(crashReporter.reportError);
      }, NOTES_SAVE_DELAY_MS),
    [crashReporter, editor, id],
  );

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => saveNotes(values.notes),
    });
    return () => {
      unsubscribe();
      saveNotes.flush();
    };
  }, [saveNotes, subscribe]);

  const clearUnsavedValues = useUnsavedForm(form, `visit/${id}`);

  useEffect(() => {
    if (hasOrder && getValues("outcome") === null)
      setValue("outcome", "order_taken", { shouldValidate: true });
  }, [getValues, hasOrder, setValue]);

  return {
    form,
    async closeForm(save) {
      saveNotes.cancel();
      await save();
      clearUnsavedValues();
    },
  };
}
