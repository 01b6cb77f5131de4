import { useNavigation } from "@react-navigation/native";
import IconChartLine from "@tabler/icons-react-native/IconChartLine";
import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { BookedChange } from "@/components/figures/booked-change";
import { RevenueChart } from "@/components/figures/revenue-chart";
import { CardBody } from "@/components/ui/card";
import { EmptyNote } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { joinDetails } from "@/lib/format";
import {
  addDays,
  countBookedOrders,
  getBookedAmount,
  listDayTotals,
  type DayKey,
  type DayTotals,
} from "@domain";
import { Tile } from "../tile";
import type { DashboardView } from "../use-dashboard-view";

function RevenueByDay({ days, teamId }: { days: DayTotals[]; teamId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDay, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const [selectedDay, setSelectedDay] = useState<DayKey>();
  const selection = days.find(({ day }) => day === selectedDay) ?? days.at(-1);
  const hasOrders = days.some(({ totals }) => countBookedOrders(totals) > 0);
  if (!selection || !hasOrders) return <EmptyNote text={t("dashboard.revenue.empty")} />;

  const { day, totals } = selection;
  return (
    <>
      <CardBody className="pl-1">
        <RevenueChart days={days} selectedDay={day} onSelectDay={setSelectedDay} />
      </CardBody>
      <View className="flex-row items-center border-t border-border">
        <IconButton
          icon={IconChevronLeft}
          label={t("dashboard.revenue.previousDay")}
          isDisabled={selection === days[0]}
          onPress={() => setSelectedDay(addDays(day, -1))}
        />
        <Pressable
          role="button"
          onPress={() => navigation.navigate("FigureOrders", { from: day, to: day, teamId })}
          className="flex-1 py-2 active:bg-muted"
        >
          <Text variant="heading" className="text-center">
            {formatMoney(getBookedAmount(totals))}
          </Text>
          <Text variant="caption" color="success" className="text-center">
            {joinDetails(formatLongDay(day), t("orders.count", { count: countBookedOrders(totals) }))}
          </Text>
        </Pressable>
        <IconButton
          icon={IconChevronRight}
          label={t("dashboard.revenue.nextDay")}
          isDisabled={selection === days.at(-1)}
          onPress={() => setSelectedDay(addDays(day, 1))}
        />
      </View>
    </>
  );
}

export function RevenueTile({ figures, month, teamId }: DashboardView): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  if (!figures.data) return null;
  return (
    <Tile
      title={t("dashboard.revenue.title")}
      icon={IconChartLine}
      tone="success"
      countText={t("dashboard.booked")}
    >
      <BookedChange figures={figures.data} month={month} teamId={teamId} />
      <RevenueByDay days={listDayTotals(figures.data, month, today)} teamId={teamId} />
    </Tile>
  );
}
