import { range } from "es-toolkit";
import { COMPANY_ID } from "@domain";
import { getCounterReference } from "../../functions/src/orders/counter";
import { submitOrder } from "../../functions/src/orders/submit-order";
import { buildCallContext } from "../support/callable-table";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildLine, buildOrder, buildProduct, buildProfile } from "../support/records";

const server = setUpTestServer();
const NOW = Date.parse("2027-01-15T10:00Z");

let rep, customer, beans, filters;

beforeEach(async () => {
  rep = await server.createUser();
  customer = await server.insertRecord("customers", buildCustomer(rep));
  beans = buildProduct({ name: "Beans", unit_price: 10_000 });
  filters = buildProduct({ name: "Filters", unit_price: 5_000 });
  await server.insertRecords("products", [beans, filters]);
});

function buildDraft(fields = {}) {
  return buildOrder(rep, customer, { lines: [buildLine(beans, 3, 10), buildLine(filters)], ...fields });
}

function insertDraft(fields = {}) {
  return server.insertRecord("orders", buildDraft(fields));
}

function buildInput({ id, revision, total }) {
  return { order_id: id, revision, total };
}

function submitDraft(draft, { actor = rep, now = NOW } = {}) {
  return submitOrder(buildInput(draft), buildCallContext(server, actor, now));
}

function listSubmitEvents() {
  return server.listRecords("activityEvents", ["kind", "==", "order_submit"]);
}

describe("a submitted order", () => {
  test("has a number, a day and the submission time", async () => {
    const draft = await insertDraft({ ready_to_submit: true });

    const { order } = await submitDraft(draft);

    expect(order).toEqual({
      ...draft,
      status: "submitted",
      number: "ORD-202701-0001",
      total: 32_000,
      day: "2027-01-15",
      submitted_at: NOW,
      updated_at: NOW,
      ready_to_submit: false,
    });
    expect(await server.getRecord("orders", draft.id)).toEqual(order);
  });

  test("becomes its customer's last order without counting as an edit of the customer", async () => {
    const draft = await insertDraft({ lines: [buildLine(beans, 3, 10)] });

    await submitDraft(draft);

    expect(await server.getRecord("customers", customer.id)).toEqual({
      ...customer,
      last_order: {
        id: draft.id,
        submitted_at: NOW,
        lines: [{ product_id: beans.id, qty: 3, discount_pct: 10 }],
      },
    });
  });

  test("belongs to the customer's current team", async () => {
    const { order } = await submitDraft(await insertDraft({ team_id: "south" }));

    expect(order.team_id).toBe("north");
  });

  test("has the customer's current name", async () => {
    const { order } = await submitDraft(await insertDraft({ customer_name: "Mistyped Name" }));

    expect(order.customer_name).toBe(customer.name);
  });

  test("stays the rep's when a manager submits it, and the event names the manager", async () => {
    const manager = buildProfile({ role: "manager" });

    const { order } = await submitDraft(await insertDraft(), { actor: manager });

    expect(order.rep_id).toBe(rep.id);
    expect(await listSubmitEvents()).toMatchObject([{ user_id: manager.id, entity_label: order.number }]);
  });

  test("keeps its prices when the request is repeated after a price change", async () => {
    const draft = await insertDraft();
    const firstResult = await submitDraft(draft);
    await server.insertRecord("products", { ...beans, unit_price: 1 });

    expect(await submitDraft(draft, { now: NOW + 1 })).toEqual(firstResult);
  });
});

describe("numbers", () => {
  test("concurrent submissions of one draft give one number and one event", async () => {
    const draft = await insertDraft();

    const results = await Promise.all(
      range(5).map(() => server.callFunction(rep, "submitOrder", buildInput(draft))),
    );

    expect(results.map(({ order }) => order.number.slice(-4))).toEqual(Array(5).fill("0001"));
    expect(await listSubmitEvents()).toHaveLength(1);
  });

  test("200 concurrent submissions have no failure, gap or repeat", async () => {
    const drafts = range(200).map(() => buildDraft());
    await server.insertRecords("orders", drafts);

    const results = await Promise.all(
      drafts.map((draft) => server.callFunction(rep, "submitOrder", buildInput(draft))),
    );

    expect(new Set(results.map(({ order }) => Number(order.number.slice(-4))))).toEqual(
      new Set(range(1, 201)),
    );
  }, 180_000);

  test("the sequence restarts with the month of the company's time zone", async () => {
    await server.database.collection("settings").doc(COMPANY_ID).update({ time_zone: "Asia/Bangkok" });
    await submitDraft(await insertDraft());

    const { order } = await submitDraft(await insertDraft(), { now: Date.parse("2027-01-31T23:48Z") });

    expect(order).toMatchObject({ number: "ORD-202702-0001", day: "2027-02-01" });
  });

  test("the month's 10,000th order has five digits", async () => {
    await getCounterReference(server.database, "2027-01").set({ sequence: 9_999 });

    expect((await submitDraft(await insertDraft())).order.number).toBe("ORD-202701-10000");
  });

  test("a refused submission uses no number", async () => {
    await expect(submitDraft(await insertDraft({ customer_id: "missing" }))).rejects.toThrow();

    expect((await submitDraft(await insertDraft())).order.number).toBe("ORD-202701-0001");
  });
});

describe("prices", () => {
  test("30 × 21.05 at 5% off is 599.93, whatever totals the draft stores", async () => {
    const tea = await server.insertRecord("products", buildProduct({ unit_price: 2_105 }));
    const draft = await insertDraft({ lines: [buildLine(tea, 30, 5)], subtotal: 1, total: 1 });

    const { order } = await submitDraft({ ...draft, total: 59_993 });

    expect(order).toMatchObject({ subtotal: 63_150, discount_total: 3_157, total: 59_993 });
  });

  test("a changed price and an archived product are reported, and nothing is written", async () => {
    const draft = await insertDraft();
    await server.insertRecords("products", [
      { ...beans, unit_price: 11_000 },
      { ...filters, active: false },
    ]);

    expect(await submitDraft(draft)).toMatchObject({
      outcome: "repriced",
      lines: [{ product_id: beans.id, unit_price: 11_000, qty: 3 }],
      price_changes: [
        { name: "Beans", old_price: 10_000, new_price: 11_000 },
        { name: "Filters", old_price: 5_000, new_price: null },
      ],
    });
    expect(await server.getRecord("orders", draft.id)).toEqual(draft);
  });
});

describe("refusals", () => {
  test.each([{ revision: "older" }, { total: 1 }])("the user confirmed %j", async (confirmed) => {
    const draft = await insertDraft();

    await expect(submitDraft({ ...draft, ...confirmed })).rejects.toMatchObject({ reason: "order_changed" });
  });

  test.each([
    { qty: 0 },
    { qty: 10_000 },
    { qty: 1.5 },
    { discount_pct: 25 },
    { discount_pct: -1 },
    { product_id: "a/b" },
  ])("a stored line has %j", async (lineFields) => {
    const draft = await server.insertRecord("orders", {
      ...buildDraft(),
      lines: [{ ...buildLine(beans), ...lineFields }],
    });

    await expect(submitDraft(draft)).rejects.toMatchObject({ reason: "invalid_input" });
  });

  test.each([{ deleted_at: NOW }, { owner_id: "other" }])("the customer has %j", async (customerFields) => {
    await server.insertRecord("customers", { ...customer, ...customerFields });

    await expect(submitDraft(await insertDraft())).rejects.toMatchObject({ reason: "customer_unavailable" });
  });
});
