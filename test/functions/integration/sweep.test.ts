import { range } from "es-toolkit";
import { MINUTE_MS } from "@domain";
import { pushOrderIfDue } from "../../../functions/src/integration/push-order";
import { buildApprovedOrder, SYNC_FIELDS } from "../../support/approved-orders";
import { waitUntil } from "../../support/wait-until";
import { APPROVAL_TIME, setUpIntegration } from "./support";

const { server, link, context, insertOrder, getOrder, runSweep } = setUpIntegration();

function runRacingSweeps(minute) {
  return Promise.all(range(3).map(() => runSweep(minute)));
}

function insertDueOrders(count) {
  return server.insertRecords(
    "orders",
    range(count).map(() => buildApprovedOrder({ next_attempt_at: APPROVAL_TIME })),
  );
}

/** The sweep measures its time budget with this clock. */
function setMonotonicTime(timeMs) {
  jest.spyOn(performance, "now").mockReturnValue(timeMs);
}

test("three racing sweeps make exactly four pushes, at minutes 0, 1, 6 and 36", async () => {
  setMonotonicTime(0);
  link.internalSystem.mode = "fail";
  const order = await insertOrder();

  for (const minute of [...range(40), 24 * 60]) await runRacingSweeps(minute);

  expect(link.internalSystem.pushes).toHaveLength(4);
  expect(await server.listRecords("syncEvents")).toMatchObject(
    [0, 1, 6, 36].map((minute, index) => ({
      order_id: order.id,
      attempt: index + 1,
      status: "error",
      message: "HTTP 500",
      at: APPROVAL_TIME + minute * MINUTE_MS,
    })),
  );
  expect(await getOrder(order)).toMatchObject(SYNC_FIELDS.failed);
});

test("racing sweeps push each order of a backlog longer than one page once", async () => {
  setMonotonicTime(0);
  await insertDueOrders(110);

  await runRacingSweeps(0);

  expect(link.internalSystem.pushes).toHaveLength(110);
  expect(await server.listRecords("orders", ["sync_state", "==", "synced"])).toHaveLength(110);
});

test("with thousands due and a hanging system, a sweep stops at its time budget and leaves the rest due", async () => {
  link.internalSystem.mode = "hang";
  await insertDueOrders(2_000);

  const sweep = runSweep();
  await waitUntil(() => expect(link.internalSystem.pushes).toHaveLength(10));
  setMonotonicTime(performance.now() + MINUTE_MS);
  await sweep;

  expect(link.internalSystem.pushes).toHaveLength(10);
  expect(await server.listRecords("orders", ["next_attempt_at", "==", APPROVAL_TIME])).toHaveLength(1_990);
});

describe("after a crash between the push and its record", () => {
  let order;
  beforeEach(async () => {
    order = await insertOrder();
    jest.spyOn(server.database, "runTransaction").mockRejectedValueOnce(new Error("Crash"));
    await expect(pushOrderIfDue(context, order.id, APPROVAL_TIME)).rejects.toThrow("Crash");
  });

  test("the order is not pushed while the lease lasts", async () => {
    await runSweep(1);

    expect(link.internalSystem.pushes).toHaveLength(1);
  });

  test("the push is repeated with the same idempotency key once the lease has expired", async () => {
    await runSweep(2);

    expect(link.internalSystem.pushes.map(({ headers }) => headers["idempotency-key"])).toEqual([
      order.id,
      order.id,
    ]);
    expect(await getOrder(order)).toMatchObject({ ...SYNC_FIELDS.synced, external_ref: "SO-100001" });
  });
});
