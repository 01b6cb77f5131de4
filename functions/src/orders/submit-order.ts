import { compact, Mutex, uniq } from "es-toolkit";
import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import {
  canAccess,
  getDayKey,
  getMonthKey,
  getOwnership,
  orderLinesSchema,
  orderNumber,
  priceOrder,
  RefusalError,
  repriceLines,
  type Actor,
  type Customer,
  type Order,
  type Repricing,
} from "@domain";
import { buildSubmitEvent } from "../activity/events";
import { buildLastOrder } from "../customers/last-order";
import { requireAccess } from "../lib/access";
import type { CallableHandler, CallContext } from "../lib/context";
import { parseInput } from "../lib/input";
import { retryOnConflict, writeIfUnchanged } from "../lib/optimistic";
import { buildDocument, buildUpdate, decodeSnapshot, getCompany, getReference } from "../lib/records";
import { getCounterReference, type OrderCounter } from "./counter";

/** Queues this instance's submissions, so that only separate instances conflict on the counter. */
const counterMutex = new Mutex();

function requireConfirmedOrder(snapshot: DocumentSnapshot, revision: string, actor: Actor): Order {
  const order = requireAccess(actor, "orders", decodeSnapshot<"orders">(snapshot));
  if (order.revision !== revision) throw new RefusalError("order_changed");
  return order;
}

function requireLiveCustomer(snapshot: DocumentSnapshot, actor: Actor): Customer {
  const customer = decodeSnapshot<"customers">(snapshot);
  if (customer?.deleted_at !== null || !canAccess(actor, getOwnership("customers", customer))) {
    throw new RefusalError("customer_unavailable");
  }
  return customer;
}

/** The rules cannot check a draft's lines, so they are validated here. */
async function repriceDraft(database: Firestore, draft: Order): Promise<Repricing> {
  const lines = parseInput(orderLinesSchema, draft.lines);
  const productIds = uniq(lines.map((line) => line.product_id));
  const snapshots = await database.getAll(...productIds.map((id) => getReference(database, "products", id)));
  const products = compact(snapshots.map(decodeSnapshot<"products">));
  return repriceLines(lines, new Map(products.map((product) => [product.id, product])));
}

/** Writes the order, the counter, the customer's last order and the event atomically, so numbers have no gaps. */
async function commitSubmission(
  pricedDraft: Order,
  timeZone: string,
  { database, actor, now }: CallContext,
): Promise<Order> {
  const day = getDayKey(now, timeZone);
  const [orderSnapshot, customerSnapshot, counterSnapshot] = await Promise.all([
    getReference(database, "orders", pricedDraft.id).get(),
    getReference(database, "customers", pricedDraft.customer_id).get(),
    getCounterReference(database, getMonthKey(day)).get(),
  ]);
  const storedOrder = requireConfirmedOrder(orderSnapshot, pricedDraft.revision, actor);
  if (storedOrder.status !== "draft") return storedOrder;
  const customer = requireLiveCustomer(customerSnapshot, actor);

  const storedCounter = counterSnapshot.data() as OrderCounter | undefined;
  const counter: OrderCounter = { sequence: (storedCounter?.sequence ?? 0) + 1 };
  const order: Order = {
    ...storedOrder,
    ...priceOrder(pricedDraft.lines),
    customer_name: customer.name,
    team_id: customer.team_id,
    status: "submitted",
    number: orderNumber(new Date(now), timeZone, counter.sequence),
    submitted_at: now,
    updated_at: now,
    day,
    ready_to_submit: false,
  };
  const event = buildSubmitEvent(order, actor.id, now);

  const batch = database.batch();
  writeIfUnchanged(batch, counterSnapshot, counter);
  writeIfUnchanged(batch, orderSnapshot, buildDocument("orders", order));
  writeIfUnchanged(batch, customerSnapshot, buildUpdate<"customers">({ last_order: buildLastOrder(order) }));
  batch.set(getReference(database, "activityEvents", event.id), buildDocument("activityEvents", event));
  await batch.commit();
  return order;
}

export const submitOrder: CallableHandler<"submitOrder"> = async ({ order_id, revision, total }, context) => {
  const { database, actor } = context;
  const [snapshot, company] = await Promise.all([
    getReference(database, "orders", order_id).get(),
    getCompany(database),
  ]);
  const storedOrder = requireConfirmedOrder(snapshot, revision, actor);
  if (storedOrder.status !== "draft") return { outcome: "submitted", order: storedOrder };

  const repricing = await repriceDraft(database, storedOrder);
  if (repricing.price_changes.length > 0) return { outcome: "repriced", ...repricing };
  const pricedDraft = { ...storedOrder, ...priceOrder(repricing.lines) };
  if (pricedDraft.total !== total) throw new RefusalError("order_changed");

  await counterMutex.acquire();
  try {
    const order = await retryOnConflict(() => commitSubmission(pricedDraft, company.time_zone, context));
    return { outcome: "submitted", order };
  } finally {
    counterMutex.release();
  }
};
