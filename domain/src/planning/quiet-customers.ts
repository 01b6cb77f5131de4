import { orderBy, sortBy } from "es-toolkit";
import { addDays, countDaysBetween, getDayKey, getDayStart, type DayKey } from "../calendar";
import type { Customer } from "../records/customer";
import type { Visit } from "../records/visit";
import { isPlanned } from "./round";

const QUIET_DAY_COUNT = 30;

export interface QuietCustomer extends Customer {
  /** The day of the next planned visit. */
  plannedDay: DayKey | undefined;
}

/** Null for a customer who has never ordered. */
export function countDaysSinceLastOrder(
  { last_order }: Customer,
  today: DayKey,
  timeZone: string,
): number | null {
  return last_order && countDaysBetween(getDayKey(last_order.submitted_at, timeZone), today);
}

/**
 * The customers who have ordered before, but not for `QUIET_DAY_COUNT` days. Those with no planned visit come
 * first, then the most recent to lapse, so that customers who are lost for good do not stay at the top.
 */
export function listQuietCustomers(
  customers: readonly Customer[],
  upcomingVisits: readonly Visit[],
  today: DayKey,
  timeZone: string,
): QuietCustomer[] {
  const cutoff = getDayStart(addDays(today, 1 - QUIET_DAY_COUNT), timeZone);
  const plans = sortBy(upcomingVisits.filter(isPlanned), ["day"]);
  const quietCustomers = customers
    .filter(({ last_order }) => last_order !== null && last_order.submitted_at < cutoff)
    .map((customer) => ({
      ...customer,
      plannedDay: plans.find(({ customer_id }) => customer_id === customer.id)?.day,
    }));
  return orderBy(
    quietCustomers,
    [({ plannedDay }) => plannedDay !== undefined, ({ last_order }) => last_order?.submitted_at],
    ["asc", "desc"],
  );
}
