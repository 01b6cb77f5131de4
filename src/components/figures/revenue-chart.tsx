import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useTheme } from "@/contexts/theme-context";
import { getBookedAmount, type DayKey, type DayTotals } from "@domain";
import { AXIS_SECTION_COUNT, formatAxisValue, getAxisStep } from "./chart-axis";

const PLOT_HEIGHT = 110;
const AXIS_WIDTH = 40;
const AXIS_FONT_SIZE = 12;
const MAX_DAY_LABEL_COUNT = 11;

interface RevenueChartProps {
  /** From the first of a month, without gaps. */
  days: DayTotals[];
  selectedDay: DayKey;
  onSelectDay: (day: DayKey) => void;
}

function RevenueLine({ days, selectedDay, width }: RevenueChartProps & { width: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const lineColor = colors["success-accent"];
  const points = days.map(({ day, totals }) => ({
    value: getBookedAmount(totals) / 100,
    hideDataPoint: day !== selectedDay,
  }));
  const axisStep = getAxisStep(Math.max(...points.map(({ value }) => value)));
  const dayWidth = width / days.length;
  return (
    <LineChart
      areaChart
      disableScroll
      data={points}
      width={width}
      height={PLOT_HEIGHT}
      spacing={dayWidth}
      initialSpacing={dayWidth / 2}
      endSpacing={0}
      maxValue={axisStep * AXIS_SECTION_COUNT}
      noOfSections={AXIS_SECTION_COUNT}
      yAxisLabelTexts={range(AXIS_SECTION_COUNT + 1).map((index) => formatAxisValue(index * axisStep, t))}
      yAxisLabelWidth={AXIS_WIDTH}
      // The chart has no `maxFontSizeMultiplier`, and truncates a label that exceeds `AXIS_WIDTH`.
      yAxisTextStyle={{ color: colors.neutral, fontSize: AXIS_FONT_SIZE / fontScale }}
      yAxisThickness={0}
      xAxisColor={colors.border}
      rulesType="solid"
      rulesColor={colors.border}
      color={lineColor}
      dataPointsColor={lineColor}
      dataPointsRadius={5}
      startFillColor={lineColor}
      endFillColor={lineColor}
      startOpacity={0.25}
      endOpacity={0.05}
    />
  );
}

/** One button over each day of the line. Unlike the chart's own pointer, they reach screen readers. */
function DayColumns({ days, selectedDay, onSelectDay }: RevenueChartProps): ReactElement {
  const { formatDay, formatMoney } = useFormatter();
  const labelInterval = Math.ceil(days.length / MAX_DAY_LABEL_COUNT);
  return (
    <View className="absolute bottom-0 right-0 top-0 flex-row" style={{ left: AXIS_WIDTH }}>
      {days.map(({ day, totals }, index) => (
        <Pressable
          key={day}
          role="button"
          aria-label={`${formatDay(day)}: ${formatMoney(getBookedAmount(totals))}`}
          onPress={() => onSelectDay(day)}
          className="flex-1 items-center pb-7 pt-1.5"
        >
          {day === selectedDay && <View className="w-px flex-1 bg-success-accent opacity-50" />}
          {index % labelInterval === 0 && (
            <Text
              variant="caption"
              color="neutral"
              maxFontSizeMultiplier={1.2}
              className="pointer-events-none absolute bottom-0 w-6 text-center"
            >
              {index + 1}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}

export function RevenueChart(props: RevenueChartProps): ReactElement {
  const [plotWidth, setPlotWidth] = useState(0);
  return (
    <View
      className="h-[144px]"
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - AXIS_WIDTH)}
    >
      <View aria-hidden className="pointer-events-none">
        {plotWidth > 0 && <RevenueLine {...props} width={plotWidth} />}
      </View>
      <DayColumns {...props} />
    </View>
  );
}
