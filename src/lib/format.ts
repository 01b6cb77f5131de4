import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { parseISO } from "date-fns/parseISO";
import { upperFirst } from "es-toolkit";
import {
  getDayKey,
  getTimeOfDay,
  MINUTE_MS,
  type Cents,
  type Company,
  type DayKey,
  type Instant,
  type Locale,
  type MonthKey,
} from "@domain";

const DATE_LOCALES = { en: enGB, es };
const LONG_YEAR_PATTERNS = { en: "yyyy", es: "'de' yyyy" };
const LONG_DAY_PATTERNS = { en: "EEEE d MMMM", es: "EEEE d 'de' MMMM" };

/** Dates and times are in the company's time zone. The year is shown only when it is not the current one. */
export interface Formatter {
  /** "$1,234.50" */
  formatMoney: (cents: Cents) => string;
  /** "1,234.5" */
  formatNumber: (value: number) => string;
  /** 0.28 gives "28%". */
  formatPercent: (fraction: number) => string;
  /** "7 Jan" */
  formatDay: (day: DayKey) => string;
  /** "Thursday 7 January" */
  formatLongDay: (day: DayKey) => string;
  /** "January" */
  formatMonth: (month: MonthKey) => string;
  /** "7 Jan" */
  formatDate: (instant: Instant) => string;
  /** "09:30" */
  formatTime: (instant: Instant) => string;
  /** "7 Jan, 09:30" */
  formatDateTime: (instant: Instant) => string;
  /** "1 h 5 min" */
  formatDuration: (durationMs: number) => string;
}

export function createFormatter(
  locale: Locale,
  { currency, time_zone: timeZone }: Company,
  today: DayKey,
): Formatter {
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });

  function formatKey(key: DayKey, pattern: string, yearPattern = LONG_YEAR_PATTERNS[locale]): string {
    const isCurrentYear = key.slice(0, 4) === today.slice(0, 4);
    return format(parseISO(key), isCurrentYear ? pattern : `${pattern} ${yearPattern}`, {
      locale: DATE_LOCALES[locale],
    });
  }
  const formatDay = (day: DayKey) => formatKey(day, "d MMM", "yyyy");
  const formatDate = (instant: Instant) => formatDay(getDayKey(instant, timeZone));
  const formatTime = (instant: Instant) => getTimeOfDay(instant, timeZone);

  return {
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatDay,
    formatLongDay: (day) => upperFirst(formatKey(day, LONG_DAY_PATTERNS[locale])),
    formatMonth: (month) => formatKey(month, "LLLL"),
    formatDate,
    formatTime,
    formatDateTime: (instant) => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatDuration(durationMs) {
      const minutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
      return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
    },
  };
}

/** Joins the parts that are present: "Old Town · Retailer". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Five decimals are about a metre. Null when there is no position. */
export function formatCoordinates(lat: number | null, lng: number | null): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
