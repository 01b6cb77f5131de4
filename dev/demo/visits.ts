import {
  addDays,
  DAY_MS,
  HOUR_MS,
  type Customer,
  type DayKey,
  type Instant,
  type Profile,
  type Visit,
  type VisitOutcome,
} from "@domain";
import { range } from "es-toolkit";
import { buildVisit } from "../../test/support/records";
import { generateMetadata, getInstant, type GeneratorContext } from "./context";
import { getCyclicItem } from "./random";
import { recordCheckIn, recordCheckOut } from "./visit-log";

const WORKDAY_START_HOUR = 8.5;
const WORKDAY_MS = 8 * HOUR_MS;
/** This share of a rep's customers has had no visit, and so no order, for `QUIET_DAY_COUNT` days. */
const QUIET_SHARE = 0.15;
const QUIET_DAY_COUNT = 32;
const OUTCOMES_WITHOUT_ORDER: VisitOutcome[] = [
  "follow_up",
  "follow_up",
  "follow_up",
  "not_interested",
  "closed",
];

/** The first `completedCount` visits of a day take one slot each. */
interface DaySchedule {
  start: Instant;
  slotMs: number;
  completedCount: number;
}

/** Today's round is half done at `now`, whatever the time of day. */
function buildDaySchedule(context: GeneratorContext, day: DayKey, visitCount: number): DaySchedule {
  const fullSlotMs = WORKDAY_MS / visitCount;
  if (day < context.today) {
    return {
      start: getInstant(context, day, WORKDAY_START_HOUR),
      slotMs: fullSlotMs,
      completedCount: visitCount,
    };
  }
  const completedCount = Math.floor(visitCount / 2);
  const elapsedSlotCount = completedCount + 0.2;
  const start = Math.max(getInstant(context, day, 0), context.now - elapsedSlotCount * fullSlotMs);
  return { start, slotMs: (context.now - start) / elapsedSlotCount, completedCount };
}

/** The rep calls on the imported customers in rotation. */
function listRoundCustomers(context: GeneratorContext, customers: Customer[], day: DayKey): Customer[] {
  const { today, visitsPerDay, workdays } = context;
  const importedCustomers = customers.filter((customer) => customer.created_by === null);
  const isRecent = day >= addDays(today, -QUIET_DAY_COUNT);
  const rotation = isRecent
    ? importedCustomers.slice(0, Math.ceil(importedCustomers.length * (1 - QUIET_SHARE)))
    : importedCustomers;
  const offset = workdays.indexOf(day) * visitsPerDay;
  return range(Math.min(visitsPerDay, rotation.length)).map((index) =>
    getCyclicItem(rotation, offset + index),
  );
}

interface Territory {
  rep: Profile;
  customers: Customer[];
  /** Whether the rep has a visit in progress at `now`. */
  isVisiting: boolean;
}

function generateRound(
  context: GeneratorContext,
  { rep, customers, isVisiting }: Territory,
  day: DayKey,
): Visit[] {
  const { random, now, today } = context;
  const roundCustomers = listRoundCustomers(context, customers, day);
  const orderingCustomers = random.pickItems(roundCustomers, context.ordersPerDay);
  const { start, slotMs, completedCount } = buildDaySchedule(context, day, roundCustomers.length);
  const plannedAt = Math.min(getInstant(context, day, 17), now) - DAY_MS;

  return roundCustomers.map((customer, index): Visit => {
    const plan = buildVisit(rep, customer, {
      ...generateMetadata(context, plannedAt),
      planned_for: day,
      plan_index: index,
    });
    if (day > today || index > completedCount) return plan;

    const checkInAt = Math.round(start + (index + random.nextFloat(0, 0.15)) * slotMs);
    const openVisit = recordCheckIn(random, plan, customer, checkInAt);
    if (index === completedCount) return isVisiting ? openVisit : plan;

    const checkOutAt = checkInAt + Math.round(random.nextFloat(0.1, 0.45) * slotMs);
    if (orderingCustomers.includes(customer))
      return recordCheckOut(random, openVisit, "order_taken", checkOutAt);
    if (day < today && random.nextBoolean(0.12)) return { ...plan, status: "missed" };
    return recordCheckOut(random, openVisit, random.pickItem(OUTCOMES_WITHOUT_ORDER), checkOutAt);
  });
}

/** One rep's visits, in chronological order. */
export function generateVisits(context: GeneratorContext, territory: Territory): Visit[] {
  return context.workdays.flatMap((day) => generateRound(context, territory, day));
}
