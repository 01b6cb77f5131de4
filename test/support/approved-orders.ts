import type { Order } from "@domain";
import { buildCustomer, buildProfile, buildSubmittedOrder } from "./records";

/** The fields of an approved order in each phase that has no attempt scheduled. */
export const SYNC_FIELDS = {
  held: { sync_state: "pending", sync_attempt_count: 0, next_attempt_at: null },
  failed: { sync_state: "failed", sync_attempt_count: 4, next_attempt_at: null },
  synced: { sync_state: "synced", sync_attempt_count: 1, next_attempt_at: null },
} satisfies Record<string, Partial<Order>>;

export function buildApprovedOrder(
  fields: Parameters<typeof buildSubmittedOrder>[2],
  customer = buildCustomer(buildProfile()),
): Order {
  const rep = buildProfile({ id: customer.owner_id });
  return buildSubmittedOrder(rep, customer, { status: "approved", decided_at: Date.now(), ...fields });
}
