import { useTranslation } from "react-i18next";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { countDaysBetween, type DayKey } from "@domain";

/** Returns a formatter of day headings: "Yesterday", "Today", "Tomorrow" or "Thursday 7 January". */
export function useRelativeDay(): (day: DayKey) => string {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatter();
  const today = useToday();
  return (day) => {
    const dayOffset = countDaysBetween(today, day);
    if (dayOffset === -1) return t("common.yesterday");
    if (dayOffset === 0) return t("common.today");
    return dayOffset === 1 ? t("common.tomorrow") : formatLongDay(day);
  };
}
