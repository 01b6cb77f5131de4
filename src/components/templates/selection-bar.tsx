import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Text } from "@/components/ui/text";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";
import { ActionBar } from "./scroll-content";

export interface BulkAction<Item> extends Omit<ButtonProps, "onPress"> {
  /** Selection ends when it resolves, unless it resolves to false. */
  onPress: (items: Item[]) => unknown;
}

interface SelectionBarProps<Item> {
  selectedItems: Item[];
  actions: BulkAction<Item>[];
  onSelectAll: () => void;
  onFinish: () => void;
}

export function SelectionBar<Item>({
  selectedItems,
  actions,
  onSelectAll,
  onFinish,
}: SelectionBarProps<Item>): ReactElement {
  const { t } = useTranslation();
  useAndroidBackButton(onFinish, useIsFocused());

  const buttons = actions.map(({ onPress, ...button }) => ({
    ...button,
    isDisabled: selectedItems.length === 0,
    async onPress() {
      if ((await onPress(selectedItems)) !== false) onFinish();
    },
  }));
  return (
    <ActionBar>
      <View className="-my-2 -mr-3 flex-row items-center justify-between">
        <Text variant="label">{t("common.selectedCount", { count: selectedItems.length })}</Text>
        <Button variant="link" size="small" label={t("common.selectAll")} onPress={onSelectAll} />
      </View>
      <ButtonRow buttons={buttons} />
    </ActionBar>
  );
}
