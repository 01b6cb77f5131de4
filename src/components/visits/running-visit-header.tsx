import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { HeaderCard } from "@/components/ui/header-card";
import { useFormatter } from "@/contexts/formatter-context";
import { useNow } from "@/contexts/time-context";
import { useDistanceText } from "@/hooks/visits/use-distance-text";
import type { Visit } from "@domain";
import { VisitFlagBadges } from "./visit-badges";

export function RunningVisitHeader({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const now = useNow();
  const distanceText = useDistanceText(visit);
  const checkInAt = visit.check_in_at ?? now;
  return (
    <HeaderCard
      title={visit.customer_name}
      subtitle={compact([t("visits.since", { time: formatTime(checkInAt) }), distanceText]).join("\n")}
      leading={<Avatar name={visit.customer_name} variant="header" />}
      trailing={<Badge tone="info" label={formatDuration(now - checkInAt)} />}
    >
      <VisitFlagBadges visit={visit} />
      <UnsentMark recordId={visit.id} />
    </HeaderCard>
  );
}
