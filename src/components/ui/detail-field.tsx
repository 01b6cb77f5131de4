import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

interface DetailFieldProps {
  label: string;
  /** The field is left out when this is empty. */
  value: string | null | undefined;
  icon?: IconGlyph;
  /** A control at the end of the box. */
  action?: ReactNode;
}

export function DetailField({ label, value, icon, action }: DetailFieldProps): ReactElement | null {
  if (!value) return null;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1">
        {icon && <Icon glyph={icon} size={16} color="neutral" />}
        <Text variant="label" color="neutral">
          {label}
        </Text>
      </View>
      <View className="flex-row items-center rounded-md border border-border bg-muted">
        <Text selectable variant="label" className="flex-1 px-3 py-2.5">
          {value}
        </Text>
        {action}
      </View>
    </View>
  );
}
