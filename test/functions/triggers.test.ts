import { MINUTE_MS, sumTotals } from "@domain";
import { buildCreateChange, buildDeleteChange, buildUpdateChange } from "../support/changes";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildSubmittedOrder, buildTask } from "../support/records";
import { waitUntil } from "../support/wait-until";

const server = setUpTestServer();

let rep, customer;

beforeEach(async () => {
  rep = await server.createUser();
  customer = await server.insertRecord("customers", buildCustomer(rep, { created_by: null }));
});

async function commitChange(change) {
  return (await server.callFunction(rep, "commitChange", change)).record;
}

function buildCheckIn(fields = {}) {
  return buildCreateChange("visits", {
    customer_id: customer.id,
    rep_id: rep.id,
    check_in_at: Date.now() - 5 * MINUTE_MS,
    ...fields,
  });
}

function waitForDerivedData(expected) {
  return waitUntil(async () => {
    const figures = await server.listRecords("figures", ["rep_id", "==", rep.id]);
    expect({
      totals: sumTotals(figures.flatMap(({ days }) => Object.values(days).map((day) => day.totals))),
      events: await server.listRecords("activityEvents", ["user_id", "==", rep.id]),
      customer: await server.getRecord("customers", customer.id),
    }).toMatchObject(expected);
  });
}

test("adding a customer writes an event with the time of the tap", async () => {
  await commitChange(
    buildCreateChange("customers", { name: "Kiosk", phone: "5550199", owner_id: rep.id }, 1_000),
  );

  await waitForDerivedData({
    events: [{ kind: "customer_add", entity_label: "Kiosk", team_id: "north", at: 1_000 }],
  });
});

test("a submitted order is counted", async () => {
  await server.insertRecord("orders", buildSubmittedOrder(rep, customer));

  await waitForDerivedData({ totals: { awaiting_amount: 10_000 } });
});

test("a finished task is counted and logged", async () => {
  const task = await server.insertRecord("tasks", buildTask(rep, { status: "in_progress" }));

  await commitChange(buildUpdateChange("tasks", task, { status: "done" }));

  await waitForDerivedData({
    totals: { done_task_count: 1 },
    events: [{ kind: "task_done", entity_label: task.title }],
  });
});

test("a finished visit is counted, logged and noted on the customer", async () => {
  const visit = await commitChange(buildCheckIn({ check_in_lat: 52.37, check_in_lng: 4.9 }));
  const checkOut = { check_out_at: visit.check_in_at + 2 * MINUTE_MS, outcome: "follow_up" };

  await commitChange(buildUpdateChange("visits", visit, checkOut));

  await waitForDerivedData({
    totals: { in_progress_visit_count: 0, completed_visit_count: 1, visit_duration_ms: 2 * MINUTE_MS },
    events: [
      { kind: "visit_end", at: checkOut.check_out_at, lat: null },
      { kind: "visit_start", at: visit.check_in_at, lat: 52.37, lng: 4.9 },
    ],
    customer: { last_visit_at: visit.check_in_at },
  });
});

test("an undone visit leaves nothing counted", async () => {
  const visit = await commitChange(buildCheckIn());
  await waitForDerivedData({
    totals: { in_progress_visit_count: 1 },
    events: [{ kind: "visit_start" }],
    customer: { last_visit_at: visit.check_in_at },
  });

  await commitChange(buildDeleteChange("visits", visit));

  await waitForDerivedData({ totals: sumTotals([]), events: [], customer: { last_visit_at: null } });
});
