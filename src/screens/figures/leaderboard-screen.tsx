import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LeaderboardRow } from "@/components/figures/leaderboard-row";
import { ScopeCaption } from "@/components/figures/scope-caption";
import { ListTemplate } from "@/components/templates/list-template";
import { useFormatter } from "@/contexts/formatter-context";
import type { FigureParams } from "@/hooks/figures/figure-records";
import { useFigures } from "@/hooks/figures/use-figures";
import { useRepSummaries } from "@/hooks/figures/use-rep-summaries";
import { useTargets } from "@/hooks/targets/use-targets";
import { mapQueryState } from "@/lib/query-state";
import { getMonthKey, rankReps } from "@domain";

export function LeaderboardScreen({ from, to, teamId }: FigureParams): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const month = getMonthKey(from);
  const targets = useTargets(month, { teamId });
  const figures = useFigures({ from, to }, { teamId });
  const rows = mapQueryState(useRepSummaries(figures, { from, to }, teamId), (summaries) =>
    rankReps(summaries).map((summary, index) => ({ ...summary, rank: index + 1 })),
  );
  return (
    <ListTemplate
      title={t("dashboard.leaderboard")}
      query={rows}
      banner={
        <ScopeCaption
          scope={{ teamId }}
          detail={t("dashboard.totals.bookedIn", { month: formatMonth(month) })}
        />
      }
      renderRow={(row) => (
        <LeaderboardRow rank={row.rank} summary={row} targets={targets.data} month={month} teamId={teamId} />
      )}
      formatCount={(count) => t("dashboard.repCount", { count })}
      empty={{ icon: IconTrophy, title: t("dashboard.noReps"), description: t("dashboard.noRepsHint") }}
    />
  );
}
