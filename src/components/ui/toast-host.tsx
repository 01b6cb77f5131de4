import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import type { ToastTone } from "@/lib/toast";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

const TOP_MARGIN = 4;

function createToastRenderer(tone: ToastTone, icon: IconGlyph) {
  return function renderToast({ text1, isVisible }: ToastConfigParams<unknown>) {
    if (!isVisible) return null;
    return (
      <View
        role="alert"
        style={{ pointerEvents: "none" }}
        className={`mx-4 min-h-12 max-w-content flex-row items-center gap-2 rounded-lg px-4 py-2 bg-${tone}-fill`}
      >
        <Icon glyph={icon} color="on-fill" />
        <Text variant="label" color="on-fill" className="shrink">
          {text1}
        </Text>
      </View>
    );
  };
}

const TOAST_CONFIG: ToastConfig = {
  success: createToastRenderer("success", IconCheck),
  warning: createToastRenderer("warning", IconAlertCircle),
  danger: createToastRenderer("danger", IconAlertCircle),
};

/** Render it last, so that toasts appear above dialogs. Taps pass through to the header beneath. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_MARGIN} swipeable={false} />
    </View>
  );
}
