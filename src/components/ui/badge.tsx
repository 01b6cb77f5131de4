import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/colors";
import { Text } from "./text";

const MAX_SHOWN_COUNT = 99;

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View className={`rounded-md px-2 py-1 bg-${tone}-fill`}>
      <Text variant="caption" color="on-fill" maxFontSizeMultiplier={1.4} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}

/** A red counter on the top right corner of its parent. Hidden at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  // Without a width of its own, an absolute view is limited to its parent's, which would truncate "99+".
  return (
    <View className="pointer-events-none absolute -right-2.5 -top-1.5 w-10 items-end">
      <View className="h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger-fill px-1">
        <Text
          variant="caption"
          color="on-fill"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="font-bold"
        >
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}
