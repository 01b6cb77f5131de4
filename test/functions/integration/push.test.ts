import { HOUR_MS, MINUTE_MS } from "@domain";
import { InternalSystem } from "../../../dev/internal-system/server";
import { DEV_OUTBOUND_SECRET, getDevIntegrationSettings } from "../../../dev/internal-system/settings";
import { pushOrderOnApproval } from "../../../functions/src/integration/push-order";
import { SYNC_FIELDS } from "../../support/approved-orders";
import { captureWrite } from "../../support/record-writes";
import { buildCustomer, buildLine, buildProduct, buildProfile } from "../../support/records";
import { APPROVAL_TIME, setUpIntegration } from "./support";

const { server, link, context, insertOrder, getOrder, runSweep } = setUpIntegration();

const AWAITING_FIRST_RETRY = { sync_state: "failed", next_attempt_at: APPROVAL_TIME + MINUTE_MS };

async function pushNewOrder(fixedReply = null) {
  link.internalSystem.fixedReply = fixedReply;
  const order = await insertOrder();
  await runSweep();
  const [event] = await server.listRecords("syncEvents");
  return { order: await getOrder(order), event };
}

test("a push carries the secret, the idempotency key, the customer's current fields and decimal amounts", async () => {
  const customer = buildCustomer(buildProfile(), { phone: "+15550100", address: "1 Mill Lane" });
  const lines = [buildLine(buildProduct({ sku: "ESP-1" }), 3, 10)];
  const order = await insertOrder(
    { lines, submitted_at: APPROVAL_TIME - HOUR_MS, decided_at: APPROVAL_TIME },
    customer,
  );
  await server.insertRecord("customers", { ...customer, code: "C-7", name: "Café Ñandú" });

  await runSweep();

  const [{ headers, payload }] = link.internalSystem.pushes;
  expect(headers).toMatchObject({
    authorization: `Bearer ${DEV_OUTBOUND_SECRET}`,
    "content-type": "application/json",
    "idempotency-key": order.id,
  });
  expect(payload).toEqual({
    id: order.id,
    number: "ORD-202701-0001",
    submitted_at: "2027-01-08T08:00:00.000Z",
    approved_at: "2027-01-08T09:00:00.000Z",
    customer: {
      id: customer.id,
      code: "C-7",
      name: "Café Ñandú",
      phone: "+15550100",
      address: "1 Mill Lane",
    },
    currency: "USD",
    lines: [
      {
        sku: "ESP-1",
        name: "Espresso beans",
        unit: "case",
        qty: 3,
        unit_price: "100.00",
        discount_pct: "10.00",
        line_total: "270.00",
      },
    ],
    subtotal: "300.00",
    discount_total: "30.00",
    total: "270.00",
  });
});

test("a repeated approval trigger makes no further attempt", async () => {
  link.internalSystem.mode = "fail";
  const order = await insertOrder({ status: "submitted", next_attempt_at: null });
  const approvedOrder = { ...order, status: "approved", next_attempt_at: APPROVAL_TIME };
  const write = await captureWrite(server, "orders", order.id, approvedOrder);

  await pushOrderOnApproval(context, write, APPROVAL_TIME);
  await pushOrderOnApproval(context, write, APPROVAL_TIME);

  expect(link.internalSystem.pushes).toHaveLength(1);
});

test.each([
  ["a string reference", { status: 201, body: '{"reference":"SO-9"}' }, "SO-9"],
  ["a numeric reference", { status: 200, body: '{"reference":42}' }, "42"],
  ["a byte order mark", { status: 200, body: '\uFEFF{"reference":"SO-9"}' }, "SO-9"],
  ["a reference of another type", { status: 200, body: '{"reference":{"id":1}}' }, null],
  ["a body that is not JSON", { status: 200, body: `<p>Bearer ${DEV_OUTBOUND_SECRET}</p>` }, null],
  ["a body over the size limit", { status: 200, body: '{"reference":"SO-9"}'.padEnd(2_000_000) }, null],
  ["no body", { status: 204 }, null],
])("a 2xx with %s is a success", async (_, reply, expectedReference) => {
  const { order, event } = await pushNewOrder(reply);

  expect(order).toMatchObject({ ...SYNC_FIELDS.synced, external_ref: expectedReference });
  expect(event).toMatchObject({ attempt: 1, status: "ok", message: `HTTP ${reply.status}` });
});

test.each([301, 302, 303, 307, 308])("a %i redirect is a failure and is not followed", async (status) => {
  const { order, event } = await pushNewOrder({ status, headers: { Location: link.settings.url } });

  expect(order).toMatchObject(AWAITING_FIRST_RETRY);
  expect(event).toMatchObject({ status: "error", message: `HTTP ${status}` });
  expect(link.internalSystem.pushes).toHaveLength(1);
});

test("the error text of a refusal is logged without the secret", async () => {
  const body = JSON.stringify({ error: `Unknown customer (token ${DEV_OUTBOUND_SECRET})` });

  const { event } = await pushNewOrder({ status: 422, body });

  expect(event.message).toBe("HTTP 422: Unknown customer (token [secret])");
});

test("a secret that is not a valid header value stays out of the log", async () => {
  link.settings.outboundSecret = "first line\nsecond line";

  const { event } = await pushNewOrder();

  expect(event.message).toBe("REQUEST_FAILED");
});

test("a refused connection is a failure that is retried", async () => {
  const stoppedSystem = new InternalSystem();
  link.settings = getDevIntegrationSettings(await stoppedSystem.start());
  await stoppedSystem.stop();

  const { order, event } = await pushNewOrder();

  expect(order).toMatchObject(AWAITING_FIRST_RETRY);
  expect(event.message).toBe("ECONNREFUSED");
});

test("a hang times out, and the retry does not duplicate the order", async () => {
  link.internalSystem.mode = "hang";
  const { order, event } = await pushNewOrder();
  expect(event).toMatchObject({ status: "error", message: "TIMEOUT" });

  link.internalSystem.mode = "accept";
  await runSweep(1);

  expect(await getOrder(order)).toMatchObject({ sync_state: "synced", external_ref: "SO-100001" });
  expect([...link.internalSystem.orders.keys()]).toEqual([order.id]);
});
