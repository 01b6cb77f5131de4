import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { idSchema } from "@domain";

export const HANDOVER_SCOPES = ["all", "some"] as const;

const formSchema = z
  .object({
    owner_id: idSchema,
    recipient_id: idSchema,
    scope: z.enum(HANDOVER_SCOPES),
    customer_ids: z.array(idSchema),
  })
  .refine(({ scope, customer_ids }) => scope === "all" || customer_ids.length > 0, {
    path: ["customer_ids"],
    error: "accounts.handover.customersRequired",
  });
export type HandoverValues = z.infer<typeof formSchema>;

/** A change of owner clears the choices that depended on the previous owner. */
export function useHandoverForm(initialOwnerId = ""): UseFormReturn<HandoverValues, unknown, HandoverValues> {
  const form = useForm<HandoverValues, unknown, HandoverValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { owner_id: initialOwnerId, recipient_id: "", scope: "all", customer_ids: [] },
  });
  const { control, getValues, setValue } = form;
  const ownerId = useWatch({ control, name: "owner_id" });

  useEffect(() => {
    setValue("customer_ids", []);
    if (getValues("recipient_id") === ownerId) setValue("recipient_id", "");
  }, [ownerId, getValues, setValue]);

  return form;
}
