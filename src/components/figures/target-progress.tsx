import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconTrendingDown from "@tabler/icons-react-native/IconTrendingDown";
import IconTrendingUp from "@tabler/icons-react-native/IconTrendingUp";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconGlyph } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { getPace, getTargetProgress, type Cents, type MonthKey, type Pace, type Totals } from "@domain";

const PACE_STYLES: Record<Pace["status"], { icon: IconGlyph; tone: Tone }> = {
  reached: { icon: IconCircleCheck, tone: "success" },
  ahead: { icon: IconTrendingUp, tone: "success" },
  even: { icon: IconTrendingUp, tone: "success" },
  behind: { icon: IconTrendingDown, tone: "warning" },
  missed: { icon: IconTrendingDown, tone: "warning" },
};

function PaceNote({ pace }: { pace: Pace }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { icon, tone } = PACE_STYLES[pace.status];
  return (
    <View className="flex-row gap-2">
      <Icon glyph={icon} color={tone} />
      <View className="flex-1">
        <Text variant="label" color={tone}>
          {pace.status === "reached"
            ? t("dashboard.pace.reached")
            : t(`dashboard.pace.${pace.status}`, { amount: formatMoney(pace.difference) })}
        </Text>
        {"requiredPerDay" in pace && (
          <Text variant="caption" color="neutral">
            {t("dashboard.requiredPerDay", {
              amount: formatMoney(pace.requiredPerDay),
              count: pace.remainingDayCount,
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

interface TargetBarProps {
  totals: Totals;
  targetAmount: Cents;
}

/** The approved share of the target, followed by the share that awaits approval. */
export function TargetBar({ totals, targetAmount }: TargetBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t("dashboard.targetProgress")}
      segments={[
        { fraction: getTargetProgress(totals.approved_amount, targetAmount) },
        { fraction: totals.awaiting_amount / targetAmount, isFaded: true },
      ]}
    />
  );
}

interface TargetProgressProps {
  month: MonthKey;
  totals: Totals;
  targetAmount: Cents | null;
}

export function TargetProgress({ month, totals, targetAmount }: TargetProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const today = useToday();
  const hasTarget = targetAmount !== null;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure">{formatMoney(totals.approved_amount)}</Text>
        {hasTarget ? (
          <Text variant="title" color="success">
            {formatPercent(getTargetProgress(totals.approved_amount, targetAmount))}
          </Text>
        ) : (
          <Text variant="label" color="neutral">
            {t("dashboard.noTarget")}
          </Text>
        )}
      </View>
      {hasTarget && <TargetBar totals={totals} targetAmount={targetAmount} />}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="neutral">
          {hasTarget
            ? t("dashboard.approvedOf", { amount: formatMoney(targetAmount) })
            : t("dashboard.approved")}
        </Text>
        {totals.awaiting_order_count > 0 && (
          <Text variant="caption" color="neutral">
            {t("dashboard.awaitingAmount", { amount: formatMoney(totals.awaiting_amount) })}
          </Text>
        )}
      </View>
      {hasTarget && (
        <PaceNote pace={getPace(totals.approved_amount, { month, amount: targetAmount }, today)} />
      )}
    </View>
  );
}
