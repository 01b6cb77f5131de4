import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import { countVisits, type RepSummary } from "@domain";

interface RepVisitsRowProps {
  summary: RepSummary;
  isSingleDay: boolean;
  onPress: () => void;
}

export function RepVisitsRow({
  summary: { id, totals, lastActivityAt },
  isSingleDay,
  onPress,
}: RepVisitsRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatter();
  const name = usePersonName()(id);
  const formatInstant = isSingleDay ? formatTime : formatDateTime;
  const visitCount = countVisits(totals);
  return (
    <ListRow
      title={name}
      subtitle={
        lastActivityAt === null
          ? t("dashboard.visits.noActivity")
          : t("dashboard.visits.lastActivity", { time: formatInstant(lastActivityAt) })
      }
      leading={<Avatar name={name} />}
      trailing={
        <>
          <Text variant="label" color={visitCount === 0 ? "neutral" : "foreground"}>
            {visitCount === 0
              ? t("dashboard.visits.none")
              : t("dashboard.visits.done", { done: totals.completed_visit_count, count: visitCount })}
          </Text>
          {totals.in_progress_visit_count > 0 && <Badge tone="info" label={t("dashboard.visits.visiting")} />}
        </>
      }
      onPress={onPress}
    >
      {totals.missed_visit_count > 0 && (
        <Text variant="caption" color="danger">
          {t("dashboard.visits.missed", { count: totals.missed_visit_count })}
        </Text>
      )}
    </ListRow>
  );
}
