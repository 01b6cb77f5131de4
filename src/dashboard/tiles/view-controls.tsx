import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MonthStepper } from "@/components/figures/month-stepper";
import { Select } from "@/components/ui/select";
import { useTeamOptions } from "@/hooks/use-teams";
import type { DashboardView } from "../use-dashboard-view";

const WHOLE_COMPANY = "";

export function TeamControl({ teamId, onTeamChange }: DashboardView): ReactElement | null {
  const { t } = useTranslation();
  const teamOptions = useTeamOptions();
  if (teamOptions.length === 0) return null;
  return (
    <Select
      label={t("common.team")}
      options={[{ value: WHOLE_COMPANY, label: t("dashboard.allTeams") }, ...teamOptions]}
      value={teamId ?? WHOLE_COMPANY}
      onChange={(value) => onTeamChange(value === WHOLE_COMPANY ? undefined : value)}
    />
  );
}

export function MonthControl({ month, isCurrentMonth, onMonthChange }: DashboardView): ReactElement {
  return <MonthStepper month={month} isNextDisabled={isCurrentMonth} onChange={onMonthChange} />;
}
