import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import type { HapticFeedback } from "./types";

const hapticPlayers: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(feedback: HapticFeedback): void {
  // A device that cannot vibrate must not fail the action that the feedback accompanies.
  hapticPlayers[feedback]().catch(() => undefined);
}
