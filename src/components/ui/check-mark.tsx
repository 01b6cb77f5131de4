import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { View } from "react-native";
import { mergeClasses } from "@/lib/merge-classes";
import { Icon } from "./icon";

/** The picture of a checkbox or radio button. The pressable around it carries the role and state. */
export function CheckMark({
  isChecked,
  isRound = false,
}: {
  isChecked: boolean;
  isRound?: boolean;
}): ReactElement {
  return (
    <View
      className={mergeClasses(
        "h-6 w-6 items-center justify-center border-2",
        isRound ? "rounded-full" : "rounded-md",
        isChecked ? "border-success-fill bg-success-fill" : "border-neutral",
      )}
    >
      {isChecked && <Icon glyph={IconCheck} size={16} color="on-fill" />}
    </View>
  );
}
