import { useNavigation } from "@react-navigation/native";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LeaderboardRow } from "@/components/figures/leaderboard-row";
import { useRepSummaries } from "@/hooks/figures/use-rep-summaries";
import { useTargets } from "@/hooks/targets/use-targets";
import { getMonthRange, rankReps } from "@domain";
import { Tile } from "../tile";
import type { DashboardView } from "../use-dashboard-view";

const LEADER_COUNT = 5;

export function LeaderboardTile({
  figures,
  month,
  teamId,
  isCompanyWide,
}: DashboardView): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const monthRange = getMonthRange(month);
  const leaders = rankReps(useRepSummaries(figures, monthRange, teamId).data ?? []).slice(0, LEADER_COUNT);
  // A team's targets are already loaded for its target tile.
  const targetScope = isCompanyWide ? { repIds: leaders.map(({ id }) => id) } : { teamId };
  const targets = useTargets(month, targetScope, { isEnabled: leaders.length > 0 });
  if (leaders.length === 0) return null;

  return (
    <Tile
      title={t("dashboard.leaderboard")}
      icon={IconTrophy}
      tone="warning"
      countText={t("dashboard.booked")}
      onSeeAll={() => navigation.navigate("Leaderboard", { ...monthRange, teamId })}
    >
      {leaders.map((summary, index) => (
        <LeaderboardRow
          key={summary.id}
          rank={index + 1}
          summary={summary}
          targets={targets.data}
          month={month}
          teamId={teamId}
        />
      ))}
    </Tile>
  );
}
