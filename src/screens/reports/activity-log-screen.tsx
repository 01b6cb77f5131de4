import IconHistory from "@tabler/icons-react-native/IconHistory";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityRow } from "@/components/reports/activity-row";
import { FilterCaption } from "@/components/reports/filter-caption";
import { ListTemplate } from "@/components/templates/list-template";
import { useTotalCount } from "@/hooks/data/use-record-count";
import { PAGE_SIZE, useRecords } from "@/hooks/data/use-records";
import { buildActivityQuery } from "@/hooks/reports/queries";
import { useReportRequest } from "@/hooks/reports/use-report-request";
import { useRelativeDay } from "@/hooks/use-relative-day";
import { ACTIVITY_KINDS, getDayKey, type ActivityKind, type ReportFilter } from "@domain";

const CATEGORIES = ["all", "visits", "orders", "tasks", "customers", "signIns"] as const;
type Category = (typeof CATEGORIES)[number];

const CATEGORY_KINDS: Record<Category, readonly ActivityKind[]> = {
  all: ACTIVITY_KINDS,
  visits: ["visit_start", "visit_end"],
  orders: ["order_submit", "order_decision"],
  tasks: ["task_done"],
  customers: ["customer_add"],
  signIns: ["sign_in"],
};

export function ActivityLogScreen(filter: ReportFilter): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDay();
  const request = useReportRequest(filter);
  const [category, setCategory] = useState<Category>("all");
  const query = { ...buildActivityQuery(request, CATEGORY_KINDS[category]), limit: PAGE_SIZE };
  const events = useRecords(query);
  const totalCount = useTotalCount(query, events);
  return (
    <ListTemplate
      title={t("reports.activity.title")}
      query={events}
      mainFilter={{
        label: t("common.show"),
        options: CATEGORIES.map((value) => ({ value, label: t(`reports.activity.categories.${value}`) })),
        value: category,
        onChange: setCategory,
      }}
      banner={<FilterCaption {...filter} />}
      getSectionTitle={({ at }) => formatRelativeDay(getDayKey(at, request.timeZone))}
      renderRow={(event) => <ActivityRow event={event} />}
      formatCount={(count) => t("reports.activity.count", { count })}
      totalCount={totalCount}
      empty={{
        icon: IconHistory,
        title: t("reports.activity.empty"),
        description: t("reports.activity.emptyHint"),
      }}
    />
  );
}
