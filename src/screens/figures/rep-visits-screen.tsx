import { useNavigation } from "@react-navigation/native";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RepVisitsRow } from "@/components/figures/rep-visits-row";
import { PeriodCaption } from "@/components/figures/scope-caption";
import { ListTemplate } from "@/components/templates/list-template";
import type { FigureParams } from "@/hooks/figures/figure-records";
import { useFigures } from "@/hooks/figures/use-figures";
import { useRepSummaries } from "@/hooks/figures/use-rep-summaries";

export function RepVisitsScreen({ from, to, teamId }: FigureParams): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figures = useFigures({ from, to }, { teamId });
  const summaries = useRepSummaries(figures, { from, to }, teamId);
  return (
    <ListTemplate
      title={t("dashboard.visits.byRep")}
      query={summaries}
      banner={<PeriodCaption from={from} to={to} teamId={teamId} />}
      renderRow={(summary) => (
        <RepVisitsRow
          summary={summary}
          isSingleDay={from === to}
          onPress={() => navigation.navigate("FigureVisits", { from, to, teamId, ownerId: summary.id })}
        />
      )}
      formatCount={(count) => t("dashboard.repCount", { count })}
      empty={{ icon: IconRoute, title: t("dashboard.noReps"), description: t("dashboard.noRepsHint") }}
    />
  );
}
