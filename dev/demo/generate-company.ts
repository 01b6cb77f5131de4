import { COMPANY_ID, type ActivityEvent, type Collection, type Order, type Records } from "@domain";
import {
  buildCustomerEvents,
  buildDecisionEvent,
  buildSignInEvent,
  buildSubmitEvent,
  buildTaskEvents,
  buildVisitEvents,
} from "../../functions/src/activity/events";
import { createContext, type CompanyOptions } from "./context";
import { generateMessages } from "./messages";
import { assignNumbers, flagMistake } from "./orders";
import { generateProducts } from "./products";
import { generateRepRecords } from "./rep-records";
import { generateStaff } from "./staff";
import { generateSyncHistory } from "./sync-history";

export type GeneratedCollection = Exclude<Collection, "deletionRequests" | "figures" | "tombstones">;
export type CompanyRecords = { [C in GeneratedCollection]: Records[C][] };

function buildOrderEvents(order: Order): ActivityEvent[] {
  if (order.submitted_at === null) return [];
  const submitEvent = buildSubmitEvent(order, order.rep_id, order.submitted_at);
  if (order.decided_by === null || order.decided_at === null) return [submitEvent];
  return [submitEvent, buildDecisionEvent(order, order.decided_by, order.decided_at)];
}

/** A fictional food and drink distributor. Equal `options` give equal records. */
export function generateCompany(options: CompanyOptions): CompanyRecords {
  const context = createContext(options);
  const staff = generateStaff(context);
  const profiles = [
    staff.admin,
    ...staff.teams.flatMap(({ manager, reps }) => [manager, ...reps]),
    staff.newRep,
  ];
  const products = generateProducts(context);
  const activeProducts = products.filter((product) => product.active);

  const repRecords = staff.teams
    .flatMap(({ manager, reps }) => reps.map((rep) => ({ rep, manager, products: activeProducts })))
    .map((seller, repIndex) => generateRepRecords(context, seller, repIndex));
  const customers = repRecords.flatMap((records) => records.customers);
  const visits = repRecords.flatMap((records) => records.visits);
  const tasks = repRecords.flatMap((records) => records.tasks);
  const submittedOrders = repRecords.flatMap((records) => records.orders);
  const pushedOrders = generateSyncHistory(context, flagMistake(assignNumbers(context, submittedOrders)));
  const orders = [...pushedOrders.map(({ order }) => order), ...repRecords.flatMap(({ drafts }) => drafts)];

  return {
    settings: [
      { id: COMPANY_ID, name: "Larkfield Provisions", currency: "USD", time_zone: options.timeZone },
    ],
    teams: staff.teams.map(({ team }) => team),
    profiles,
    products,
    customers,
    visits,
    visitLocks: visits
      .filter((visit) => visit.status === "in_progress")
      .map((visit) => ({ id: visit.rep_id, visit_id: visit.id })),
    tasks,
    orders,
    syncEvents: pushedOrders.flatMap(({ syncEvents }) => syncEvents),
    targets: repRecords.flatMap(({ targets }) => targets),
    messages: generateMessages(context, staff),
    activityEvents: [
      ...profiles.map((profile) => buildSignInEvent(profile, context.random.nextId(), profile.created_at)),
      ...customers.flatMap(buildCustomerEvents),
      ...visits.flatMap(buildVisitEvents),
      ...tasks.flatMap(buildTaskEvents),
      ...orders.flatMap(buildOrderEvents),
    ],
  };
}
