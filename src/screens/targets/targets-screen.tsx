import IconTargetArrow from "@tabler/icons-react-native/IconTargetArrow";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MonthStepper } from "@/components/figures/month-stepper";
import { TargetsForm } from "@/components/targets/targets-form";
import { QueryFallback } from "@/components/templates/query-fallback";
import { Screen } from "@/components/templates/screen";
import { ScrollContent } from "@/components/templates/scroll-content";
import { EmptyState } from "@/components/ui/empty-state";
import { useToday } from "@/contexts/time-context";
import { useEditableTargets } from "@/hooks/targets/use-editable-targets";
import { getMonthKey } from "@domain";

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonthKey(today));
  const query = useEditableTargets(month);
  if (query.data?.reps.length)
    return <TargetsForm key={month} {...query.data} month={month} onMonthChange={setMonth} />;

  return (
    <Screen title={t("targets.title")}>
      <ScrollContent>
        <MonthStepper month={month} onChange={setMonth} />
        {query.data ? (
          <EmptyState
            icon={IconTargetArrow}
            title={t("dashboard.noReps")}
            description={t("targets.noRepsHint")}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
