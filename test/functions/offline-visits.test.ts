import { range } from "es-toolkit";
import { buildCreateChange, buildDeleteChange, buildUpdateChange } from "../support/changes";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildVisit } from "../support/records";

const server = setUpTestServer();
const DAY = "2025-01-07";

let rep, customer;

beforeEach(async () => {
  rep = await server.createUser();
  customer = await server.insertRecord("customers", buildCustomer(rep));
});

function parseTime(time) {
  return Date.parse(`${DAY}T${time}Z`);
}

test.each([
  ["moves", (plan) => buildUpdateChange("visits", plan, { planned_for: "2025-01-09" }, parseTime("15:00"))],
  ["removes", (plan) => buildDeleteChange("visits", plan, parseTime("15:00"))],
])(
  "a planned visit made offline at 10:00, which the manager %s at 15:00, is stored whole",
  async (_, buildPlanChange) => {
    const plan = await server.insertRecord(
      "visits",
      buildVisit(rep, customer, { planned_for: DAY, updated_at: parseTime("08:00") }),
    );
    await server.callFunction(
      await server.createUser({ role: "manager" }),
      "commitChange",
      buildPlanChange(plan),
    );
    const fields = {
      customer_id: customer.id,
      rep_id: rep.id,
      check_in_at: parseTime("10:00"),
      check_in_lat: 52.37,
      check_in_lng: 4.9,
      check_out_at: parseTime("10:20"),
      outcome: "follow_up",
      notes: "Back on Friday",
    };

    await server.callFunction(
      rep,
      "commitChange",
      buildUpdateChange("visits", plan, fields, fields.check_out_at),
    );

    expect(await server.listRecords("visits")).toMatchObject([
      { ...fields, id: plan.id, status: "completed", day: DAY },
    ]);
  },
);

test("of two visits that one rep opens concurrently on two phones, one is refused", async () => {
  const fields = { customer_id: customer.id, rep_id: rep.id, check_in_at: Date.now() };

  const results = await Promise.allSettled(
    range(2).map(() => server.callFunction(rep, "commitChange", buildCreateChange("visits", fields))),
  );

  const outcomes = results.map((result) => result.value?.record.status ?? result.reason.reason);
  expect(outcomes.sort()).toEqual(["in_progress", "visit_in_progress"]);
});
