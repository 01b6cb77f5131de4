import {
  BOOKED_ORDER_STATUSES,
  HOUR_MS,
  type Customer,
  type Order,
  type Target,
  type Task,
  type Visit,
} from "@domain";
import { compact, groupBy } from "es-toolkit";
import { buildLastOrder } from "../../functions/src/customers/last-order";
import type { GeneratorContext } from "./context";
import { generateCustomers } from "./customers";
import { generateDraft, generateVisitOrder, type Seller, type SubmittedOrder } from "./orders";
import { generateTargets } from "./targets";
import { generateTasks } from "./tasks";
import { generateVisits } from "./visits";

/** Every fourth rep has a visit in progress. */
const VISITING_REP_INTERVAL = 4;

interface RepRecords {
  customers: Customer[];
  visits: Visit[];
  orders: SubmittedOrder[];
  drafts: Order[];
  tasks: Task[];
  targets: Target[];
}

/** The orders taken at `visits`, which are chronological, and the customer with its summary of both. */
function generateCustomerHistory(
  context: GeneratorContext,
  seller: Seller,
  customer: Customer,
  visits: Visit[],
) {
  const orders = compact(visits.map((visit) => generateVisitOrder(context, seller, customer, visit)));
  const lastOrder = orders.findLast((order) => BOOKED_ORDER_STATUSES.includes(order.status));
  const summary = {
    last_order: lastOrder ? buildLastOrder(lastOrder) : null,
    last_visit_at: visits.findLast((visit) => visit.check_in_at !== null)?.check_in_at ?? null,
  };
  return { customer: { ...customer, ...summary }, orders };
}

export function generateRepRecords(context: GeneratorContext, seller: Seller, repIndex: number): RepRecords {
  const { rep, manager } = seller;
  const customers = generateCustomers(context, rep, repIndex);
  const isVisiting = (repIndex + 1) % VISITING_REP_INTERVAL === 0;
  const visits = generateVisits(context, { rep, customers, isVisiting });
  const visitsByCustomer = groupBy(visits, (visit) => visit.customer_id);
  const histories = customers.map((customer) =>
    generateCustomerHistory(context, seller, customer, visitsByCustomer[customer.id] ?? []),
  );
  const orders = histories.flatMap((history) => history.orders);
  return {
    customers: histories.map((history) => history.customer),
    visits,
    orders,
    drafts: context.random
      .pickItems(customers, 1)
      .map((customer) => generateDraft(context, seller, customer, context.now - HOUR_MS)),
    tasks: generateTasks(context, rep, manager, customers),
    targets: generateTargets(context, rep, orders),
  };
}
