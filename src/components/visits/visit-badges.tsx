import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/colors";
import { useVisitFlags } from "@/hooks/visits/use-visit-flags";
import type { Visit, VisitStatus } from "@domain";

const VISIT_STATUS_TONES: Record<VisitStatus, Tone> = {
  planned: "neutral",
  in_progress: "info",
  completed: "success",
  missed: "danger",
};

export function VisitStatusBadge({ visit: { status } }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={VISIT_STATUS_TONES[status]} label={t(`visits.statuses.${status}`)} />;
}

export function VisitFlagBadges({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const flags = useVisitFlags(visit);
  if (flags.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1">
      {flags.map((flag) => (
        <Badge
          key={flag}
          tone={flag === "locating" ? "neutral" : "warning"}
          label={t(`visits.flags.${flag}`)}
        />
      ))}
    </View>
  );
}
