import { useNavigation } from "@react-navigation/native";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { VisitStatusBar, VisitStatusLegend } from "@/components/figures/visit-status-bar";
import { QueryFallback } from "@/components/templates/query-fallback";
import { Button } from "@/components/ui/button";
import { EmptyNote } from "@/components/ui/empty-state";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { countVisits, getMonthRange, sumFigures } from "@domain";
import { Tile } from "../tile";
import type { DashboardView } from "../use-dashboard-view";

/** Today's visits, or those of the whole month when an earlier one is shown. */
export function VisitStatusTile({ figures, month, isCurrentMonth, teamId }: DashboardView): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const dayRange = isCurrentMonth ? { from: today, to: today } : getMonthRange(month);
  const totals = sumFigures(figures.data ?? [], dayRange);
  const visitCount = countVisits(totals);
  const openRepVisits = () => navigation.navigate("RepVisits", { ...dayRange, teamId });

  return (
    <Tile
      title={
        isCurrentMonth
          ? t("dashboard.visits.today")
          : t("dashboard.visits.inMonth", { month: formatMonth(month) })
      }
      icon={IconRoute}
      tone="info"
      countText={visitCount > 0 ? formatNumber(visitCount) : undefined}
    >
      {!figures.data && <QueryFallback query={figures} isCompact />}
      {figures.data && visitCount === 0 && <EmptyNote text={t("dashboard.visits.empty")} />}
      {visitCount > 0 && (
        <Pressable role="button" onPress={openRepVisits} className="gap-3 p-3 active:bg-muted">
          <VisitStatusBar totals={totals} />
          <VisitStatusLegend totals={totals} />
        </Pressable>
      )}
      <View className="flex-row border-t border-border">
        <Button
          variant="link"
          size="small"
          className="flex-1"
          label={t("dashboard.visits.seeByRep")}
          onPress={openRepVisits}
        />
        <Button
          variant="link"
          size="small"
          className="flex-1"
          label={t("dashboard.visits.openAgenda")}
          onPress={() => navigation.navigate("Agenda")}
        />
      </View>
    </Tile>
  );
}
