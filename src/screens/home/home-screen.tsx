import type { ReactElement } from "react";
import { LiveIndicator } from "@/components/figures/live-indicator";
import { Screen } from "@/components/templates/screen";
import { ScrollContent } from "@/components/templates/scroll-content";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { PRESETS } from "@/dashboard/presets";
import { useDashboardView } from "@/dashboard/use-dashboard-view";
import { useScopeName } from "@/hooks/figures/use-scope-name";
import { isSupervisor } from "@domain";

export function HomeScreen(): ReactElement {
  const { formatLongDay } = useFormatter();
  const actor = useActor();
  const today = useToday();
  const view = useDashboardView();
  const scopeName = useScopeName({ teamId: view.teamId });
  const headerProps = isSupervisor(actor)
    ? { title: scopeName, headerActions: <LiveIndicator query={view.figures} /> }
    : { title: formatLongDay(today), query: view.figures };

  return (
    <Screen {...headerProps}>
      <ScrollContent onRefresh={view.figures.refetch}>
        {PRESETS[actor.role].map((PresetTile, index) => (
          <PresetTile key={index} {...view} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
