import IconTargetArrow from "@tabler/icons-react-native/IconTargetArrow";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getMonthRange, sumFigures } from "@domain";
import { TargetProgress } from "@/components/figures/target-progress";
import { QueryFallback } from "@/components/templates/query-fallback";
import { CardBody } from "@/components/ui/card";
import { useFormatter } from "@/contexts/formatter-context";
import { useOwnTarget } from "@/hooks/targets/use-own-target";
import { Tile } from "../tile";
import type { DashboardView } from "../use-dashboard-view";

export function OwnTargetTile({ month, figures }: DashboardView): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const target = useOwnTarget(month);
  return (
    <Tile
      title={t("dashboard.monthTarget", { month: formatMonth(month) })}
      icon={IconTargetArrow}
      tone="success"
    >
      {figures.data && target.data !== undefined ? (
        <CardBody>
          <TargetProgress
            month={month}
            totals={sumFigures(figures.data, getMonthRange(month))}
            targetAmount={target.data?.amount ?? null}
          />
        </CardBody>
      ) : (
        <QueryFallback query={figures.data ? target : figures} isCompact />
      )}
    </Tile>
  );
}
