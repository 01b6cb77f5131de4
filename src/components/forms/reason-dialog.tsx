import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Dialog } from "@/components/ui/dialog";
import { confirmDiscard } from "@/hooks/use-discard-guard";
import { reasonSchema } from "@domain";
import { TextField } from "./text-field";

const formSchema = z.object({ reason: reasonSchema });

interface ReasonDialogProps {
  title: string;
  message?: string;
  fieldLabel: string;
  confirmLabel: string;
  initialReason?: string;
  isDestructive?: boolean;
  /** If it rejects, the dialog stays open with the text. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the explanation that an action requires. */
export function ReasonDialog({
  title,
  message,
  fieldLabel,
  confirmLabel,
  initialReason = "",
  isDestructive,
  onConfirm,
  onClose,
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: initialReason },
  });

  const submitReason = handleSubmit(async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });

  async function dismissDialog(): Promise<void> {
    if (getValues("reason") === initialReason || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={dismissDialog}
      buttons={[
        { label: t("common.cancel"), variant: "outline", onPress: onClose },
        { label: confirmLabel, variant: isDestructive ? "destructive" : "primary", onPress: submitReason },
      ]}
    >
      <TextField control={control} name="reason" label={fieldLabel} multiline autoFocus />
    </Dialog>
  );
}
