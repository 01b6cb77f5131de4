import { createContext, use, type ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Leaves room for the error text under the focused field. */
const FIELD_CLEARANCE = 40;

export const ActionBarHeightContext = createContext(0);

/** Keeps the focused field above the keyboard and the form's action bar. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const bottomOffset = use(ActionBarHeightContext) + FIELD_CLEARANCE;
  return (
    <KeyboardAwareScrollView {...props} keyboardShouldPersistTaps="handled" bottomOffset={bottomOffset} />
  );
}
