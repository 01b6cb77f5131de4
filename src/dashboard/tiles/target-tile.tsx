import { useNavigation } from "@react-navigation/native";
import IconTargetArrow from "@tabler/icons-react-native/IconTargetArrow";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { TargetProgress } from "@/components/figures/target-progress";
import { QueryFallback } from "@/components/templates/query-fallback";
import { useFormatter } from "@/contexts/formatter-context";
import { useTargets } from "@/hooks/targets/use-targets";
import { addMonths, getMonthRange, sumFigures } from "@domain";
import { Tile } from "../tile";
import type { DashboardView } from "../use-dashboard-view";

function TargetTile({ month, teamId, figures }: DashboardView): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const navigation = useNavigation();
  const targets = useTargets(month, { teamId });
  const monthRange = getMonthRange(month);
  return (
    <Tile
      title={t("dashboard.monthTarget", { month: formatMonth(month) })}
      icon={IconTargetArrow}
      tone="success"
    >
      {figures.data && targets.data ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate("FigureOrders", { ...monthRange, teamId, measure: "approved" })}
          className="p-3 active:bg-muted"
        >
          <TargetProgress
            month={month}
            totals={sumFigures(figures.data, monthRange)}
            targetAmount={targets.data.length === 0 ? null : sumBy(targets.data, ({ amount }) => amount)}
          />
        </Pressable>
      ) : (
        <QueryFallback query={figures.data ? targets : figures} isCompact />
      )}
    </Tile>
  );
}

export function OwnTargetTile(view: DashboardView): ReactElement {
  // Caches the next target, since the next month may begin without a connection.
  useTargets(addMonths(view.month, 1));
  return <TargetTile {...view} />;
}

/** Not shown for the whole company, whose total would cost a read per rep each time Home opens. */
export function TeamTargetTile(view: DashboardView): ReactElement | null {
  return view.isCompanyWide || !view.figures.data ? null : <TargetTile {...view} />;
}
