import { mapAsync } from "es-toolkit";
import type { Order } from "@domain";
import { getErrorMessage } from "./error-message";

export interface ItemOutcome {
  isSuccess: boolean;
  message: string;
}

export interface ItemResult extends ItemOutcome {
  id: string;
  label: string;
}

/** Returns one result for each of `orders`, at the same index. An error fails only its own order. */
export function processOrders(
  orders: Order[],
  processOrder: (order: Order) => Promise<ItemOutcome>,
  concurrency: number,
): Promise<ItemResult[]> {
  async function getResult(order: Order): Promise<ItemResult> {
    const item = { id: order.id, label: order.customer_name };
    try {
      return { ...item, ...(await processOrder(order)) };
    } catch (error) {
      return { ...item, isSuccess: false, message: getErrorMessage(error) };
    }
  }

  return mapAsync(orders, getResult, { concurrency });
}
