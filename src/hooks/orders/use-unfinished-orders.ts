import { useStore } from "zustand";
import { useWorkspace } from "@/contexts/workspace-context";
import type { OrderFormValues } from "@domain";
import type { OrderFormParams } from "./use-order-source";

const FORM_KEY_PREFIX = "order/";

interface UnfinishedOrder {
  formKey: string;
  params: OrderFormParams;
  values: OrderFormValues;
}

export function getOrderFormKey(params: OrderFormParams): string {
  return FORM_KEY_PREFIX + JSON.stringify(params);
}

/** The order forms that had unsaved edits when the app was killed. */
export function useUnfinishedOrders(): UnfinishedOrder[] {
  const forms = useStore(useWorkspace().stores.unsavedForms);
  return Object.entries(forms)
    .filter(([formKey, values]) => formKey.startsWith(FORM_KEY_PREFIX) && values !== undefined)
    .map(([formKey, values]) => ({
      formKey,
      params: JSON.parse(formKey.slice(FORM_KEY_PREFIX.length)) as OrderFormParams,
      values: values as OrderFormValues,
    }));
}
