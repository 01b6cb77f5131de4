import { Portal, PortalHost } from "@rn-primitives/portal";
import { useEffect, useId, type ReactElement, type ReactNode } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";

const TOP_MARGIN = 24;
const PLACEMENT_CLASSES = { center: "justify-center px-4 pb-12", bottom: "justify-end" };

const useOverlayStore = create(() => ({ openCount: 0 }));

interface OverlayProps {
  label: string;
  /** A "bottom" panel extends under the home bar. */
  placement: keyof typeof PLACEMENT_CLASSES;
  panelClassName: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal panel that is open while it is mounted. It is a portal, because iOS cannot present one native modal
 * while it dismisses another. A portal renders one pass late, so keep a text input's state inside `children`.
 */
export function Overlay({ label, placement, panelClassName, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => useOverlayStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, []);

  return (
    <Portal name={id}>
      <KeyboardAvoidingView
        key={id}
        accessibilityViewIsModal
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}
      >
        <View
          className={`flex-1 items-center ${PLACEMENT_CLASSES[placement]}`}
          style={{ paddingTop: insets.top + TOP_MARGIN }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            className={`w-full max-w-content shrink overflow-hidden border-border bg-card ${panelClassName}`}
            style={
              placement === "bottom" ? { paddingBottom: insets.bottom } : { marginBottom: insets.bottom }
            }
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

/** Renders the overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayStore(({ openCount }) => openCount > 0);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost />
    </>
  );
}
