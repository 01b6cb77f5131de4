import { useNavigation } from "@react-navigation/native";
import IconUsersGroup from "@tabler/icons-react-native/IconUsersGroup";
import { orderBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useTeams } from "@/hooks/use-teams";
import { joinDetails } from "@/lib/format";
import { countBookedOrders, getBookedAmount, getMonthRange, sumFigures } from "@domain";
import { Tile } from "../tile";
import type { DashboardView } from "../use-dashboard-view";

export function TeamsTile({
  figures: { data: figures },
  month,
  isCompanyWide,
}: DashboardView): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const teams = useTeams();
  if (!isCompanyWide || !figures?.length || teams.length < 2) return null;

  const monthRange = getMonthRange(month);
  const rows = teams.map((team) => {
    const teamFigures = figures.filter(({ team_id }) => team_id === team.id);
    return { team, totals: sumFigures(teamFigures, monthRange) };
  });

  return (
    <Tile
      title={t("dashboard.byTeam")}
      icon={IconUsersGroup}
      tone="neutral"
      countText={t("dashboard.booked")}
    >
      {orderBy(rows, [({ totals }) => getBookedAmount(totals)], ["desc"]).map(({ team, totals }) => (
        <ListRow
          key={team.id}
          title={team.name}
          subtitle={joinDetails(
            t("orders.count", { count: countBookedOrders(totals) }),
            totals.awaiting_order_count > 0 &&
              t("dashboard.awaitingAmount", { amount: formatMoney(totals.awaiting_amount) }),
          )}
          trailing={
            <Text variant="label" className="font-bold">
              {formatMoney(getBookedAmount(totals))}
            </Text>
          }
          onPress={() => navigation.navigate("Leaderboard", { ...monthRange, teamId: team.id })}
        />
      ))}
    </Tile>
  );
}
