import { useNavigation } from "@react-navigation/native";
import IconTargetArrow from "@tabler/icons-react-native/IconTargetArrow";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { getMonthRange, sumFigures, type Cents } from "@domain";
import { TargetProgress } from "@/components/figures/target-progress";
import { QueryFallback } from "@/components/templates/query-fallback";
import { useFormatter } from "@/contexts/formatter-context";
import { useOwnTarget } from "@/hooks/targets/use-own-target";
import { useTargets } from "@/hooks/targets/use-targets";
import { mapQueryState, type QueryState } from "@/lib/query-state";
import { Tile } from "../tile";
import type { DashboardView } from "../use-dashboard-view";

interface TargetTileProps extends DashboardView {
  targetAmount: QueryState<Cents | null>;
}

function TargetTile({ month, teamId, figures, targetAmount }: TargetTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const navigation = useNavigation();
  const monthRange = getMonthRange(month);
  return (
    <Tile
      title={t("dashboard.monthTarget", { month: formatMonth(month) })}
      icon={IconTargetArrow}
      tone="success"
    >
      {figures.data && targetAmount.data !== undefined ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate("FigureOrders", { ...monthRange, teamId, measure: "approved" })}
          className="p-3 active:bg-muted"
        >
          <TargetProgress
            month={month}
            totals={sumFigures(figures.data, monthRange)}
            targetAmount={targetAmount.data}
          />
        </Pressable>
      ) : (
        <QueryFallback query={figures.data ? targetAmount : figures} isCompact />
      )}
    </Tile>
  );
}

export function OwnTargetTile(view: DashboardView): ReactElement {
  const targetAmount = mapQueryState(useOwnTarget(view.month), (target) => target?.amount ?? null);
  return <TargetTile {...view} targetAmount={targetAmount} />;
}

/** Not shown for the whole company, whose total would cost a read per rep each time Home opens. */
export function TeamTargetTile(view: DashboardView): ReactElement | null {
  const { month, teamId, isCompanyWide, figures } = view;
  const targets = useTargets(month, { teamId }, { isEnabled: !isCompanyWide });
  if (isCompanyWide || !figures.data) return null;

  const targetAmount = mapQueryState(targets, (data) =>
    data.length === 0 ? null : sumBy(data, ({ amount }) => amount),
  );
  return <TargetTile {...view} targetAmount={targetAmount} />;
}
