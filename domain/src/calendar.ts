import { memoize, range } from "es-toolkit";

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar day in the company's time zone, such as "2027-01-07". Day keys sort chronologically. */
export type DayKey = string;
/** A calendar month in the company's time zone, such as "2027-01". */
export type MonthKey = string;

/** Both ends are inclusive. */
export interface DayRange {
  from: DayKey;
  to: DayKey;
}

/** `start` is inclusive and `end` is exclusive. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every UTC offset in use is a multiple of this step. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

const getDayFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" }),
);

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getDayFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getDayKey(instant: Instant, timeZone: string): DayKey {
  const [month, day, year] = getDayFormat(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

export function getMonthKey(day: DayKey): MonthKey {
  return day.slice(0, 7);
}

/** The first instant of `day`. A binary search, because a daylight-saving change can skip midnight. */
export function getDayStart(day: DayKey, timeZone: string): Instant {
  let lowStep = (Date.parse(day) - DAY_MS) / OFFSET_STEP_MS;
  let highStep = (Date.parse(day) + DAY_MS) / OFFSET_STEP_MS;
  while (lowStep < highStep) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (getDayKey(middleStep * OFFSET_STEP_MS, timeZone) < day) lowStep = middleStep + 1;
    else highStep = middleStep;
  }
  return lowStep * OFFSET_STEP_MS;
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonthKey(date.toISOString());
}

export function countDaysBetween(from: DayKey, to: DayKey): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listDays({ from, to }: DayRange): DayKey[] {
  return range(countDaysBetween(from, to) + 1).map((index) => addDays(from, index));
}

export function containsDay({ from, to }: DayRange, day: DayKey): boolean {
  return from <= day && day <= to;
}

export function getRangeInterval({ from, to }: DayRange, timeZone: string): Interval {
  return { start: getDayStart(from, timeZone), end: getDayStart(addDays(to, 1), timeZone) };
}

export function getMonthRange(month: MonthKey): DayRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The Monday-to-Sunday week that contains `day`. */
export function getWeekRange(day: DayKey): DayRange {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  const from = addDays(day, -daysSinceMonday);
  return { from, to: addDays(from, 6) };
}
