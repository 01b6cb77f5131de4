import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export function Skeleton({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      {range(rowCount).map((index) => (
        <View key={index} className="h-14 flex-row items-center gap-3 px-3">
          <View className="h-9 w-9 rounded-md bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-3/5 rounded-full bg-border" />
            <View className="h-2 w-2/5 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </View>
  );
}
