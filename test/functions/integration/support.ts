import { MINUTE_MS } from "@domain";
import { InternalSystem } from "../../../dev/internal-system/server";
import { getDevIntegrationSettings } from "../../../dev/internal-system/settings";
import { integrationHandlers } from "../../../functions/src/integration/handlers";
import { pushDueOrders } from "../../../functions/src/integration/sweep";
import { buildApprovedOrder } from "../../support/approved-orders";
import { buildCallContext } from "../../support/callable-table";
import { setUpServerWithoutTriggers } from "../../support/jest-server";
import { buildProfile } from "../../support/records";

export const APPROVAL_TIME = Date.UTC(2027, 0, 8, 9);

/** Gives each test a new stand-in, and calls the handlers in this process with settings that point to it. */
export function setUpIntegration() {
  const server = setUpServerWithoutTriggers();
  const link = { internalSystem: new InternalSystem(), settings: getDevIntegrationSettings(0) };
  const context = {
    ...buildCallContext(server, buildProfile({ role: "admin" }), APPROVAL_TIME),
    getIntegrationSettings: () => link.settings,
  };

  beforeEach(async () => {
    link.internalSystem = new InternalSystem();
    link.settings = getDevIntegrationSettings(await link.internalSystem.start());
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await link.internalSystem.stop();
  });

  return {
    server,
    link,
    context,
    /** By default its first push is due at `APPROVAL_TIME`. */
    insertOrder: (fields = {}, customer = undefined) =>
      server.insertRecord(
        "orders",
        buildApprovedOrder({ next_attempt_at: APPROVAL_TIME, ...fields }, customer),
      ),
    getOrder: ({ id }) => server.getRecord("orders", id),
    runSweep: (minute = 0) => pushDueOrders(context, APPROVAL_TIME + minute * MINUTE_MS),
    callHandler: (name, input = {}) => integrationHandlers[name](input, context),
  };
}
