import type { Actor } from "../permissions";
import { canDecideOrder, type Order } from "../records/order";

/** A percentage, such as 12.5. */
export function getHighestDiscount({ lines }: Order): number {
  return Math.max(...lines.map((line) => line.discount_pct));
}

export function canBulkApprove(actor: Actor, order: Order): boolean {
  return canDecideOrder(actor, order) && order.mistake_note === null;
}
