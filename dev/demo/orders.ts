import {
  DAY_MS,
  getMonthKey,
  HOUR_MS,
  MINUTE_MS,
  orderNumber,
  type Customer,
  type DayKey,
  type Instant,
  type Order,
  type Product,
  type Profile,
  type Visit,
} from "@domain";
import { groupBy, sortBy } from "es-toolkit";
import { buildLine, buildOrder } from "../../test/support/records";
import { generateMetadata, type GeneratorContext } from "./context";

const DISCOUNT_PERCENTAGES = [0, 0, 0, 0, 5, 10, 12.5];
const REJECT_REASONS = [
  "The account is over its credit limit",
  "The discount was not agreed",
  "Duplicate of an earlier order",
];
/** Indexed by the number of workdays since submission. An order older than these has been delivered. */
const DECISION_PROBABILITIES = [0.3, 0.8, 1];

export type SubmittedOrder = Order & { submitted_at: Instant; day: DayKey };

export interface Seller {
  rep: Profile;
  manager: Profile;
  /** Active products only. */
  products: Product[];
}

export function generateDraft(
  context: GeneratorContext,
  { rep, products }: Seller,
  customer: Customer,
  at: Instant,
): Order {
  const { random } = context;
  const maxQuantity = customer.type === "wholesaler" ? 12 : 4;
  const lines = random
    .pickItems(products, random.nextInteger(2, 5))
    .map((product) =>
      buildLine(product, random.nextInteger(1, maxQuantity), random.pickItem(DISCOUNT_PERCENTAGES)),
    );
  return buildOrder(rep, customer, { ...generateMetadata(context, at), lines });
}

/** Moves the order as far as its age allows. */
function advanceStatus(context: GeneratorContext, order: SubmittedOrder, manager: Profile): SubmittedOrder {
  const { random, now, today, workdays } = context;
  const age = workdays.indexOf(today) - workdays.indexOf(order.day);
  if (!random.nextBoolean(DECISION_PROBABILITIES[age] ?? 1)) return order;

  const decidedAt = Math.min(order.submitted_at + random.nextInteger(10 * MINUTE_MS, 2 * HOUR_MS), now);
  const decidedOrder = { ...order, decided_by: manager.id, decided_at: decidedAt };
  if (random.nextBoolean(0.06))
    return { ...decidedOrder, status: "rejected", reject_reason: random.pickItem(REJECT_REASONS) };
  if (age < DECISION_PROBABILITIES.length) return { ...decidedOrder, status: "approved" };
  return { ...decidedOrder, status: "delivered", delivered_at: decidedAt + 2 * DAY_MS };
}

/** The order taken at `visit`, if any. It has no number until `assignNumbers`. */
export function generateVisitOrder(
  context: GeneratorContext,
  seller: Seller,
  customer: Customer,
  visit: Visit,
): SubmittedOrder | null {
  if (visit.outcome !== "order_taken" || visit.check_out_at === null) return null;
  const order: SubmittedOrder = {
    ...generateDraft(context, seller, customer, visit.check_out_at),
    visit_id: visit.id,
    status: "submitted",
    submitted_at: visit.check_out_at,
    day: visit.day,
  };
  return advanceStatus(context, order, seller.manager);
}

/** Sorts the company's orders by submission time, and numbers each month's from 1. */
export function assignNumbers({ timeZone }: GeneratorContext, orders: SubmittedOrder[]): SubmittedOrder[] {
  const ordersByMonth = groupBy(sortBy(orders, ["submitted_at"]), (order) => getMonthKey(order.day));
  return Object.values(ordersByMonth).flatMap((monthOrders) =>
    monthOrders.map((order, index) => ({
      ...order,
      number: orderNumber(new Date(order.submitted_at), timeZone, index + 1),
    })),
  );
}

/** Flags the oldest order that awaits a decision. */
export function flagMistake(orders: Order[]): Order[] {
  const flaggedOrder = orders.find((order) => order.status === "submitted");
  return orders.map((order) =>
    order === flaggedOrder ? { ...order, mistake_note: "The first line has the wrong quantity" } : order,
  );
}
