import type { ReactElement } from "react";
import { Screen } from "@/components/templates/screen";
import { ScrollContent } from "@/components/templates/scroll-content";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { PRESETS } from "@/dashboard/presets";
import { useDashboardView } from "@/dashboard/use-dashboard-view";

export function HomeScreen(): ReactElement {
  const { formatLongDay } = useFormatter();
  const actor = useActor();
  const today = useToday();
  const view = useDashboardView();
  return (
    <Screen title={formatLongDay(today)} query={view.figures}>
      <ScrollContent onRefresh={view.figures.refetch}>
        {PRESETS[actor.role].map((PresetTile, index) => (
          <PresetTile key={index} {...view} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
