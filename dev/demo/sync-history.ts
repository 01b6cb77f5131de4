import { MINUTE_MS, type Order, type SyncEvent } from "@domain";
import type { GeneratorContext } from "./context";

const ATTEMPT_MINUTES = [0, 1, 6, 36];

interface PushedOrder {
  order: Order;
  syncEvents: SyncEvent[];
}

function generatePushes(
  { random }: GeneratorContext,
  order: Order,
  status: SyncEvent["status"],
): PushedOrder {
  const { decided_at: decidedAt, number } = order;
  if (decidedAt === null || number === null || order.status === "rejected") return { order, syncEvents: [] };

  const isAccepted = status === "ok";
  const syncEvents = (isAccepted ? [0] : ATTEMPT_MINUTES).map((minute, index) => ({
    id: random.nextId(),
    order_id: order.id,
    order_number: number,
    attempt: index + 1,
    status,
    message: isAccepted ? "HTTP 200" : "HTTP 500",
    at: decidedAt + minute * MINUTE_MS,
  }));
  return {
    order: {
      ...order,
      sync_state: isAccepted ? "synced" : "failed",
      sync_attempt_count: syncEvents.length,
      external_ref: isAccepted ? `SO-${random.nextInteger(100_000, 999_999)}` : null,
    },
    syncEvents,
  };
}

/** The internal system accepted every approved order, except the oldest that is not delivered yet. */
export function generateSyncHistory(context: GeneratorContext, orders: Order[]): PushedOrder[] {
  const failedOrder = orders.find((order) => order.status === "approved" && order.day !== context.today);
  return orders.map((order) => generatePushes(context, order, order === failedOrder ? "error" : "ok"));
}
