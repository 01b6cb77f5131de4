import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";
import { mergeClasses } from "@/lib/merge-classes";

/** The longest value that fits half of a 360-point screen at the default text size. */
const MAX_HALF_WIDTH_LENGTH = 13;

export interface FigureCardProps {
  label: string;
  value: string;
  detail: string;
  detailTone?: Tone;
  onPress: () => void;
}

/** Two cards side by side, or stacked when a value would not fit. */
export function FigureCardPair({ cards }: { cards: [FigureCardProps, FigureCardProps] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = cards.some(({ value }) => value.length * fontScale > MAX_HALF_WIDTH_LENGTH);
  return (
    <View className={mergeClasses("gap-3", !isStacked && "flex-row")}>
      {cards.map(({ label, value, detail, detailTone = "neutral", onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          className={mergeClasses(
            "rounded-lg border border-border bg-card p-3 active:bg-muted",
            !isStacked && "flex-1",
          )}
        >
          <View className="flex-row">
            <Text variant="caption" color="neutral" className="flex-1">
              {label}
            </Text>
            <Icon glyph={IconChevronRight} size={14} color="neutral" />
          </View>
          <Text variant="figure" className="text-xl">
            {value}
          </Text>
          <Text variant="caption" color={detailTone}>
            {detail}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
