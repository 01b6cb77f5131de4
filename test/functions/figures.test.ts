import { range } from "es-toolkit";
import fc from "fast-check";
import {
  countTotals,
  getFiguresId,
  getMonthKey,
  getMonthRange,
  getOwnership,
  MINUTE_MS,
  sumFigures,
} from "@domain";
import { rebuildMonthFigures } from "../../functions/src/figures/rebuild-month";
import { updateFigures } from "../../functions/src/figures/update-figures";
import { setUpServerWithoutTriggers } from "../support/jest-server";
import { captureWrite } from "../support/record-writes";
import {
  buildCompletedVisit,
  buildCustomer,
  buildOpenVisit,
  buildOrder,
  buildProfile,
  buildSubmittedOrder,
  buildTask,
  buildVisit,
} from "../support/records";

const server = setUpServerWithoutTriggers();

const DAY = "2027-01-07";
const NOON = Date.parse(`${DAY}T12:00Z`);
const rep = buildProfile({ id: "ana" });
const customer = buildCustomer(rep);

function buildDayOrder(fields = {}) {
  return buildSubmittedOrder(rep, customer, { submitted_at: NOON, ...fields });
}

function runTrigger(write) {
  return updateFigures(server.database, write);
}

async function writeAndCount(collection, record) {
  await runTrigger(await captureWrite(server, collection, record.id, record));
}

function getFigures() {
  return server.getRecord("figures", getFiguresId(rep.id, "north", "2027-01"));
}

async function getMonthTotals() {
  return sumFigures([await getFigures()], getMonthRange("2027-01"));
}

test("a day holds its non-zero measures and the time of the rep's last action", async () => {
  const autoClose = { auto_closed: true, check_out_at: NOON + 720 * MINUTE_MS, location_missing: true };
  for (const status of ["submitted", "approved", "delivered", "rejected"])
    await writeAndCount("orders", buildDayOrder({ status }));
  await writeAndCount(
    "visits",
    buildCompletedVisit(rep, customer, { check_in_at: NOON, outcome: "order_taken", check_in_distance: 301 }),
  );
  await writeAndCount("visits", buildCompletedVisit(rep, customer, { check_in_at: NOON, ...autoClose }));
  await writeAndCount("visits", buildVisit(rep, customer, { planned_for: DAY, status: "missed" }));
  await writeAndCount("tasks", buildTask(rep, { status: "done", completed_at: NOON, day: DAY }));

  expect((await getFigures()).days[DAY]).toEqual({
    totals: {
      awaiting_order_count: 1,
      awaiting_amount: 10_000,
      approved_order_count: 2,
      approved_amount: 20_000,
      rejected_order_count: 1,
      rejected_amount: 10_000,
      completed_visit_count: 2,
      missed_visit_count: 1,
      order_taken_visit_count: 1,
      no_location_visit_count: 1,
      auto_closed_visit_count: 1,
      distant_visit_count: 1,
      visit_duration_ms: 10 * MINUTE_MS,
      done_task_count: 1,
    },
    last_activity_at: NOON + 10 * MINUTE_MS,
    read_time: expect.any(Number),
  });
});

test("a draft and an open task create no figures", async () => {
  await writeAndCount("orders", buildOrder(rep, customer));
  await writeAndCount("tasks", buildTask(rep));

  expect(await server.listRecords("figures")).toEqual([]);
});

test("an edit of a field that is not counted causes no recount", async () => {
  const visit = buildOpenVisit(rep, customer, { check_in_at: NOON });
  await writeAndCount("visits", visit);
  const expected = await getFigures();

  await writeAndCount("visits", { ...visit, notes: "Shelf is empty" });

  expect(await getFigures()).toEqual(expected);
});

test("a trigger for a write that is already counted causes no recount", async () => {
  const order = buildDayOrder();
  const lateWrite = await captureWrite(server, "orders", order.id, order);
  await writeAndCount("orders", buildDayOrder());
  const expected = await getFigures();

  await runTrigger(lateWrite);

  expect(await getFigures()).toEqual(expected);
});

test("40 concurrent writes for one rep are counted exactly", async () => {
  await Promise.all(range(40).map(() => writeAndCount("orders", buildDayOrder())));

  expect(await getMonthTotals()).toMatchObject({ awaiting_order_count: 40, awaiting_amount: 400_000 });
});

test("rebuildMonthFigures empties a document whose records are gone", async () => {
  const order = buildDayOrder();
  await writeAndCount("orders", order);
  await captureWrite(server, "orders", order.id, null);

  await rebuildMonthFigures(server.database, "2027-01");

  expect((await getFigures()).days).toEqual({});
});

describe("after any sequence of writes, the figures equal a plain count of the records", () => {
  const OWNERS = [rep, { ...rep, team_id: "south" }, buildProfile({ id: "eve", role: "admin" })];
  const DAYS = ["2027-01-01", "2027-01-31", "2027-02-01"];
  const RECORD_STATES = [
    ...["submitted", "approved", "rejected"].map((status) => [
      "orders",
      (owner, day) =>
        buildSubmittedOrder(owner, buildCustomer(owner), { status, submitted_at: Date.parse(day) }),
    ]),
    ["visits", (owner, day) => buildVisit(owner, customer, { planned_for: day })],
    ["visits", (owner, day) => buildCompletedVisit(owner, customer, { check_in_at: Date.parse(day) })],
    ["visits", () => null],
    ["tasks", (owner, day) => buildTask(owner, { status: "done", completed_at: Date.parse(day), day })],
  ];
  const stepArbitrary = fc.record({
    id: fc.constantFrom("first", "second"),
    state: fc.constantFrom(...RECORD_STATES),
    owner: fc.constantFrom(...OWNERS),
    day: fc.constantFrom(...DAYS),
    /** The trigger runs once for each entry, that many steps after its write. */
    triggerDelays: fc.array(fc.nat(4), { minLength: 1, maxLength: 2 }),
  });
  const scenarios = fc.sample(fc.array(stepArbitrary, { minLength: 20, maxLength: 20 }), {
    seed: 2027,
    numRuns: 5,
  });

  function writeStep({ id, state: [collection, buildRecord], owner, day }) {
    const record = buildRecord(owner, day);
    return captureWrite(server, collection, id, record && { ...record, id });
  }

  async function expectFiguresToMatchRecords() {
    const [figures, orders, visits, tasks] = await Promise.all(
      ["figures", "orders", "visits", "tasks"].map((collection) => server.listRecords(collection)),
    );
    for (const owner of OWNERS) {
      for (const day of DAYS) {
        const selectRecords = (collection, records) =>
          records.filter(
            (record) =>
              record.day === day &&
              record.team_id === owner.team_id &&
              getOwnership(collection, record).ownerId === owner.id,
          );
        const ownFigures = figures.filter(
          ({ id }) => id === getFiguresId(owner.id, owner.team_id, getMonthKey(day)),
        );

        expect(sumFigures(ownFigures, { from: day, to: day })).toEqual(
          countTotals({
            orders: selectRecords("orders", orders),
            visits: selectRecords("visits", visits),
            tasks: selectRecords("tasks", tasks),
          }),
        );
      }
    }
  }

  test.each(scenarios.map((steps) => [steps]))(
    "with triggers repeated, reordered and concurrent (%#)",
    async (steps) => {
      const dueWrites = steps.map(() => []);
      const triggerRuns = [];
      for (const [index, step] of steps.entries()) {
        const write = await writeStep(step);
        for (const delay of step.triggerDelays)
          dueWrites[Math.min(index + delay, steps.length - 1)].push(write);
        triggerRuns.push(...dueWrites[index].map(runTrigger));
      }
      await Promise.all(triggerRuns);

      await expectFiguresToMatchRecords();
    },
  );

  test("after a rebuild that follows lost triggers", async () => {
    const [countedSteps, lostSteps] = scenarios;
    for (const step of countedSteps) await runTrigger(await writeStep(step));
    for (const step of lostSteps) await writeStep(step);

    for (const month of ["2027-01", "2027-02"]) await rebuildMonthFigures(server.database, month);

    await expectFiguresToMatchRecords();
  });
});
