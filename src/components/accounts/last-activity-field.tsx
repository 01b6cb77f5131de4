import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DetailField } from "@/components/ui/detail-field";
import { useFormatter } from "@/contexts/formatter-context";
import { useRecords } from "@/hooks/data/use-records";

export function LastActivityField({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { data: events, status } = useRecords({
    collection: "activityEvents",
    filters: [["user_id", "==", userId]],
    sort: ["at", "desc"],
    limit: 1,
  });

  function formatValue(): string {
    if (!events) return t(status === "loading" ? "common.loading" : "errors.needsConnection");
    return events[0] ? formatDateTime(events[0].at) : t("accounts.users.noActivity");
  }
  return <DetailField label={t("accounts.users.lastActivity")} value={formatValue()} />;
}
