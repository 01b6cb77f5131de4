import { useNavigation } from "@react-navigation/native";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PeriodControls } from "@/components/reports/period-controls";
import { ReportTables } from "@/components/reports/report-tables";
import { ScopeControls } from "@/components/reports/scope-controls";
import { ShareCsvButton } from "@/components/reports/share-csv-button";
import { Screen } from "@/components/templates/screen";
import { ScrollContent } from "@/components/templates/scroll-content";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useToday } from "@/contexts/time-context";
import { useReport } from "@/hooks/reports/use-report";
import {
  countRangeDays,
  getPeriodRange,
  isReportableRange,
  LIMITS,
  type ReportPeriod,
  type Scope,
} from "@domain";

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<ReportPeriod>("thisMonth");
  const [scope, setScope] = useState<Scope>({});
  const filter = { ...getPeriodRange(period, useToday()), ...scope };
  const report = useReport(filter);
  const isValid = isReportableRange(filter);

  return (
    <Screen title={t("tabs.Reports")} query={report}>
      <ScrollContent onRefresh={report.refetch}>
        <View className="gap-2">
          <PeriodControls period={period} onChange={setPeriod} />
          <ScopeControls scope={scope} report={report.data} onChange={setScope} />
        </View>
        {isValid ? (
          <>
            <View className="flex-row gap-2">
              <Button
                variant="outline"
                size="small"
                icon={IconHistory}
                label={t("reports.activity.title")}
                onPress={() => navigation.navigate("ActivityLog", filter)}
                className="flex-1"
              />
              <ShareCsvButton filter={filter} />
            </View>
            <ReportTables query={report} filter={filter} />
          </>
        ) : (
          <Notice
            tone="danger"
            title={t("reports.rangeTooLong", { limit: LIMITS.reportDayCount })}
            message={t("reports.rangeTooLongHint", { dayCount: countRangeDays(filter) })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
