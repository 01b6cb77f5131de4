import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { TextField } from "@/components/forms/text-field";
import { Dialog } from "@/components/ui/dialog";
import { useWorkspace } from "@/contexts/workspace-context";
import { codeSchema, type Customer } from "@domain";

const formSchema = z.object({
  code: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(codeSchema.nullable()),
});

export function CodeDialog({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: customer.code ?? "" },
  });

  const saveCode = handleSubmit(async ({ code }) => {
    await callFunction("setCustomerCode", { customer_id: customer.id, code });
    onClose();
  });

  return (
    <Dialog
      title={t("customers.setCode")}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), variant: "outline", onPress: onClose },
        { label: t("common.save"), onPress: saveCode },
      ]}
    >
      <TextField
        control={control}
        name="code"
        label={t("customers.code")}
        hint={t("customers.codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </Dialog>
  );
}
