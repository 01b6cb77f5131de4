import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { ColorToken } from "@/constants/colors";
import { useTheme } from "@/contexts/theme-context";

export function Spinner({ color = "neutral" }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t("common.loading")} color={colors[color]} />;
}
