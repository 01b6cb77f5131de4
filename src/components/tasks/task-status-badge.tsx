import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/colors";
import type { TaskStatus } from "@domain";

type ShownStatus = TaskStatus | "overdue";

const STATUS_TONES: Record<ShownStatus, Tone> = {
  open: "neutral",
  in_progress: "info",
  done: "success",
  cancelled: "neutral",
  overdue: "danger",
};

export function TaskStatusBadge({ status }: { status: ShownStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`tasks.statuses.${status}`)} />;
}
