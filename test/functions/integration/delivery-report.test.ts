import { reportDelivery } from "../../../dev/internal-system/client";
import { DEV_INBOUND_SECRET, DEV_OUTBOUND_SECRET } from "../../../dev/internal-system/settings";
import { handleDeliveryReport } from "../../../functions/src/integration/delivery-report";
import { buildApprovedOrder, SYNC_FIELDS } from "../../support/approved-orders";
import { setUpTestServer } from "../../support/jest-server";

const NOW = Date.UTC(2027, 0, 8, 9);

const server = setUpTestServer();
let order;

beforeEach(async () => {
  order = await server.insertRecord("orders", buildApprovedOrder(SYNC_FIELDS.synced));
});

function sendReport(request = {}, { inboundSecret = DEV_INBOUND_SECRET, now = NOW } = {}) {
  const settings = { url: "", outboundSecret: DEV_OUTBOUND_SECRET, inboundSecret };
  return handleDeliveryReport(
    { database: server.database, getIntegrationSettings: () => settings },
    {
      method: "POST",
      headers: { authorization: `Bearer ${inboundSecret}` },
      body: { order_id: order.id },
      ...request,
    },
    now,
  );
}

test("the deployed function marks the order delivered", async () => {
  await reportDelivery(server.ports, order.id);

  expect(await server.getRecord("orders", order.id)).toMatchObject({ status: "delivered" });
});

test("the deployed function answers a wrong secret with 401", async () => {
  await expect(reportDelivery(server.ports, order.id, "wrong-secret")).rejects.toThrow("returned 401");
});

test("a repeated report succeeds and keeps the first time", async () => {
  await sendReport();

  const reply = await sendReport({}, { now: NOW + 1 });

  expect(reply).toEqual({ status: 200, body: { order_id: order.id, status: "delivered" } });
  expect(await server.getRecord("orders", order.id)).toMatchObject({ delivered_at: NOW });
});

test.each([
  ["no header", undefined],
  ["the outbound secret", `Bearer ${DEV_OUTBOUND_SECRET}`],
  ["a prefix of the secret", `Bearer ${DEV_INBOUND_SECRET.slice(0, -1)}`],
  ["no scheme", DEV_INBOUND_SECRET],
])("a report with %s changes nothing and logs nothing", async (_, authorization) => {
  const reply = await sendReport({ headers: { authorization } });

  expect(reply).toEqual({ status: 401, body: { error: "The bearer token is missing or wrong" } });
  expect(await server.getRecord("orders", order.id)).toEqual(order);
  expect(await server.listRecords("syncEvents")).toEqual([]);
});

test.each([undefined, "Bearer "])("an empty secret refuses the header %j", async (authorization) => {
  expect(await sendReport({ headers: { authorization } }, { inboundSecret: "" })).toMatchObject({
    status: 401,
  });
});

test.each([
  ["a GET", { method: "GET" }, 405],
  ["no body", { body: undefined }, 400],
  ["an id that is a path", { body: { order_id: "a/b/c" } }, 400],
  ["an unknown id", { body: { order_id: "unknown" } }, 404],
])("%s is refused", async (_, request, status) => {
  expect(await sendReport(request)).toMatchObject({ status });
});

test("an order that is not approved is refused", async () => {
  await server.insertRecord("orders", { ...order, status: "rejected" });

  expect(await sendReport()).toMatchObject({ status: 409 });
});
