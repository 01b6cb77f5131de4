import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, type IconGlyph } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";

interface TileProps {
  title: string;
  icon: IconGlyph;
  tone: Tone;
  /** A pill beside the title, such as "2" or "1 of 6". */
  countText?: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function Tile({ title, icon, tone, countText, onSeeAll, children }: TileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <View className={`h-[3px] bg-${tone}-accent`} />
      <View className="flex-row items-center gap-2 border-b border-border px-3 py-2">
        <View className={`h-6 w-6 items-center justify-center rounded-md bg-${tone}-tint`}>
          <Icon glyph={icon} size={16} color={tone} />
        </View>
        <Text role="heading" variant="label" className="shrink font-bold">
          {title}
        </Text>
        {countText !== undefined && (
          <View className="rounded-md bg-muted px-1.5 py-0.5">
            <Text variant="caption" className="font-semibold">
              {countText}
            </Text>
          </View>
        )}
      </View>
      <View className="-mb-px">{children}</View>
      {onSeeAll && (
        <View className="border-t border-border">
          <Button
            variant="link"
            size="small"
            label={t("common.seeAll")}
            accessibleName={`${t("common.seeAll")}: ${title}`}
            onPress={onSeeAll}
          />
        </View>
      )}
    </Card>
  );
}
