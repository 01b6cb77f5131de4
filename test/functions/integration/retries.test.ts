import { HOUR_MS } from "@domain";
import { SYNC_FIELDS } from "../../support/approved-orders";
import { testCallableAccess } from "../../support/callable-table";
import { APPROVAL_TIME, setUpIntegration } from "./support";

const { server, link, context, insertOrder, getOrder, runSweep, callHandler } = setUpIntegration();

function retryOrder({ id }) {
  return callHandler("retryOrderSync", { order_id: id });
}

describe("Retry", () => {
  test("syncs a failed order and returns the event", async () => {
    const order = await insertOrder(SYNC_FIELDS.failed);

    expect(await retryOrder(order)).toMatchObject({ attempt: 5, status: "ok" });
    expect(await getOrder(order)).toMatchObject({ sync_state: "synced", external_ref: "SO-100001" });
  });

  test("leaves the order in the log when it fails again", async () => {
    link.internalSystem.mode = "fail";
    const order = await insertOrder(SYNC_FIELDS.failed);

    expect(await retryOrder(order)).toMatchObject({ attempt: 5, status: "error" });
    expect(await getOrder(order)).toMatchObject({ sync_state: "failed", next_attempt_at: null });
  });

  test("by two admins at once pushes once", async () => {
    const order = await insertOrder(SYNC_FIELDS.failed);

    await Promise.all([retryOrder(order), retryOrder(order)]);

    expect(link.internalSystem.pushes).toHaveLength(1);
  });

  test("does not push a synced order again", async () => {
    expect(await retryOrder(await insertOrder(SYNC_FIELDS.synced))).toBeNull();
    expect(link.internalSystem.pushes).toEqual([]);
  });

  test.each(["draft", "submitted", "rejected"])("refuses a %s order", async (status) => {
    const order = await insertOrder({ status, next_attempt_at: null });

    await expect(retryOrder(order)).rejects.toMatchObject({ reason: "invalid_status_move" });
  });
});

test.each([
  ["retryFailedOrders", "failed"],
  ["releaseHeldOrders", "held"],
])("%s queues the %s orders and no others", async (name, phase) => {
  for (const [id, fields] of Object.entries(SYNC_FIELDS)) await insertOrder({ id, ...fields });
  for (const status of ["draft", "submitted", "rejected"])
    await insertOrder({ status, next_attempt_at: null });
  await insertOrder({
    sync_state: "failed",
    sync_attempt_count: 3,
    next_attempt_at: APPROVAL_TIME + HOUR_MS,
  });

  expect(await callHandler(name)).toEqual({ queued_count: 1 });
  await runSweep();

  expect([...link.internalSystem.orders.keys()]).toEqual([phase]);
});

describe("with no address configured", () => {
  let configuredSettings;
  beforeEach(() => {
    configuredSettings = link.settings;
    link.settings = { ...configuredSettings, url: "" };
  });

  test("the status says so", async () => {
    expect(await callHandler("getIntegrationStatus")).toEqual({ is_configured: false });
  });

  test("an order is held, and stays held once an address is set", async () => {
    const order = await insertOrder();

    await runSweep();
    link.settings = configuredSettings;
    await runSweep(60);

    expect(await getOrder(order)).toMatchObject(SYNC_FIELDS.held);
    expect(await server.listRecords("syncEvents")).toEqual([]);
  });

  test.each(["retryOrderSync", "retryFailedOrders", "releaseHeldOrders"])("%s is refused", async (name) => {
    const order = await insertOrder(SYNC_FIELDS.held);

    await expect(callHandler(name, { order_id: order.id })).rejects.toMatchObject({
      reason: "integration_not_configured",
    });
  });
});

testCallableAccess(
  server,
  [
    { name: "getIntegrationStatus", arrangeInput: () => ({}), allowed: ["admin"] },
    {
      name: "retryOrderSync",
      arrangeInput: async () => ({ order_id: (await insertOrder(SYNC_FIELDS.failed)).id }),
      allowed: ["admin"],
    },
    { name: "retryFailedOrders", arrangeInput: () => ({}), allowed: ["admin"] },
    { name: "releaseHeldOrders", arrangeInput: () => ({}), allowed: ["admin"] },
  ],
  context,
);
