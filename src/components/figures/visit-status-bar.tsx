import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";
import { countVisits, type Totals, type VisitStatus } from "@domain";

const SEGMENTS: { status: VisitStatus; tone: Tone }[] = [
  { status: "completed", tone: "success" },
  { status: "in_progress", tone: "info" },
  { status: "planned", tone: "neutral" },
  { status: "missed", tone: "danger" },
];

/** `totals` must hold at least one visit. */
export function VisitStatusBar({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const segments = SEGMENTS.map(({ status, tone }) => ({
    tone,
    fraction: totals[`${status}_visit_count`] / countVisits(totals),
  }));
  return <ProgressBar label={t("dashboard.visits.progress")} segments={segments} />;
}

export function VisitStatusLegend({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-y-1">
      {SEGMENTS.map(({ status, tone }) => (
        <View key={status} className="w-1/2 flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full bg-${tone}-accent`} />
          <Text variant="small" className="flex-1">
            {t(`dashboard.visits.${status}`, { count: totals[`${status}_visit_count`] })}
          </Text>
        </View>
      ))}
    </View>
  );
}
