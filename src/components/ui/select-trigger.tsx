import IconSelector from "@tabler/icons-react-native/IconSelector";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { mergeClasses } from "@/lib/merge-classes";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

interface SelectTriggerProps {
  label: string;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  icon?: IconGlyph;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A box that looks like an input and opens a picker. Its accessible name is "label: value". */
export function SelectTrigger({
  label,
  valueText,
  icon = IconSelector,
  isInvalid,
  onPress,
}: SelectTriggerProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText ?? t("common.choose");
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      className={mergeClasses(
        "min-h-12 flex-row items-center gap-2 rounded-md border border-border bg-input px-3 py-2 active:opacity-70",
        isInvalid && "border-danger",
      )}
    >
      <Text color={valueText === undefined ? "neutral" : "foreground"} numberOfLines={2} className="flex-1">
        {text}
      </Text>
      <Icon glyph={icon} color="neutral" />
    </Pressable>
  );
}
