import { memoize } from "es-toolkit";
import { DAY_MS, getDayKey, type DayKey, type Instant } from "./calendar";

/** A date and a time of day with no time zone. */
interface WallTime {
  day: DayKey;
  /** "HH:mm" */
  time: string;
}

const getTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-GB", { timeZone, hour: "2-digit", minute: "2-digit", hourCycle: "h23" }),
);

/** "HH:mm". iOS can apply the phone's 12-hour setting despite `hourCycle`, and then formats "2:30 pm". */
export function getTimeOfDay(instant: Instant, timeZone: string): string {
  const [hourText, minuteText, dayPeriod] = getTimeFormat(timeZone).format(instant).split(/[:\s]/);
  if (dayPeriod === undefined) return `${hourText}:${minuteText}`;

  const hour = (Number(hourText) % 12) + (/^p/i.test(dayPeriod) ? 12 : 0);
  return `${String(hour).padStart(2, "0")}:${minuteText}`;
}

export function getWallTime(instant: Instant, timeZone: string): WallTime {
  return { day: getDayKey(instant, timeZone), time: getTimeOfDay(instant, timeZone) };
}

function parseAsUtc({ day, time }: WallTime): Instant {
  return Date.parse(`${day}T${time}:00Z`);
}

/**
 * The instant of `wallTime` in `timeZone`. A time that a daylight-saving change repeats resolves to its
 * first occurrence, and a time that it skips moves forward by the length of the gap.
 */
export function resolveWallTime(wallTime: WallTime, timeZone: string): Instant {
  const getOffset = (instant: Instant) => parseAsUtc(getWallTime(instant, timeZone)) - instant;
  const utcInstant = parseAsUtc(wallTime);
  const offsetBefore = getOffset(utcInstant - DAY_MS);
  const offsetAfter = getOffset(utcInstant + DAY_MS);
  const validOffset = [offsetBefore, offsetAfter].find((offset) => getOffset(utcInstant - offset) === offset);
  return utcInstant - (validOffset ?? offsetBefore);
}
