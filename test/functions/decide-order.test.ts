import { DAY_MS } from "@domain";
import { buildLastOrder } from "../../functions/src/customers/last-order";
import { orderHandlers } from "../../functions/src/orders/handlers";
import { buildCallContext } from "../support/callable-table";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildProfile, buildSubmittedOrder } from "../support/records";

const server = setUpTestServer();
const NOW = Date.now();

const rep = buildProfile();
const manager = buildProfile({ role: "manager" });
const admin = buildProfile({ role: "admin" });
const customer = buildCustomer(rep);
let order;

beforeEach(async () => {
  order = await server.insertRecord("orders", buildSubmittedOrder(rep, customer));
});

function callHandler(name, actor, input = {}, now = NOW) {
  return orderHandlers[name]({ order_id: order.id, ...input }, buildCallContext(server, actor, now));
}

function approveOrder(actor, seenMistakeNote = null) {
  return callHandler("approveOrder", actor, { seen_mistake_note: seenMistakeNote });
}

function rejectOrder(actor) {
  return callHandler("rejectOrder", actor, { reason: "Wrong price" });
}

test("an approval schedules the first push for now", async () => {
  expect(await approveOrder(manager)).toMatchObject({
    status: "approved",
    decided_by: manager.id,
    decided_at: NOW,
    sync_state: "pending",
    next_attempt_at: NOW,
  });
});

test("a rejection stores the reason and schedules no push", async () => {
  await rejectOrder(manager);

  expect(await server.getRecord("orders", order.id)).toMatchObject({
    status: "rejected",
    reject_reason: "Wrong price",
    decided_by: manager.id,
    next_attempt_at: null,
  });
});

test.each(["", "Nope", "  no   "])("the reason %j is too short", async (reason) => {
  const caller = await server.createUser({ role: "manager" });

  const call = server.callFunction(caller, "rejectOrder", { order_id: order.id, reason });

  await expect(call).rejects.toMatchObject({ reason: "invalid_input" });
});

describe.each([
  ["approved", approveOrder, rejectOrder],
  ["rejected", rejectOrder, approveOrder],
])("the decision %s", (decision, decideOrder, decideOpposite) => {
  test("has one event when it is repeated", async () => {
    await decideOrder(admin);
    await decideOrder(admin);

    expect(await server.listRecords("activityEvents", ["entity_id", "==", order.id])).toMatchObject([
      { kind: "order_decision", decision, user_id: admin.id, team_id: "north", entity_label: order.number },
    ]);
  });

  test("cannot be reversed", async () => {
    await decideOrder(manager);

    await expect(decideOpposite(manager)).rejects.toMatchObject({ reason: "order_already_decided" });
  });

  test("is refused for a draft", async () => {
    await server.insertRecord("orders", { ...order, status: "draft" });

    await expect(decideOrder(manager)).rejects.toMatchObject({ reason: "invalid_status_move" });
  });
});

test("of two concurrent decisions one wins, and the other caller is told", async () => {
  const results = await Promise.allSettled([approveOrder(manager), rejectOrder(admin)]);

  const { status } = await server.getRecord("orders", order.id);
  const outcomes = results.map((result) => result.value?.status ?? result.reason.reason);
  expect(new Set(outcomes)).toEqual(new Set([status, "order_already_decided"]));
});

describe("rejecting the customer's last order", () => {
  beforeEach(() => server.insertRecord("customers", { ...customer, last_order: buildLastOrder(order) }));

  test("restores the latest booked order", async () => {
    const earlierOrders = ["rejected", "delivered", "approved"].map((status, index) =>
      buildSubmittedOrder(rep, customer, { status, submitted_at: NOW - (index + 1) * DAY_MS }),
    );
    await server.insertRecords("orders", earlierOrders);

    await rejectOrder(manager);

    expect((await server.getRecord("customers", customer.id)).last_order.id).toBe(earlierOrders[1].id);
  });

  test("leaves none when it was the only order", async () => {
    await rejectOrder(manager);

    expect((await server.getRecord("customers", customer.id)).last_order).toBeNull();
  });
});

describe("a reported mistake", () => {
  const note = "Should be 2 cases";

  test("leaves the order submitted", async () => {
    await callHandler("reportOrderMistake", rep, { note });

    expect(await server.getRecord("orders", order.id)).toEqual({ ...order, mistake_note: note });
  });

  test("stops the approval of a manager who has not seen it", async () => {
    await callHandler("reportOrderMistake", rep, { note });

    await expect(approveOrder(manager)).rejects.toMatchObject({ reason: "order_flagged" });
  });

  test("allows the approval of a manager who has seen it", async () => {
    await callHandler("reportOrderMistake", rep, { note });

    expect(await approveOrder(manager, note)).toMatchObject({ status: "approved" });
  });

  test("is refused after the decision", async () => {
    await approveOrder(manager);

    await expect(callHandler("reportOrderMistake", rep, { note })).rejects.toMatchObject({
      reason: "order_already_decided",
    });
  });
});

describe("deliverOrder", () => {
  test("keeps the first delivery time when it is repeated", async () => {
    await approveOrder(manager);

    await callHandler("deliverOrder", admin);
    await callHandler("deliverOrder", admin, {}, NOW + DAY_MS);

    expect(await server.getRecord("orders", order.id)).toMatchObject({
      status: "delivered",
      delivered_at: NOW,
    });
  });

  test.each(["draft", "submitted", "rejected"])("is refused for status %s", async (status) => {
    await server.insertRecord("orders", { ...order, status });

    await expect(callHandler("deliverOrder", admin)).rejects.toMatchObject({ reason: "invalid_status_move" });
  });
});
