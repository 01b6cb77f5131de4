import IconSunrise from "@tabler/icons-react-native/IconSunrise";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findLastActivityTime } from "@domain";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useToday } from "@/contexts/time-context";
import { useHasLocalActivity } from "@/hooks/figures/use-has-local-activity";
import type { DashboardView } from "../use-dashboard-view";

export function NoActivityTile({ figures, isCurrentMonth }: DashboardView): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const hasLocalActivity = useHasLocalActivity();
  if (!isCurrentMonth || !figures.data || hasLocalActivity) return null;
  if (findLastActivityTime(figures.data, { from: today, to: today }) !== null) return null;

  return (
    <Card className="flex-row items-center gap-2 p-3">
      <Icon glyph={IconSunrise} color="neutral" />
      <Text variant="label" color="neutral" className="flex-1">
        {t("dashboard.noActivity")}
      </Text>
    </Card>
  );
}
