import type { Order } from "@domain";

export function OrderSyncCard(_props: { order: Order }): null {
  return null;
}
