import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { foldText, type Team } from "@domain";
import { useWorkingSet } from "./data/use-working-set";

export function useTeams(): Team[] {
  const teams = useWorkingSet("teams").data;
  return useMemo(() => sortBy(teams ?? [], [({ name }) => foldText(name)]), [teams]);
}

export function useTeamName(): (teamId: string | null) => string {
  const { t } = useTranslation();
  const teams = useTeams();
  return (teamId) =>
    teamId === null ? t("common.noTeam") : (teams.find(({ id }) => id === teamId)?.name ?? t("common.team"));
}

export function useTeamOptions(): { value: string; label: string }[] {
  return useTeams().map(({ id, name }) => ({ value: id, label: name }));
}
