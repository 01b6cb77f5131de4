import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./button";

/** Buttons of equal width. Entries that are false are left out. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false | undefined)[] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {buttons.map((button, index) => button && <Button key={index} className="flex-1" {...button} />)}
    </View>
  );
}
