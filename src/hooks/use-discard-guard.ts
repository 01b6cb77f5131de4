import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { askConfirmation } from "@/lib/confirmation";
import { i18n } from "@/lib/i18n";

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: i18n.t("common.discardTitle"),
    message: i18n.t("common.discardMessage"),
    confirmLabel: i18n.t("common.discard"),
    cancelLabel: i18n.t("common.keepEditing"),
    isDestructive: true,
  });
}

/**
 * Asks before the screen is left while `hasEdits` is true. Returns a function that runs one save at a time,
 * during which the screen may be left without the question.
 */
export function useDiscardGuard(
  hasEdits: boolean,
  onDiscard?: () => void,
): (save: () => Promise<unknown>) => Promise<void> {
  const navigation = useNavigation();
  const isSavingRef = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (!isSavingRef.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return async (save) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await save();
    } finally {
      isSavingRef.current = false;
    }
  };
}
