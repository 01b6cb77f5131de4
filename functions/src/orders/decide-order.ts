import { canDecideOrder, RefusalError, type Actor, type Order } from "@domain";
import { buildDecisionEvent } from "../activity/events";
import { revertLastOrder } from "../customers/last-order";
import { requireAccess } from "../lib/access";
import type { CallableHandler, CallContext } from "../lib/context";
import { runTransaction, type ServerTransaction } from "../lib/transaction";

function assertAwaitingDecision({ status }: Order): void {
  if (status === "draft") throw new RefusalError("invalid_status_move");
  if (status !== "submitted") throw new RefusalError("order_already_decided");
}

async function getOrderToDecide(
  transaction: ServerTransaction,
  orderId: string,
  actor: Actor,
): Promise<Order> {
  const order = requireAccess(actor, "orders", await transaction.getRecord("orders", orderId));
  if (!canDecideOrder(actor, order)) throw new RefusalError("forbidden");
  return order;
}

function storeDecision(transaction: ServerTransaction, order: Order, { actor, now }: CallContext): Order {
  const decidedOrder = { ...order, decided_by: actor.id, decided_at: now };
  transaction.setRecord("orders", decidedOrder);
  transaction.setRecord("activityEvents", buildDecisionEvent(decidedOrder, actor.id, now));
  return decidedOrder;
}

export const approveOrder: CallableHandler<"approveOrder"> = ({ order_id, seen_mistake_note }, context) =>
  runTransaction(context.database, async (transaction) => {
    const order = await getOrderToDecide(transaction, order_id, context.actor);
    const isReplay = order.decided_by === context.actor.id && order.status !== "rejected";
    if (isReplay) return order;

    assertAwaitingDecision(order);
    if (order.mistake_note !== null && order.mistake_note !== seen_mistake_note) {
      throw new RefusalError("order_flagged");
    }
    return storeDecision(
      transaction,
      { ...order, status: "approved", sync_state: "pending", next_attempt_at: context.now },
      context,
    );
  });

export const rejectOrder: CallableHandler<"rejectOrder"> = ({ order_id, reason }, context) =>
  runTransaction(context.database, async (transaction) => {
    const order = await getOrderToDecide(transaction, order_id, context.actor);
    const isReplay = order.decided_by === context.actor.id && order.status === "rejected";
    if (isReplay) return order;

    assertAwaitingDecision(order);
    await revertLastOrder(transaction, order);
    return storeDecision(transaction, { ...order, status: "rejected", reject_reason: reason }, context);
  });

export const reportOrderMistake: CallableHandler<"reportOrderMistake"> = (
  { order_id, note },
  { database, actor },
) =>
  runTransaction(database, async (transaction) => {
    const order = requireAccess(actor, "orders", await transaction.getRecord("orders", order_id));
    if (order.mistake_note === note) return order;

    assertAwaitingDecision(order);
    transaction.updateRecord("orders", order_id, { mistake_note: note });
    return { ...order, mistake_note: note };
  });
