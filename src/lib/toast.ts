import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const VISIBILITY_MS = { success: 2_500, warning: 6_000, danger: 6_000 };

export type ToastTone = keyof typeof VISIBILITY_MS;

export function showToast(text: string, tone: ToastTone = "success"): void {
  Toast.show({ type: tone, text1: text, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(text);
}
