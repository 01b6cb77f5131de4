import { QUEUED_ORDERS_QUERY } from "@domain";
import { onRequest } from "firebase-functions/https";
import { pushDueOrders } from "../../functions/src/integration/sweep";
import { updateRecords } from "../../functions/src/lib/bulk-update";
import type { ServerDependencies } from "../../functions/src/lib/context";
import { RETRY_RUNNER_NAME } from "./client";

/** An HTTP function that makes every queued order due, and then runs the sweep. */
export function createRetryRunner(dependencies: ServerDependencies): Record<string, unknown> {
  return {
    [RETRY_RUNNER_NAME]: onRequest(async (_request, response) => {
      const now = Date.now();
      await updateRecords(dependencies.database, {
        ...QUEUED_ORDERS_QUERY,
        fieldMask: ["next_attempt_at"],
        buildFields: () => ({ next_attempt_at: now }),
      });
      await pushDueOrders(dependencies, now);
      response.sendStatus(204);
    }),
  };
}
