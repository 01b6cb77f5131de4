import { pick } from "es-toolkit";
import { BOOKED_ORDER_STATUSES, type LastOrder, type Order } from "@domain";
import type { ServerTransaction } from "../lib/transaction";

/** Null for a draft. */
export function buildLastOrder({ id, submitted_at, lines }: Order): LastOrder | null {
  if (submitted_at === null) return null;
  return { id, submitted_at, lines: lines.map((line) => pick(line, ["product_id", "qty", "discount_pct"])) };
}

/** If `rejectedOrder` is its customer's last order, restores the previous booked one. Reads before it writes. */
export async function revertLastOrder(transaction: ServerTransaction, rejectedOrder: Order): Promise<void> {
  const customer = await transaction.getRecord("customers", rejectedOrder.customer_id);
  if (customer?.last_order?.id !== rejectedOrder.id) return;

  // The rejection is not committed yet, so one of the two results is `rejectedOrder` itself.
  const latestOrders = await transaction.queryRecords({
    collection: "orders",
    filters: [
      ["customer_id", "==", customer.id],
      ["status", "in", BOOKED_ORDER_STATUSES],
    ],
    sort: ["submitted_at", "desc"],
    limit: 2,
  });
  const previousOrder = latestOrders.find(({ id }) => id !== rejectedOrder.id);
  transaction.updateRecord("customers", customer.id, {
    last_order: previousOrder ? buildLastOrder(previousOrder) : null,
  });
}
