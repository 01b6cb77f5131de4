import IconSunrise from "@tabler/icons-react-native/IconSunrise";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsDayEmpty } from "@/hooks/figures/use-is-day-empty";
import type { DashboardView } from "../use-dashboard-view";

export function NoActivityTile({ figures, isCurrentMonth, teamId }: DashboardView): ReactElement | null {
  const { t } = useTranslation();
  const isDayEmpty = useIsDayEmpty(figures.data, { teamId });
  if (!isCurrentMonth || !isDayEmpty) return null;

  return (
    <Card className="flex-row items-center gap-2 p-3">
      <Icon glyph={IconSunrise} color="neutral" />
      <Text variant="label" color="neutral" className="flex-1">
        {t("dashboard.noActivity")}
      </Text>
    </Card>
  );
}
