import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CountBadge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TABS, type TabName } from "./tabs";

const useNoBadge = () => 0;

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, useBadgeCount = useNoBadge } = TABS[name];
  const count = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = isSelected ? "success" : "neutral";
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      accessibilityHint={count > 0 ? t("common.pendingCount", { count }) : undefined}
      onPress={onPress}
      className="h-14 min-w-12 grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View>
        <Icon glyph={icon} size={24} color={color} />
        <CountBadge count={count} />
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="font-medium"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="items-center border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row">
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}
