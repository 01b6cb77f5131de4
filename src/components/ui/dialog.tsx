import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { ButtonProps } from "./button";
import { ButtonRow } from "./button-row";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface DialogProps {
  title: string;
  message?: string;
  buttons: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

/** A centred panel, open while it is mounted. For a yes-or-no question, call `askConfirmation`. */
export function Dialog({ title, message, buttons, onClose, children }: DialogProps): ReactElement {
  return (
    <Overlay label={title} onClose={onClose} placement="center" panelClassName="rounded-lg border">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && <Text color="neutral">{message}</Text>}
        {children}
      </ScrollView>
      <View className="px-4 pb-4">
        <ButtonRow buttons={buttons} />
      </View>
    </Overlay>
  );
}
