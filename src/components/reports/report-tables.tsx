import IconChartBar from "@tabler/icons-react-native/IconChartBar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "@/components/templates/query-fallback";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import type { QueryState } from "@/lib/query-state";
import { isReportEmpty, type Report, type ReportFilter } from "@domain";
import { ReportTable } from "./report-table";
import { useReportTables } from "./use-report-tables";

interface ReportTablesProps {
  query: QueryState<Report>;
  filter: ReportFilter;
}

export function ReportTables({ query, filter }: ReportTablesProps): ReactElement {
  const { t } = useTranslation();
  const tables = useReportTables(filter);
  const report = query.data;
  if (!report) {
    return (
      <Card>
        <QueryFallback query={query} />
      </Card>
    );
  }
  if (isReportEmpty(report)) {
    return (
      <Card className="grow">
        <EmptyState icon={IconChartBar} title={t("reports.empty")} description={t("reports.emptyHint")} />
      </Card>
    );
  }
  return (
    <>
      {tables.map((table) => (
        <ReportTable key={table.title} table={table} report={report} />
      ))}
    </>
  );
}
