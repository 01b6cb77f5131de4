import { FAILED_ORDERS_QUERY, HELD_ORDERS_QUERY, type integrationCallables } from "@domain";
import type { CallableHandlers } from "../lib/context";
import { queueOrders, retryOrderSync } from "./retries";

export const integrationHandlers: CallableHandlers<typeof integrationCallables> = {
  getIntegrationStatus: (_input, { getIntegrationSettings }) =>
    Promise.resolve({ is_configured: getIntegrationSettings().url !== "" }),
  retryOrderSync,
  retryFailedOrders: (_input, context) => queueOrders(FAILED_ORDERS_QUERY, context),
  releaseHeldOrders: (_input, context) => queueOrders(HELD_ORDERS_QUERY, context),
};
