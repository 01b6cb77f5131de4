import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "@/components/forms/field";
import type { Option } from "@/components/ui/option";
import { Select } from "@/components/ui/select";
import { useActor } from "@/contexts/account-context";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { usePersonName } from "@/hooks/use-people";
import { useTeamOptions } from "@/hooks/use-teams";
import { foldText, type Report, type Scope } from "@domain";

const UNFILTERED = "";

interface ScopeControlsProps {
  scope: Scope;
  report: Report | undefined;
  onChange: (scope: Scope) => void;
}

/** The team's members and anyone else in `report`, such as a rep who has changed team. Inactive people are last. */
function useRepOptions(scope: Scope, report: Report | undefined): Option[] {
  const { t } = useTranslation();
  const actor = useActor();
  const getPersonName = usePersonName();
  const profiles = useWorkingSet("profiles").data ?? [];
  const teamId = actor.role === "admin" ? scope.teamId : actor.team_id;
  const reportedIds = new Set([scope.ownerId, ...(report?.rows ?? []).map(({ id }) => id)]);
  const people = profiles.filter(({ id, team_id, anonymized }) => {
    const isMember = !anonymized && (teamId === undefined || team_id === teamId);
    return isMember || reportedIds.has(id);
  });
  return sortBy(people, [({ active }) => !active, ({ id }) => foldText(getPersonName(id))]).map(
    ({ id, active }) => ({
      value: id,
      label: getPersonName(id),
      description: active ? undefined : t("reports.inactive"),
    }),
  );
}

export function ScopeControls({ scope, report, onChange }: ScopeControlsProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useActor();
  const teamOptions = useTeamOptions();
  const repOptions = useRepOptions(scope, report);
  return (
    <View className="flex-row gap-2">
      {role === "admin" && (
        <View className="flex-1">
          <Field label={t("common.team")}>
            <Select
              label={t("common.team")}
              options={[{ value: UNFILTERED, label: t("reports.allTeams") }, ...teamOptions]}
              value={scope.teamId ?? UNFILTERED}
              onChange={(value) => onChange({ teamId: value === UNFILTERED ? undefined : value })}
            />
          </Field>
        </View>
      )}
      <View className="flex-1">
        <Field label={t("roles.rep")}>
          <Select
            label={t("roles.rep")}
            options={[{ value: UNFILTERED, label: t("reports.allReps") }, ...repOptions]}
            value={scope.ownerId ?? UNFILTERED}
            onChange={(value) => onChange({ ...scope, ownerId: value === UNFILTERED ? undefined : value })}
          />
        </Field>
      </View>
    </View>
  );
}
