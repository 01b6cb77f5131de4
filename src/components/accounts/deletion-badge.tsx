import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { useCompany } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { countDeletionDaysLeft, type DeletionRequest } from "@domain";

const URGENT_DAY_COUNT = 7;

/** The days left for an open request, otherwise its status. */
export function DeletionBadge({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const daysLeft = countDeletionDaysLeft(request, useToday(), useCompany().time_zone);
  const { status } = request;

  if (status !== "open")
    return (
      <Badge label={t(`accounts.deletion.${status}`)} tone={status === "done" ? "success" : "neutral"} />
    );
  if (daysLeft < 0)
    return <Badge label={t("accounts.deletion.daysOverdue", { count: -daysLeft })} tone="danger" />;
  return (
    <Badge
      label={t("accounts.deletion.daysLeft", { count: daysLeft })}
      tone={daysLeft <= URGENT_DAY_COUNT ? "danger" : "warning"}
    />
  );
}
