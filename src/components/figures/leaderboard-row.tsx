import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import {
  getBookedAmount,
  getMonthRange,
  getTargetProgress,
  type MonthKey,
  type RepSummary,
  type Target,
} from "@domain";
import { TargetBar } from "./target-progress";

interface LeaderboardRowProps {
  rank: number;
  summary: RepSummary;
  /** Undefined until they are loaded. */
  targets: Target[] | undefined;
  month: MonthKey;
  teamId: string | undefined;
}

export function LeaderboardRow({
  rank,
  summary: { id, totals },
  targets,
  month,
  teamId,
}: LeaderboardRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const target = targets?.find(({ rep_id }) => rep_id === id);
  const progressText = target
    ? t("dashboard.approvedShare", {
        percent: formatPercent(getTargetProgress(totals.approved_amount, target.amount)),
      })
    : t("dashboard.noTarget");

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("FigureOrders", { ...getMonthRange(month), teamId, ownerId: id })}
      className="min-h-14 flex-row items-center gap-2 border-b border-border px-3 py-2 active:bg-muted"
    >
      <Text variant="heading" color="neutral" className="min-w-5">
        {rank}
      </Text>
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="item" numberOfLines={2} className="flex-1">
            {getPersonName(id)}
          </Text>
          <Text variant="label" className="font-bold">
            {formatMoney(getBookedAmount(totals))}
          </Text>
        </View>
        {target && <TargetBar totals={totals} targetAmount={target.amount} />}
        {targets && (
          <Text variant="caption" color="neutral">
            {progressText}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
