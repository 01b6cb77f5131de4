import assert from "node:assert";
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
  type MonthKey,
  type Order,
  type SubmitResult,
} from "@domain";
import { buildSubmitEvent } from "../activity/events";
import { buildLastOrder } from "../customers/last-order";
import { addOrderToFigures } from "../figures/add-order";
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

interface SubmissionSnapshots {
  order: DocumentSnapshot;
  customer: DocumentSnapshot;
  counter: DocumentSnapshot;
  products: DocumentSnapshot[];
}

/** One round trip, because this runs while the counter is held. */
async function readSnapshots(
  database: Firestore,
  draft: Order,
  month: MonthKey,
): Promise<SubmissionSnapshots> {
  const [order, customer, counter, ...products] = await database.getAll(
    getReference(database, "orders", draft.id),
    getReference(database, "customers", draft.customer_id),
    getCounterReference(database, month),
    ...uniq(draft.lines.map((line) => line.product_id)).map((id) => getReference(database, "products", id)),
  );
  assert(order && customer && counter);
  return { order, customer, counter, products };
}

/** One atomic batch, so that numbers have no gaps. */
async function commitSubmission(
  draft: Order,
  snapshots: SubmissionSnapshots,
  timeZone: string,
  { database, actor, now }: CallContext,
): Promise<Order> {
  const customer = requireLiveCustomer(snapshots.customer, actor);
  const storedCounter = snapshots.counter.data() as OrderCounter | undefined;
  const counter: OrderCounter = { sequence: (storedCounter?.sequence ?? 0) + 1 };
  const order: Order = {
    ...draft,
    customer_name: customer.name,
    team_id: customer.team_id,
    status: "submitted",
    number: orderNumber(new Date(now), timeZone, counter.sequence),
    submitted_at: now,
    updated_at: now,
    day: getDayKey(now, timeZone),
    ready_to_submit: false,
  };
  const event = buildSubmitEvent(order, actor.id, now);

  const batch = database.batch();
  writeIfUnchanged(batch, snapshots.counter, counter);
  writeIfUnchanged(batch, snapshots.order, buildDocument("orders", order));
  writeIfUnchanged(
    batch,
    snapshots.customer,
    buildUpdate<"customers">({ last_order: buildLastOrder(order) }),
  );
  batch.set(getReference(database, "activityEvents", event.id), buildDocument("activityEvents", event));
  addOrderToFigures(database, batch, order);
  await batch.commit();
  return order;
}

/** `draft` holds the validated lines, and the revision and total that the user confirmed. */
async function attemptSubmission(
  draft: Order,
  timeZone: string,
  context: CallContext,
): Promise<SubmitResult> {
  const { database, actor, now } = context;
  const snapshots = await readSnapshots(database, draft, getMonthKey(getDayKey(now, timeZone)));
  const storedOrder = requireConfirmedOrder(snapshots.order, draft.revision, actor);
  if (storedOrder.status !== "draft") return { outcome: "submitted", order: storedOrder };

  const products = compact(snapshots.products.map(decodeSnapshot<"products">));
  const repricing = repriceLines(draft.lines, new Map(products.map((product) => [product.id, product])));
  if (repricing.price_changes.length > 0) return { outcome: "repriced", ...repricing };

  const pricedDraft = { ...storedOrder, ...priceOrder(repricing.lines) };
  if (pricedDraft.total !== draft.total) throw new RefusalError("order_changed");
  return { outcome: "submitted", order: await commitSubmission(pricedDraft, snapshots, timeZone, context) };
}

export const submitOrder: CallableHandler<"submitOrder"> = async ({ order_id, revision, total }, context) => {
  const { database, actor } = context;
  const [snapshot, company] = await Promise.all([
    getReference(database, "orders", order_id).get(),
    getCompany(database),
  ]);
  const storedOrder = requireConfirmedOrder(snapshot, revision, actor);
  if (storedOrder.status !== "draft") return { outcome: "submitted", order: storedOrder };

  // The rules cannot check a draft's lines.
  const { lines } = priceOrder(parseInput(orderLinesSchema, storedOrder.lines));
  const draft = { ...storedOrder, lines, total };

  await counterMutex.acquire();
  try {
    return await retryOnConflict(() => attemptSubmission(draft, company.time_zone, context));
  } finally {
    counterMutex.release();
  }
};
