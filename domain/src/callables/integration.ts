import { z } from "zod";
import { idSchema } from "../fields";
import type { SyncEvent } from "../records/order";
import type { CallableContracts } from "./contract";

export type IntegrationRefusalReason = "integration_not_configured";

const roles = ["admin"] as const;
const queuedCountSchema = z.object({ queued_count: z.int() });

export const integrationCallables = {
  getIntegrationStatus: { roles, input: z.object({}), output: z.object({ is_configured: z.boolean() }) },
  /** Pushes a failed or held order now. Returns null, without a push, if it is already queued or synced. */
  retryOrderSync: {
    roles,
    input: z.object({ order_id: idSchema }),
    output: z.custom<SyncEvent | null>(),
  },
  /** Queues one more attempt for every order that has no automatic retry left. */
  retryFailedOrders: { roles, input: z.object({}), output: queuedCountSchema },
  /** Queues the orders that were approved while no address was configured. */
  releaseHeldOrders: { roles, input: z.object({}), output: queuedCountSchema },
} satisfies CallableContracts;
