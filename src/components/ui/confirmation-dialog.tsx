import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { answerConfirmation, confirmationStore } from "@/lib/confirmation";
import { Dialog } from "./dialog";

const cancelConfirmation = () => answerConfirmation(false);

/** Shows the question that `askConfirmation` is waiting on. */
export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { confirmation } = useStore(confirmationStore);
  // The next user must not see a question that was left open at sign-out.
  useEffect(() => cancelConfirmation, []);
  if (!confirmation) return null;

  const {
    title,
    message,
    content,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    isDestructive,
  } = confirmation;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={cancelConfirmation}
      buttons={[
        { label: cancelLabel, variant: "outline", onPress: cancelConfirmation },
        {
          label: confirmLabel,
          variant: isDestructive ? "destructive" : "primary",
          onPress: () => answerConfirmation(true),
        },
      ]}
    >
      {content}
    </Dialog>
  );
}
