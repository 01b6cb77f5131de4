import { useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ButtonProps } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useServices } from "@/contexts/services-context";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { showToast } from "@/lib/toast";
import { ActionBarHeightContext, FormScrollView } from "./form-scroll-view";
import { Screen, type ScreenProps } from "./screen";
import { ActionBar } from "./scroll-content";

/** At the default text size. In a lower window, the keyboard and the summary leave no room for the field. */
const MIN_SUMMARY_WINDOW_HEIGHT = 700;

interface FormAction<Output> extends Omit<ButtonProps, "onPress"> {
  /** Gets the validated values. It may navigate away; if it rejects, the form keeps its values. */
  onSubmit: (values: Output) => Promise<unknown>;
}

interface FormTemplateProps<Values extends FieldValues, Output> extends ScreenProps {
  form: UseFormReturn<Values, unknown, Output>;
  actions: FormAction<Output>[];
  /** Shown above the buttons. */
  summary?: ReactNode;
  onDiscard?: () => void;
  /** For a form whose values are kept when the user leaves it. */
  isAutosaved?: boolean;
  /** For a list that scrolls by itself, in a `FormScrollView`. */
  isVirtualized?: boolean;
}

/** Fields that scroll clear of the keyboard, an action bar, and a question before edits are discarded. */
export function FormTemplate<Values extends FieldValues, Output>({
  form,
  actions,
  summary,
  onDiscard,
  isAutosaved = false,
  isVirtualized = false,
  children,
  ...screenProps
}: FormTemplateProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const showsSummary = !isKeyboardVisible || height >= MIN_SUMMARY_WINDOW_HEIGHT * fontScale;
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const { isDirty } = useFormState({ control: form.control });
  const runSave = useDiscardGuard(isDirty && !isAutosaved, onDiscard);

  // The invalid field may be scrolled out of view.
  function reportInvalidFields(): void {
    playHaptic("error");
    showToast(t("errors.invalidFields"), "danger");
  }

  const buttons = actions.map(({ onSubmit, ...button }) => ({
    ...button,
    onPress: () => runSave(form.handleSubmit(onSubmit, reportInvalidFields)),
  }));

  return (
    <Screen {...screenProps}>
      <ActionBarHeightContext value={actionBarHeight}>
        {isVirtualized ? (
          children
        ) : (
          <FormScrollView>
            <View className="gap-3 p-4">{children}</View>
          </FormScrollView>
        )}
      </ActionBarHeightContext>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}
      >
        <ActionBar>
          {showsSummary && summary}
          <ButtonRow buttons={buttons} />
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}
