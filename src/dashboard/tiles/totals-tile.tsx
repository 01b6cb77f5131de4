import { useNavigation } from "@react-navigation/native";
import { round } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  addMonths,
  countBookedOrders,
  getBookedAmount,
  getBookedChange,
  getMonthRange,
  getOrderTakenShare,
  sumFigures,
  type DayRange,
} from "@domain";
import { FigureCardPair, type FigureCardProps } from "@/components/figures/figure-card-pair";
import { QueryFallback } from "@/components/templates/query-fallback";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { useAwaitingFigures } from "@/hooks/approvals/use-awaiting-figures";
import { useFigures } from "@/hooks/figures/use-figures";
import type { DashboardView } from "../use-dashboard-view";

/** Mounted once the month's figures have arrived, so that the previous month's do not delay them. */
function BookedChange({ figures, month, isCurrentMonth, teamId }: DashboardView): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const today = useToday();
  const previousFigures = useFigures(getMonthRange(addMonths(month, -1)), { teamId });
  if (!figures.data || !previousFigures.data) return null;

  const change = getBookedChange([...previousFigures.data, ...figures.data], month, today);
  if (change === null) return null;

  const isDecrease = round(change, 2) < 0;
  const percent = `${isDecrease ? "−" : "+"}${formatPercent(Math.abs(change))}`;
  return (
    <Text variant="caption" color={isDecrease ? "warning" : "success"}>
      {t(isCurrentMonth ? "dashboard.totals.sameDaysChange" : "dashboard.totals.monthChange", { percent })}
    </Text>
  );
}

function useAwaitingCard(teamId: string | undefined): FigureCardProps {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { figures, dayRange } = useAwaitingFigures({ teamId });
  const { awaiting_amount: amount, awaiting_order_count: count } = sumFigures(figures, dayRange);
  return {
    label: t("dashboard.totals.awaiting"),
    value: formatMoney(amount),
    detail: count > 0 ? t("orders.review", { count }) : t("dashboard.approvals.empty"),
    detailTone: count > 0 ? "success" : "neutral",
    onPress: () => navigation.navigate("Approvals", { teamId }),
  };
}

export function TotalsTile(view: DashboardView): ReactElement {
  const { month, isCurrentMonth, teamId } = view;
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatPercent } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const awaitingCard = useAwaitingCard(teamId);
  const figures = view.figures.data;
  if (!figures) {
    return (
      <Card>
        <QueryFallback query={view.figures} />
      </Card>
    );
  }

  const buildBookedCard = (label: string, dayRange: DayRange): FigureCardProps => {
    const totals = sumFigures(figures, dayRange);
    return {
      label,
      value: formatMoney(getBookedAmount(totals)),
      detail: t("orders.count", { count: countBookedOrders(totals) }),
      onPress: () => navigation.navigate("FigureOrders", { ...dayRange, teamId }),
    };
  };

  const monthRange = getMonthRange(month);
  const monthTotals = sumFigures(figures, monthRange);
  const orderTakenShare = getOrderTakenShare(monthTotals);
  const monthCard = buildBookedCard(
    t("dashboard.totals.bookedIn", { month: formatMonth(month) }),
    monthRange,
  );
  const todayCard = buildBookedCard(t("dashboard.totals.bookedToday"), { from: today, to: today });
  const approvedCard = {
    label: t("orders.statuses.approved"),
    value: formatMoney(monthTotals.approved_amount),
    detail: t("orders.count", { count: monthTotals.approved_order_count }),
    onPress: () => navigation.navigate("FigureOrders", { ...monthRange, teamId, measure: "approved" }),
  };
  const orderTakenCard = {
    label: t("dashboard.visits.withOrder"),
    value: orderTakenShare === null ? "–" : formatPercent(orderTakenShare),
    detail: t("dashboard.totals.orderTakenCount", {
      taken: monthTotals.order_taken_visit_count,
      total: monthTotals.completed_visit_count,
    }),
    onPress: () => navigation.navigate("FigureVisits", { ...monthRange, teamId, outcome: "order_taken" }),
  };

  return (
    <>
      <FigureCardPair cards={[{ ...monthCard, footer: <BookedChange {...view} /> }, awaitingCard]} />
      <FigureCardPair cards={[isCurrentMonth ? todayCard : approvedCard, orderTakenCard]} />
    </>
  );
}
