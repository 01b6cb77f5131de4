import { round } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { useFigures } from "@/hooks/figures/use-figures";
import { addMonths, getBookedChange, getMonthKey, getMonthRange, type Figures, type MonthKey } from "@domain";

interface BookedChangeProps {
  /** Of `month`. The previous month's are requested only once these are in, so that they cannot delay them. */
  figures: Figures[];
  month: MonthKey;
  teamId: string | undefined;
}

export function BookedChange({ figures, month, teamId }: BookedChangeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const today = useToday();
  const previousFigures = useFigures(getMonthRange(addMonths(month, -1)), { teamId }).data ?? [];
  const change = getBookedChange([...previousFigures, ...figures], month, today);
  if (change === null) return null;

  const isDecrease = round(change, 2) < 0;
  const percent = `${isDecrease ? "−" : "+"}${formatPercent(Math.abs(change))}`;
  const comparison = month === getMonthKey(today) ? "sameDaysChange" : "monthChange";
  return (
    <Text variant="label" color={isDecrease ? "warning" : "success"} className="px-3 pt-3">
      {t(`dashboard.totals.${comparison}`, { percent })}
    </Text>
  );
}
