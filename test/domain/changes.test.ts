import { range } from "es-toolkit";
import { buildHandoverFields, DAY_MS, HOUR_MS, isTaskOverdue, LIMITS } from "@domain";
import { buildCreateChange, buildDeleteChange, buildNextChange, buildUpdateChange } from "../support/changes";
import { MemoryStore } from "../support/memory-store";
import {
  buildCustomer,
  buildLine,
  buildProduct,
  buildProfile,
  buildSubmittedOrder,
  buildTask,
} from "../support/records";

const NOW = Date.parse("2027-01-07T18:00Z");
const rep = buildProfile();
const teammate = buildProfile();
const manager = buildProfile({ role: "manager" });
const customer = buildCustomer(rep, { updated_at: NOW - DAY_MS });
const product = buildProduct();

let store;

beforeEach(() => {
  store = new MemoryStore(NOW);
  store.setRecord("profiles", teammate);
  store.setRecord("customers", customer);
});

function buildCustomerEdit(fields, editedAt = NOW) {
  return buildUpdateChange("customers", customer, fields, editedAt);
}

function buildDraftCreation(lines = [buildLine(product)]) {
  return buildCreateChange("orders", { customer_id: customer.id, lines }, NOW - HOUR_MS);
}

function expectRefusal(actor, change, reason) {
  return expect(store.commitChange(actor, change)).rejects.toMatchObject({ reason });
}

describe("conflicts", () => {
  const MANAGER_EDITED_AT = NOW - HOUR_MS;

  beforeEach(() =>
    store.commitChange(manager, buildCustomerEdit({ area: "Harbour", notes: "Manager" }, MANAGER_EDITED_AT)),
  );

  test("a later edit wins, and keeps the fields that it did not touch", async () => {
    expect(
      await store.commitChange(rep, buildCustomerEdit({ notes: "Rep" }, MANAGER_EDITED_AT + 1)),
    ).toMatchObject({ conflict: "won", record: { area: "Harbour", notes: "Rep" } });
  });

  test("an earlier edit loses", async () => {
    expect(
      await store.commitChange(rep, buildCustomerEdit({ notes: "Rep" }, MANAGER_EDITED_AT - 1)),
    ).toMatchObject({ conflict: "lost", record: { notes: "Manager" } });
  });

  test("an edit time in the future is stored as now", async () => {
    const { record } = await store.commitChange(rep, buildCustomerEdit({ notes: "Rep" }, NOW + DAY_MS));

    expect(record.updated_at).toBe(NOW);
  });
});

describe("after a lost reply", () => {
  const creation = buildDraftCreation();
  let draft;

  beforeEach(async () => {
    draft = (await store.commitChange(rep, creation)).record;
  });

  test("a replay changes nothing", async () => {
    expect(await store.commitChange(rep, creation)).toEqual({ record: draft, conflict: null });
  });

  test("a replay succeeds although the draft was edited and submitted since", async () => {
    const order = store.setRecord("orders", { ...draft, revision: "other", status: "submitted" });

    expect(await store.commitChange(rep, creation)).toEqual({ record: order, conflict: null });
  });

  test("an edit that was merged into the change is no conflict", async () => {
    const result = await store.commitQueue(rep, [
      creation,
      buildNextChange(creation, { ready_to_submit: true }),
    ]);

    expect(result).toMatchObject({ conflict: null, record: { ready_to_submit: true } });
  });

  test.each([
    ["a replay", creation],
    ["an edit", buildNextChange(creation, creation.fields, NOW)],
  ])("%s does not restore a deleted record", async (_, change) => {
    await store.commitChange(manager, buildDeleteChange("orders", draft, NOW - 1));

    await expectRefusal(rep, change, "record_deleted");
  });
});

describe("customers", () => {
  test("typed values are normalized", async () => {
    const { record } = await store.commitChange(
      rep,
      buildCustomerEdit({ name: " Panadería ", phone: "(020) 555-0199" }),
    );

    expect(record).toMatchObject({ name: "Panadería", sort_key: "panaderia", phone: "0205550199" });
  });

  test("an edit cannot set the owner or a server-only field", async () => {
    const change = buildCustomerEdit({
      owner_id: teammate.id,
      team_id: "south",
      code: "C-1",
      deleted_at: NOW,
    });

    expect((await store.commitChange(manager, change)).record).toEqual({
      ...customer,
      revision: change.id,
      updated_at: NOW,
    });
  });

  test("a soft-deleted customer takes no edit and no draft", async () => {
    store.setRecord("customers", { ...customer, deleted_at: NOW });

    await expectRefusal(rep, buildCustomerEdit({ notes: "Open" }), "record_deleted");
    await expectRefusal(rep, buildDraftCreation(), "customer_unavailable");
  });
});

describe("orders", () => {
  function handOverCustomer(handedOverAt) {
    store.setRecord("customers", {
      ...customer,
      ...buildHandoverFields("customers", customer, handedOverAt),
      owner_id: "other",
      team_id: "south",
    });
  }

  test("an order belongs to whoever takes it, under the customer's team", async () => {
    const admin = buildProfile({ role: "admin" });

    expect((await store.commitChange(admin, buildDraftCreation())).record).toMatchObject({
      rep_id: admin.id,
      team_id: "north",
      status: "draft",
    });
  });

  test("a draft needs a customer that the actor may read", () =>
    expectRefusal(teammate, buildDraftCreation(), "customer_unavailable"));

  test("a former owner's queued draft and its later edit go to the new owner", async () => {
    handOverCustomer(NOW - DAY_MS);
    const creation = buildDraftCreation();

    await store.commitChange(rep, creation);
    const result = await store.commitChange(
      rep,
      buildNextChange(creation, { lines: [buildLine(product, 2)] }),
    );

    expect(result.record).toBeNull();
    expect(await store.getRecord("orders", creation.record_id)).toMatchObject({
      rep_id: "other",
      team_id: "south",
      total: 20_000,
    });
  });

  test("a former owner's draft is refused 30 days after the handover", async () => {
    handOverCustomer(NOW - 30 * DAY_MS);

    await expectRefusal(rep, buildDraftCreation(), "customer_unavailable");
  });

  test("a submitted order can be neither edited nor deleted", async () => {
    const order = store.setRecord("orders", buildSubmittedOrder(rep, customer));

    await expectRefusal(
      rep,
      buildUpdateChange("orders", order, { lines: [buildLine(product, 2)] }),
      "order_locked",
    );
    await expectRefusal(rep, buildDeleteChange("orders", order), "order_locked");
  });

  test.each([
    ["lines_required", []],
    ["too_many_lines", range(LIMITS.orderLineCount + 1).map(() => buildLine(product))],
    ["quantity_invalid", [buildLine(product, 0)]],
    ["quantity_invalid", [buildLine(product, 1.5)]],
    ["quantity_invalid", [buildLine(product, 10_000)]],
    ["discount_invalid", [buildLine(product, 1, 20.01)]],
    ["amount_too_large", [buildLine({ ...product, unit_price: LIMITS.amountCents }, 2)]],
  ])("invalid lines are refused with %s (%#)", async (message, lines) => {
    await expect(store.commitChange(rep, buildDraftCreation(lines))).rejects.toThrow(message);
  });
});

describe("tasks", () => {
  const task = buildTask(rep, { updated_at: NOW - 2 * DAY_MS });
  const start = buildUpdateChange("tasks", task, { status: "in_progress" }, NOW - DAY_MS);
  const finish = buildNextChange(start, { status: "done" });

  beforeEach(() => {
    store.setRecord("tasks", task);
  });

  test("ticking an open task makes both moves, and counts on the day of the tap", async () => {
    expect((await store.commitQueue(rep, [start, finish])).record).toMatchObject({
      status: "done",
      completed_at: finish.edited_at,
      day: "2027-01-06",
    });
  });

  test.each([
    ["open", "done"],
    ["in_progress", "open"],
    ["done", "cancelled"],
    ["done", "in_progress"],
    ["cancelled", "open"],
  ])("%s cannot become %s", async (from, to) => {
    store.setRecord("tasks", { ...task, status: from });

    await expectRefusal(rep, buildUpdateChange("tasks", task, { status: to }), "invalid_status_move");
  });

  test("a task that was finished offline stays finished after a manager's later edit", async () => {
    await store.commitChange(manager, buildUpdateChange("tasks", task, { notes: "Urgent" }, NOW));

    expect((await store.commitQueue(rep, [start, finish])).record).toMatchObject({
      status: "done",
      notes: "Urgent",
    });
  });

  test("a task that was finished offline and reassigned meanwhile counts for the rep who finished it", async () => {
    await store.commitChange(manager, buildUpdateChange("tasks", task, { assignee_id: teammate.id }, NOW));

    expect((await store.commitQueue(rep, [start, finish])).record).toMatchObject({
      status: "done",
      assignee_id: rep.id,
    });
  });

  test("a deactivated user gets no task", async () => {
    store.setRecord("profiles", { ...teammate, active: false });

    await expectRefusal(
      manager,
      buildUpdateChange("tasks", task, { assignee_id: teammate.id }),
      "owner_unavailable",
    );
  });

  test.each([
    ["open", -1, true],
    ["in_progress", -1, true],
    ["open", 0, false],
    ["done", -1, false],
    ["cancelled", -1, false],
  ])("status %s and due %d ms from now gives overdue: %s", (status, offsetMs, expected) => {
    expect(isTaskOverdue({ ...task, status, due_at: NOW + offsetMs }, NOW)).toBe(expected);
  });
});
