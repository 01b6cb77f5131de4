import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "@/components/forms/field";
import { ListToolbar } from "@/components/templates/list-toolbar";
import { DateSelect } from "@/components/ui/date-select";
import { useToday } from "@/contexts/time-context";
import { getPeriodRange, RANGE_PRESETS, setRangeBound, type ReportPeriod } from "@domain";

const RANGE_BOUNDS = ["from", "to"] as const;

interface PeriodControlsProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodControls({ period, onChange }: PeriodControlsProps): ReactElement {
  const { t } = useTranslation();
  const dayRange = getPeriodRange(period, useToday());
  return (
    <>
      <ListToolbar
        mainFilter={{
          label: t("reports.period"),
          options: RANGE_PRESETS.map((value) => ({ value, label: t(`reports.presets.${value}`) })),
          value: typeof period === "string" ? period : null,
          onChange,
        }}
      />
      <View className="flex-row gap-2">
        {RANGE_BOUNDS.map((bound) => (
          <View key={bound} className="flex-1">
            <Field label={t(`reports.columns.${bound}`)}>
              <DateSelect
                mode="date"
                label={t(`reports.columns.${bound}`)}
                value={dayRange[bound]}
                onChange={(day) => onChange(setRangeBound(dayRange, bound, day))}
              />
            </Field>
          </View>
        ))}
      </View>
    </>
  );
}
