import IconRoute from "@tabler/icons-react-native/IconRoute";
import { orderBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PeriodCaption } from "@/components/figures/scope-caption";
import { ListTemplate } from "@/components/templates/list-template";
import { VisitRow } from "@/components/visits/visit-row";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useTotalCount } from "@/hooks/data/use-record-count";
import { useRecords } from "@/hooks/data/use-records";
import { buildFigureVisitsQuery, type FigureParams } from "@/hooks/figures/figure-records";
import { mapQueryState } from "@/lib/query-state";
import type { Visit } from "@domain";

/** The latest day first. Within a day, the visits made come in order, followed by the plans. */
function sortVisits(visits: Visit[]): Visit[] {
  return orderBy(
    visits,
    ["day", ({ check_in_at }) => check_in_at ?? Infinity, "plan_index"],
    ["desc", "asc", "asc"],
  );
}

export function FigureVisitsScreen(params: FigureParams): ReactElement {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatter();
  const query = buildFigureVisitsQuery(useActor(), params);
  const visits = useRecords(query);
  const totalCount = useTotalCount(query, visits);
  return (
    <ListTemplate
      title={t(params.outcome ? "dashboard.visits.withOrder" : "dashboard.visits.title")}
      query={mapQueryState(visits, sortVisits)}
      banner={<PeriodCaption {...params} />}
      getSectionTitle={params.from === params.to ? undefined : ({ day }) => formatLongDay(day)}
      renderRow={(visit) => <VisitRow visit={visit} omitsDay omitsRep={params.ownerId !== undefined} />}
      formatCount={(count) => t("dashboard.visits.count", { count })}
      totalCount={totalCount}
      empty={{
        icon: IconRoute,
        title: t("dashboard.visits.none"),
        description: t("dashboard.visits.emptyHint"),
      }}
    />
  );
}
