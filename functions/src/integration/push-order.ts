import type { Firestore } from "firebase-admin/firestore";
import { getRetryTime, MINUTE_MS, type Instant, type Order, type SyncEvent } from "@domain";
import type { ServerDependencies } from "../lib/context";
import { retryOnConflict, writeIfUnchanged } from "../lib/optimistic";
import type { RecordWrite } from "../lib/record-write";
import { buildUpdate, decodeSnapshot, getCompany, getRecord, getReference } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { buildOrderPayload } from "./payload";
import { postOrder, type PushResult } from "./post-order";

/**
 * A run leases an order by moving its `next_attempt_at` this far ahead. No other run finds the order due
 * meanwhile, and if this run crashes, the sweep repeats the attempt with the same idempotency key.
 */
const LEASE_DURATION_MS = 2 * MINUTE_MS;

type OrderPredicate = (order: Order) => boolean;

/** Atomically sets `next_attempt_at` if the order is eligible. Returns the updated order, or else null. */
function rescheduleOrder(
  database: Firestore,
  orderId: string,
  nextAttemptAt: Instant | null,
  isEligible: OrderPredicate,
): Promise<Order | null> {
  return retryOnConflict(async () => {
    const snapshot = await getReference(database, "orders", orderId).get();
    const order = decodeSnapshot<"orders">(snapshot);
    if (order === null || !isEligible(order)) return null;

    const fields = { next_attempt_at: nextAttemptAt };
    await writeIfUnchanged(database.batch(), snapshot, buildUpdate<"orders">(fields)).commit();
    return { ...order, ...fields };
  });
}

/** Returns null if the lease has expired and another run has taken the order, which then records the attempt. */
function recordAttempt(
  database: Firestore,
  leasedOrder: Order,
  { status, message, reference }: PushResult,
  attemptedAt: Instant,
): Promise<SyncEvent | null> {
  return runTransaction(database, async (transaction) => {
    const order = await transaction.getRecord("orders", leasedOrder.id);
    if (order === null || order.next_attempt_at !== leasedOrder.next_attempt_at) return null;

    const attempt = order.sync_attempt_count + 1;
    const event: SyncEvent = {
      id: `${order.id}_${attempt}`,
      order_id: order.id,
      order_number: order.number ?? "",
      attempt,
      status,
      message,
      at: attemptedAt,
    };
    transaction.setRecord("syncEvents", event);
    transaction.updateRecord("orders", order.id, {
      sync_attempt_count: attempt,
      sync_state: status === "ok" ? "synced" : "failed",
      next_attempt_at: status === "ok" ? null : getRetryTime(attempt, attemptedAt),
      external_ref: reference,
    });
    return event;
  });
}

/**
 * Makes one attempt if the order is eligible, and returns its event. With no address configured it holds the
 * order instead: staff may enter it by hand meanwhile, so only an admin decides to send it later.
 */
export async function pushOrder(
  { database, getIntegrationSettings }: ServerDependencies,
  orderId: string,
  now: Instant,
  isEligible: OrderPredicate,
): Promise<SyncEvent | null> {
  const settings = getIntegrationSettings();
  if (settings.url === "") {
    await rescheduleOrder(database, orderId, null, isEligible);
    return null;
  }

  const order = await rescheduleOrder(database, orderId, now + LEASE_DURATION_MS, isEligible);
  if (order === null) return null;

  const [customer, company] = await Promise.all([
    getRecord(database, "customers", order.customer_id),
    getCompany(database),
  ]);
  const result = await postOrder(settings, buildOrderPayload(order, customer, company));
  return recordAttempt(database, order, result, now);
}

export async function pushOrderIfDue(
  dependencies: ServerDependencies,
  orderId: string,
  now: Instant,
): Promise<void> {
  const isDue = ({ next_attempt_at }: Order) => next_attempt_at !== null && next_attempt_at <= now;
  await pushOrder(dependencies, orderId, now, isDue);
}

/** Makes the first attempt, unless a sweep or an earlier delivery of the same write has started it. */
export async function pushOrderOnApproval(
  dependencies: ServerDependencies,
  { id, before, after }: RecordWrite<"orders">,
  now: Instant,
): Promise<void> {
  if (before?.status !== "submitted" || !after?.next_attempt_at) return;
  await pushOrder(dependencies, id, now, (order) => order.next_attempt_at === after.next_attempt_at);
}
