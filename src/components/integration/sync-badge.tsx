import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/colors";
import type { SyncPhase } from "@domain";

const PHASE_TONES: Record<SyncPhase, Tone> = {
  held: "neutral",
  sending: "info",
  retrying: "warning",
  failed: "danger",
  synced: "success",
};

export function SyncBadge({ phase }: { phase: SyncPhase }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={PHASE_TONES[phase]} label={t(`integration.phases.${phase}`)} />;
}
