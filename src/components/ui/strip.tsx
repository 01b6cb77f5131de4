import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Tone } from "@/constants/colors";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

interface StripProps {
  tone: Tone;
  icon: IconGlyph;
  text: string;
  /** Bold text at the end. */
  detail?: string;
  onPress?: () => void;
  trailingControl?: ReactNode;
}

/** A full-width status line under the header. */
export function Strip({ tone, icon, text, detail, onPress, trailingControl }: StripProps): ReactElement {
  const content = (
    <>
      <Icon glyph={icon} size={18} color={tone} />
      <Text variant="small" color={tone} className="flex-1">
        {text}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color={tone} className="font-bold">
          {detail}
        </Text>
      )}
    </>
  );
  return (
    <View aria-live="polite" className={`flex-row items-center bg-${tone}-tint`}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className="min-h-11 flex-1 flex-row items-center gap-2 px-4 py-1.5 active:opacity-70"
        >
          {content}
          <Icon glyph={IconChevronRight} size={16} color={tone} />
        </Pressable>
      ) : (
        <View className="min-h-9 flex-1 flex-row items-center gap-2 px-4 py-1.5">{content}</View>
      )}
      {trailingControl}
    </View>
  );
}
