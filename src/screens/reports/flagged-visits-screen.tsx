import IconFlag from "@tabler/icons-react-native/IconFlag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { FilterCaption } from "@/components/reports/filter-caption";
import { ListTemplate } from "@/components/templates/list-template";
import { Text } from "@/components/ui/text";
import { VisitRow } from "@/components/visits/visit-row";
import { PAGE_SIZE, useRecords } from "@/hooks/data/use-records";
import { figureParamsSchema } from "@/hooks/figures/figure-records";
import { useFigures } from "@/hooks/figures/use-figures";
import { buildFlaggedVisitsQuery } from "@/hooks/reports/queries";
import { useReportRequest } from "@/hooks/reports/use-report-request";
import { useRelativeDay } from "@/hooks/use-relative-day";
import { mapQueryState } from "@/lib/query-state";
import type { RouteProps } from "@/navigation/types";
import {
  isDistantCheckIn,
  MAX_CHECK_IN_DISTANCE_METERS,
  REPORT_FLAGS,
  sumFigures,
  type ReportFilter,
  type ReportFlag,
} from "@domain";
import { NotFoundScreen } from "../not-found-screen";

const paramsSchema = figureParamsSchema.extend({ flag: z.enum(REPORT_FLAGS) });

function FlaggedVisitList({ flag, ...filter }: ReportFilter & { flag: ReportFlag }): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDay();
  const figures = useFigures(filter, filter).data;
  const visits = useRecords({ ...buildFlaggedVisitsQuery(useReportRequest(filter), flag), limit: PAGE_SIZE });
  return (
    <ListTemplate
      title={t(`reports.flags.titles.${flag}`)}
      query={flag === "distant" ? mapQueryState(visits, (data) => data.filter(isDistantCheckIn)) : visits}
      banner={
        <View className="gap-0.5">
          <FilterCaption {...filter} />
          <Text variant="caption" color="neutral">
            {t(`reports.flags.hints.${flag}`, { meters: MAX_CHECK_IN_DISTANCE_METERS })}
          </Text>
        </View>
      }
      getSectionTitle={({ day }) => formatRelativeDay(day)}
      renderRow={(visit) => <VisitRow visit={visit} omitsDay omitsRep={filter.ownerId !== undefined} />}
      formatCount={(count) => t("visits.count", { count })}
      totalCount={figures && sumFigures(figures, filter)[`${flag}_visit_count`]}
      empty={{ icon: IconFlag, title: t("reports.flags.none") }}
    />
  );
}

export function FlaggedVisitsScreen({ route }: RouteProps<"FlaggedVisits">): ReactElement {
  const params = paramsSchema.safeParse(route.params).data;
  return params ? <FlaggedVisitList {...params} /> : <NotFoundScreen />;
}
