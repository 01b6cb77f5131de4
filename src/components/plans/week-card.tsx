import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { joinDetails } from "@/lib/format";
import { mergeClasses } from "@/lib/merge-classes";
import { addDays, DAYS_PER_WEEK, getWeekRange, type DayKey } from "@domain";

const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"] as const;

interface DayButtonProps {
  day: DayKey;
  weekdayText: string;
  visitCount: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ day, weekdayText, visitCount, isSelected, onPress }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatter();
  const isToday = day === useToday();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatLongDay(day),
        isToday && t("common.today"),
        visitCount !== undefined && t("visits.count", { count: visitCount }),
      )}
      onPress={onPress}
      className={mergeClasses(
        "flex-1 items-center rounded-md border border-card py-1 active:opacity-70",
        isToday && "border-success-accent",
        isSelected && "border-success-fill bg-success-fill",
      )}
    >
      <Text variant="caption" color={isSelected ? "on-fill" : "neutral"} maxFontSizeMultiplier={1.3}>
        {weekdayText}
      </Text>
      <Text variant="heading" color={isSelected ? "on-fill" : "foreground"} maxFontSizeMultiplier={1.3}>
        {new Date(day).getUTCDate()}
      </Text>
      <View
        className={mergeClasses(
          "h-1.5 w-1.5 rounded-full",
          Boolean(visitCount) && (isSelected ? "bg-on-fill" : "bg-success-accent"),
        )}
      />
    </Pressable>
  );
}

interface WeekCardProps {
  selectedDay: DayKey;
  countVisits: (day: DayKey) => number | undefined;
  onSelect: (day: DayKey) => void;
  /** Shown under the days. */
  children: ReactNode;
}

/** The week of `selectedDay`, with a dot on each day that has visits. */
export function WeekCard({ selectedDay, countVisits, onSelect, children }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  const week = getWeekRange(selectedDay);
  const weekText = `${formatDay(week.from)} – ${formatDay(week.to)}`;

  function shiftWeek(weekCount: number): void {
    const monday = addDays(week.from, weekCount * DAYS_PER_WEEK);
    onSelect(monday === getWeekRange(today).from ? today : monday);
  }

  return (
    <Card>
      <View className="flex-row items-center">
        <IconButton icon={IconChevronLeft} label={t("plans.previousWeek")} onPress={() => shiftWeek(-1)} />
        <Text role="heading" variant="heading" className="flex-1 text-center">
          {weekText}
        </Text>
        <IconButton icon={IconChevronRight} label={t("plans.nextWeek")} onPress={() => shiftWeek(1)} />
      </View>
      <View role="radiogroup" aria-label={weekText} className="flex-row px-1.5 pb-1.5">
        {WEEKDAYS.map((weekday, index) => {
          const day = addDays(week.from, index);
          return (
            <DayButton
              key={weekday}
              day={day}
              weekdayText={t(`plans.weekdays.${weekday}`)}
              visitCount={countVisits(day)}
              isSelected={day === selectedDay}
              onPress={() => onSelect(day)}
            />
          );
        })}
      </View>
      {children}
    </Card>
  );
}
