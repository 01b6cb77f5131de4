import type { Firestore } from "firebase-admin/firestore";
import { ORDER_MOVES, RefusalError, type Instant, type Order } from "@domain";
import { runTransaction } from "../lib/transaction";

/** Idempotent. Refuses with "not_found" or "invalid_status_move"; the caller checks authorization. */
export function markOrderDelivered(database: Firestore, orderId: string, now: Instant): Promise<Order> {
  return runTransaction(database, async (transaction) => {
    const order = await transaction.getRecord("orders", orderId);
    if (order === null) throw new RefusalError("not_found");
    if (order.status === "delivered") return order;
    if (!ORDER_MOVES[order.status].includes("delivered")) throw new RefusalError("invalid_status_move");

    const fields = { status: "delivered", delivered_at: now } as const;
    transaction.updateRecord("orders", orderId, fields);
    return { ...order, ...fields };
  });
}
