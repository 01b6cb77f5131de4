import { range } from "es-toolkit";
import { EMPTY_VISIT_LOG, HOUR_MS, LIMITS, MINUTE_MS, ROLES } from "@domain";
import { closeStaleVisits } from "../../functions/src/visits/sweeps";
import { buildCreateChange, buildDeleteChange, buildUpdateChange } from "../support/changes";
import { setUpTestServer } from "../support/jest-server";
import {
  buildCustomer,
  buildLine,
  buildOrder,
  buildProduct,
  buildProfile,
  buildTask,
  buildVisit,
} from "../support/records";
import { setUpRulesClients } from "../support/rules-client";

const server = setUpTestServer();
const connectAs = setUpRulesClients(server);

const CHECK_IN_POSITION = {
  check_in_lat: 52.37,
  check_in_lng: -4,
  check_in_accuracy: 8.5,
  check_in_distance: 40,
};
const CHECK_OUT_LOG = { check_out_lat: 52.37, check_out_lng: -4, check_out_accuracy: 9, outcome: "closed" };

describe.each(ROLES)("the rules accept the direct write when an owner with role %s", (role) => {
  let owner, client, customer;

  beforeEach(async () => {
    owner = await server.insertRecord("profiles", buildProfile({ role }));
    customer = await server.insertRecord("customers", buildCustomer(owner));
    client = connectAs(owner);
  });

  async function createRecord(collection, fields) {
    return (await client.commitChange(buildCreateChange(collection, fields))).record;
  }

  async function updateRecord(collection, record, fields, editedAt?) {
    return (await client.commitChange(buildUpdateChange(collection, record, fields, editedAt))).record;
  }

  function buildCheckIn(checkInAt = Date.now()) {
    return { customer_id: customer.id, rep_id: owner.id, check_in_at: checkInAt, ...CHECK_IN_POSITION };
  }

  function insertPlan(fields = {}) {
    return server.insertRecord("visits", buildVisit(owner, customer, fields));
  }

  async function createAutoClosedVisit() {
    const visit = await updateRecord("visits", await insertPlan(), buildCheckIn(Date.now() - 13 * HOUR_MS));
    await closeStaleVisits(server, Date.now());
    return visit;
  }

  test("adds a customer with every text at its limit", async () => {
    const fields = {
      name: "ñ🍞".repeat(LIMITS.nameLength / 2),
      contact_person: "é".repeat(LIMITS.nameLength),
      area: "é".repeat(LIMITS.nameLength),
      address: "é".repeat(LIMITS.addressLength),
      notes: "語".repeat(LIMITS.notesLength),
      phone: "+33123456789",
      lat: -33.9,
      lng: 151,
      owner_id: owner.id,
    };

    expect(await createRecord("customers", fields)).toMatchObject(fields);
  });

  test("edits a customer that has server-only fields", async () => {
    const serverFields = {
      code: "C-7",
      created_by: null,
      last_visit_at: 1,
      last_order: { id: "order", submitted_at: 1, lines: [{ product_id: "tea", qty: 1, discount_pct: 2.5 }] },
      former_owner_ids: ["former-owner"],
      handed_over_at: 1,
    };
    const stored = await server.insertRecord("customers", buildCustomer(owner, serverFields));

    const edited = await updateRecord("customers", stored, { name: "Kiosk", phone: "5550199" });

    expect(edited).toMatchObject({ ...serverFields, name: "Kiosk" });
  });

  test("adds a task, starts it, finishes it and edits its notes", async () => {
    const fields = { title: "Call", due_at: Date.now(), assignee_id: owner.id, customer_id: customer.id };
    let task = await createRecord("tasks", fields);

    for (const edit of [{ status: "in_progress" }, { status: "done" }, { notes: "Called" }]) {
      task = await updateRecord("tasks", task, edit);
    }

    expect(task).toMatchObject({ status: "done", notes: "Called", customer_name: customer.name });
  });

  test("links, unlinks and cancels an assigned task", async () => {
    let task = await server.insertRecord("tasks", buildTask(owner, { created_by: "manager" }));

    for (const edit of [{ customer_id: customer.id }, { customer_id: null }, { status: "cancelled" }]) {
      task = await updateRecord("tasks", task, edit);
    }

    expect(task).toMatchObject({ status: "cancelled", customer_name: null });
  });

  test("saves a draft with the maximum number of lines", async () => {
    const lines = range(LIMITS.orderLineCount).map(() => buildLine(buildProduct(), 2, 12.5));

    const draft = await createRecord("orders", { customer_id: customer.id, visit_id: "visit", lines });

    expect(draft.total).toBe(500 * 17_500);
  });

  test("moves a draft to another customer", async () => {
    const draft = await server.insertRecord(
      "orders",
      buildOrder(owner, buildCustomer(owner, { name: "Old" })),
    );

    const edited = await updateRecord("orders", draft, { customer_id: customer.id, ready_to_submit: true });

    expect(edited).toMatchObject({ customer_name: customer.name, ready_to_submit: true });
  });

  test("plans a visit and moves it", async () => {
    const fields = { customer_id: customer.id, rep_id: owner.id, planned_for: "2031-08-09" };
    const plan = await createRecord("visits", fields);

    const moved = await updateRecord("visits", plan, { planned_for: "2031-09-08", plan_index: 1.5 });

    expect(moved).toMatchObject({ status: "planned", day: "2031-09-08" });
  });

  test("reorders and then reschedules a missed visit", async () => {
    const missed = await insertPlan({ status: "missed", planned_for: "2020-01-01" });

    const reordered = await updateRecord("visits", missed, { plan_index: 2 });
    const rescheduled = await updateRecord("visits", reordered, { planned_for: "2031-01-01" });

    expect([reordered.status, rescheduled.status]).toEqual(["missed", "planned"]);
  });

  test("makes a planned visit and then one that is planned and started in one change", async () => {
    const started = await updateRecord("visits", await insertPlan(), buildCheckIn());
    const annotated = await updateRecord("visits", started, { notes: "Shelf is empty" });
    await updateRecord("visits", annotated, { ...CHECK_OUT_LOG, check_out_at: Date.now() });

    const next = await createRecord("visits", { ...buildCheckIn(), planned_for: started.planned_for });

    expect(await server.getRecord("visitLocks", owner.id)).toMatchObject({ visit_id: next.id });
  });

  test.each(["Pacific/Kiritimati", "Etc/GMT+12"])("sends a finished visit in zone %s", async (timeZone) => {
    const changes = ["2025-08-09T10:00:00Z", "2025-08-09T11:59:59Z"].map(Date.parse).map((checkInAt) =>
      buildCreateChange("visits", {
        ...buildCheckIn(checkInAt),
        ...CHECK_OUT_LOG,
        check_out_at: checkInAt + 1,
      }),
    );

    const results = await Promise.all(changes.map((change) => client.commitChange(change, timeZone)));

    expect(results.map(({ record }) => record.status)).toEqual(["completed", "completed"]);
  });

  test("adds the position to a running visit", async () => {
    const visit = await createRecord("visits", {
      customer_id: customer.id,
      rep_id: owner.id,
      check_in_at: Date.now(),
    });

    const located = await updateRecord("visits", visit, CHECK_IN_POSITION);

    expect([visit.location_missing, located.location_missing]).toEqual([true, false]);
  });

  test("undoes the check-in of a planned visit", async () => {
    const visit = await updateRecord("visits", await insertPlan(), buildCheckIn());

    expect(await updateRecord("visits", visit, EMPTY_VISIT_LOG)).toMatchObject({ status: "planned" });
  });

  test("syncs a checkout after the automatic close", async () => {
    const visit = await createAutoClosedVisit();

    const ended = await updateRecord("visits", visit, {
      ...CHECK_OUT_LOG,
      check_out_at: visit.check_in_at + HOUR_MS,
    });

    expect(ended).toMatchObject({ status: "completed", auto_closed: false });
  });

  test("syncs an undo after the automatic close", async () => {
    const visit = await createAutoClosedVisit();

    const undone = await updateRecord("visits", visit, EMPTY_VISIT_LOG, visit.check_in_at + MINUTE_MS);

    expect(undone).toMatchObject({ status: "planned", auto_closed: false });
  });

  test("checks in after the plan was removed", async () => {
    const removedPlan = buildVisit(owner, customer);

    expect(await updateRecord("visits", removedPlan, buildCheckIn())).toMatchObject({
      status: "in_progress",
    });
  });
});

describe("a supervisor's own work for a rep's customer", () => {
  test.each(["manager", "admin"])("is written directly, under the rep's team, for role %s", async (role) => {
    const actor = await server.insertRecord("profiles", buildProfile({ role }));
    const { id: customer_id } = await server.insertRecord("customers", buildCustomer(buildProfile()));
    const changes = [
      buildCreateChange("orders", { customer_id, lines: [buildLine(buildProduct())] }),
      buildCreateChange("visits", {
        customer_id,
        rep_id: actor.id,
        check_in_at: Date.now(),
        planned_for: "2031-01-01",
        ...CHECK_IN_POSITION,
      }),
    ];

    for (const change of changes) {
      expect((await connectAs(actor).commitChange(change)).record).toMatchObject({ team_id: "north" });
    }
  });
});

describe("the rules leave to the callable", () => {
  test("an owner's delete", async () => {
    const rep = await server.insertRecord("profiles", buildProfile());
    const draft = await server.insertRecord("orders", buildOrder(rep, buildCustomer(rep)));

    const commit = connectAs(rep).commitChange(buildDeleteChange("orders", draft));

    await expect(commit).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("a manager's edit of a rep's record", async () => {
    const manager = await server.insertRecord("profiles", buildProfile({ role: "manager" }));
    const task = await server.insertRecord("tasks", buildTask(buildProfile()));

    const commit = connectAs(manager).commitChange(buildUpdateChange("tasks", task, { title: "Call" }));

    await expect(commit).rejects.toMatchObject({ code: "permission-denied" });
  });
});
