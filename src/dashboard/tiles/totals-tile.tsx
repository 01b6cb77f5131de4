import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FigureCardPair, type FigureCardProps } from "@/components/figures/figure-card-pair";
import { QueryFallback } from "@/components/templates/query-fallback";
import { Card } from "@/components/ui/card";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { useAwaitingFigures } from "@/hooks/approvals/use-awaiting-figures";
import {
  countBookedOrders,
  getBookedAmount,
  getMonthRange,
  getOrderTakenShare,
  sumFigures,
  type DayRange,
} from "@domain";
import type { DashboardView } from "../use-dashboard-view";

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
    isCurrentMonth ? t("dashboard.totals.bookedIn", { month: formatMonth(month) }) : t("dashboard.booked"),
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
      <FigureCardPair cards={[monthCard, awaitingCard]} />
      <FigureCardPair cards={[isCurrentMonth ? todayCard : approvedCard, orderTakenCard]} />
    </>
  );
}
