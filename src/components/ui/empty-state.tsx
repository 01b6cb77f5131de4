import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./button";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

export interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  description?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-success-tint">
        <Icon glyph={icon} size={28} color="success" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="small" color="neutral" className="text-center">
          {description}
        </Text>
      )}
      {action && <Button className="mt-2 px-6" {...action} />}
    </View>
  );
}

/** The one-line empty state of a card or tile. */
export function EmptyNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" color="neutral" className="px-3 py-4">
      {text}
    </Text>
  );
}
