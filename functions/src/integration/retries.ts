import { getSyncPhase, isSyncBlocked, RefusalError, type RecordQuery } from "@domain";
import { requireAccess } from "../lib/access";
import { updateRecords } from "../lib/bulk-update";
import type { CallableHandler, CallContext } from "../lib/context";
import { getRecord } from "../lib/records";
import { pushOrder } from "./push-order";

function assertConfigured({ getIntegrationSettings }: CallContext): void {
  if (getIntegrationSettings().url === "") throw new RefusalError("integration_not_configured");
}

export const retryOrderSync: CallableHandler<"retryOrderSync"> = async ({ order_id }, context) => {
  assertConfigured(context);
  const order = requireAccess(context.actor, "orders", await getRecord(context.database, "orders", order_id));
  if (getSyncPhase(order) === null) throw new RefusalError("invalid_status_move");
  return pushOrder(context, order_id, context.now, isSyncBlocked);
};

/** Makes the orders of `query` due. The sweep pushes them, which limits the load on the internal system. */
export async function queueOrders(
  query: RecordQuery<"orders">,
  context: CallContext,
): Promise<{ queued_count: number }> {
  assertConfigured(context);
  const queuedCount = await updateRecords(context.database, {
    ...query,
    fieldMask: [],
    buildFields: () => ({ next_attempt_at: context.now }),
  });
  return { queued_count: queuedCount };
}
