import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterButton, FilterChips, type ListFilter } from "@/components/templates/list-filters";
import { ChoiceGroup } from "@/components/ui/choice-group";

const TASK_SCOPES = ["mine", "team"] as const;
export type TaskScope = (typeof TASK_SCOPES)[number];

interface TaskScopeBarProps {
  scope: TaskScope;
  onChange: (scope: TaskScope) => void;
  /** Offered for the "team" scope. */
  personFilter: ListFilter;
}

export function TaskScopeBar({ scope, onChange, personFilter }: TaskScopeBarProps): ReactElement {
  const { t } = useTranslation();
  const options = TASK_SCOPES.map((value) => ({ value, label: t(`tasks.scopes.${value}`) }));
  return (
    <>
      <View className="min-h-12 flex-row items-center gap-2">
        <View className="flex-1">
          <ChoiceGroup label={t("tasks.scope")} options={options} value={scope} onChange={onChange} />
        </View>
        {scope === "team" && <FilterButton filters={[personFilter]} />}
      </View>
      {scope === "team" && <FilterChips filters={[personFilter]} />}
    </>
  );
}
