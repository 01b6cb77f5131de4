import { getMonthKey, getTargetId, type Order, type Profile, type Target } from "@domain";
import { meanBy, uniq } from "es-toolkit";
import type { GeneratorContext } from "./context";

const WORKDAYS_PER_MONTH = 21;
const TARGET_STEP_CENTS = 500_00;

/** A target for each month, close to what the rep's `orders` add up to in a month. */
export function generateTargets(
  { random, ordersPerDay, workdays }: GeneratorContext,
  rep: Profile,
  orders: Order[],
): Target[] {
  if (orders.length === 0) return [];
  const monthlyAmount = meanBy(orders, (order) => order.total) * ordersPerDay * WORKDAYS_PER_MONTH;
  return uniq(workdays.map(getMonthKey)).map((month) => ({
    id: getTargetId(rep.id, month),
    rep_id: rep.id,
    team_id: rep.team_id,
    month,
    amount: Math.ceil((monthlyAmount * random.nextFloat(0.85, 1.15)) / TARGET_STEP_CENTS) * TARGET_STEP_CENTS,
  }));
}
