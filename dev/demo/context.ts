import {
  addDays,
  getDayKey,
  getDayStart,
  HOUR_MS,
  listDays,
  type DayKey,
  type EditableRecord,
  type Instant,
} from "@domain";
import { Random } from "./random";

export interface CompanyOptions {
  seed: number;
  /** Nothing is recorded as having happened after this instant. */
  now: Instant;
  timeZone: string;
  teamCount: number;
  repsPerTeam: number;
  customersPerRep: number;
  productCount: number;
  /** Calendar days of history before today. */
  pastDayCount: number;
  /** Calendar days of plans after today. */
  futureDayCount: number;
  /** The volumes of one rep on one workday. Each order is taken at a visit. */
  visitsPerDay: number;
  ordersPerDay: number;
  tasksPerDay: number;
}

export interface GeneratorContext extends CompanyOptions {
  random: Random;
  today: DayKey;
  /** Ascending. Includes today even at a weekend, so that Home always has something to show. */
  workdays: DayKey[];
}

const SATURDAY = 6;
const SUNDAY = 0;

export function createContext(options: CompanyOptions): GeneratorContext {
  const today = getDayKey(options.now, options.timeZone);
  const days = listDays({
    from: addDays(today, -options.pastDayCount),
    to: addDays(today, options.futureDayCount),
  });
  const workdays = days.filter(
    (day) => day === today || ![SATURDAY, SUNDAY].includes(new Date(day).getUTCDay()),
  );
  return { ...options, random: new Random(options.seed), today, workdays };
}

/** `hour` may be fractional: 8.5 is 08:30. */
export function getInstant({ timeZone }: GeneratorContext, day: DayKey, hour: number): Instant {
  return getDayStart(day, timeZone) + Math.round(hour * HOUR_MS);
}

/** When the accounts were created and the customers imported. */
export function getRolloutInstant(context: GeneratorContext): Instant {
  return getInstant(context, addDays(context.today, -context.pastDayCount - 1), 9);
}

export function generateMetadata(
  { random }: GeneratorContext,
  createdAt: Instant,
): Pick<EditableRecord, "id" | "revision" | "created_at" | "updated_at"> {
  return { id: random.nextId(), revision: random.nextId(), created_at: createdAt, updated_at: createdAt };
}
