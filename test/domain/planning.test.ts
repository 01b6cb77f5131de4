import {
  createPlanFormSchema,
  listQuietCustomers,
  listRound,
  schedulePlans,
  scheduleWeekCopy,
  sortVisitsChronologically,
  type Customer,
  type ScheduledPlan,
  type Visit,
} from "@domain";
import {
  buildCompletedVisit,
  buildCustomer,
  buildOpenVisit,
  buildProfile,
  buildVisit,
} from "../support/records";

const TODAY = "2027-01-13";
const WEEK_AGO = "2027-01-06";
const NOON = Date.parse(`${TODAY}T12:00Z`);

const rep = buildProfile();
const colleague = buildProfile();
const bakery = buildCustomer(rep, { id: "bakery" });
const deli = buildCustomer(rep, { id: "deli" });
const kiosk = buildCustomer(rep, { id: "kiosk" });

function buildPlan(customer: Customer, day: string, planIndex = 0) {
  return buildVisit(rep, customer, { planned_for: day, plan_index: planIndex });
}

function listCustomerIds(visits: Visit[]) {
  return visits.map(({ customer_id }) => customer_id);
}

function summarizePlans(plans: ScheduledPlan[]) {
  return plans.map(({ request, slot }) => [request.customer_id, slot.planned_for, slot.plan_index]);
}

describe("listRound", () => {
  test("lists the running visit, then the planned ones, then the completed ones", () => {
    const visits = [
      buildCompletedVisit(rep, bakery, { planned_for: TODAY, plan_index: 0 }),
      buildPlan(deli, TODAY, 1),
      buildOpenVisit(rep, kiosk, { planned_for: TODAY, plan_index: 2 }),
    ];

    expect(listCustomerIds(listRound(visits, TODAY))).toEqual(["kiosk", "deli", "bakery"]);
  });

  test("keeps the calling order", () => {
    const visits = [buildPlan(bakery, TODAY, 10), buildPlan(deli, TODAY, 2)];

    expect(listCustomerIds(listRound(visits, TODAY))).toEqual(["deli", "bakery"]);
  });

  test("excludes other days and unplanned visits", () => {
    const visits = [
      buildPlan(bakery, "2027-01-14"),
      buildOpenVisit(rep, deli, { planned_for: null, check_in_at: NOON }),
    ];

    expect(listRound(visits, TODAY)).toEqual([]);
  });
});

test("sortVisitsChronologically lists started visits before the remaining plan", () => {
  const visits = [
    buildPlan(bakery, TODAY, 1),
    buildPlan(deli, TODAY, 0),
    buildCompletedVisit(rep, kiosk, { check_in_at: NOON, plan_index: 2 }),
  ];

  expect(listCustomerIds(sortVisitsChronologically(visits))).toEqual(["kiosk", "deli", "bakery"]);
});

describe("schedulePlans", () => {
  function scheduleToday(customers: Customer[], existingVisits: Visit[]) {
    const requests = customers.map(({ id }) => ({ customer_id: id, rep_id: rep.id, day: TODAY }));
    return summarizePlans(schedulePlans(requests, existingVisits));
  }

  test("appends to the round in the requested order", () => {
    expect(scheduleToday([kiosk, deli], [buildPlan(bakery, TODAY, 4)])).toEqual([
      ["kiosk", TODAY, 5],
      ["deli", TODAY, 6],
    ]);
  });

  test("drops a repeated request", () => {
    expect(scheduleToday([deli, deli], [])).toEqual([["deli", TODAY, 0]]);
  });

  test.each([
    ["planned", buildPlan(deli, TODAY)],
    ["running", buildOpenVisit(rep, deli, { planned_for: TODAY })],
  ])("drops a customer with a %s visit on that day", (_, visit) => {
    expect(scheduleToday([deli], [visit])).toEqual([]);
  });

  test.each([
    ["is completed", buildCompletedVisit(rep, deli, { planned_for: TODAY })],
    ["is on another day", buildPlan(deli, "2027-01-14")],
    ["is another person's", buildVisit(colleague, deli, { planned_for: TODAY })],
  ])("keeps a customer whose existing visit %s", (_, visit) => {
    expect(scheduleToday([deli], [visit])).toHaveLength(1);
  });
});

describe("scheduleWeekCopy", () => {
  function copyWeek(input: Partial<Parameters<typeof scheduleWeekCopy>[0]>) {
    return summarizePlans(
      scheduleWeekCopy({
        lastWeekVisits: [buildPlan(deli, WEEK_AGO)],
        targetWeekVisits: [],
        reps: [rep],
        customers: [bakery, deli, kiosk],
        today: TODAY,
        ...input,
      }),
    );
  }

  test("keeps the weekdays and the calling order, whatever the status", () => {
    const lastWeekVisits = [
      buildPlan(kiosk, "2027-01-08"),
      buildCompletedVisit(rep, bakery, { planned_for: WEEK_AGO, plan_index: 7 }),
      buildVisit(rep, deli, { planned_for: WEEK_AGO, plan_index: 3, status: "missed" }),
    ];

    expect(copyWeek({ lastWeekVisits })).toEqual([
      ["deli", TODAY, 0],
      ["bakery", TODAY, 1],
      ["kiosk", "2027-01-15", 0],
    ]);
  });

  test.each([
    ["a day that has passed", { today: "2027-01-14" }],
    [
      "an unplanned visit",
      { lastWeekVisits: [buildCompletedVisit(rep, deli, { planned_for: null, day: WEEK_AGO })] },
    ],
    ["a plan that was already copied", { targetWeekVisits: [buildPlan(deli, TODAY)] }],
    [
      "a plan whose copy is completed",
      { targetWeekVisits: [buildCompletedVisit(rep, deli, { planned_for: TODAY })] },
    ],
    ["a missing customer", { customers: [] }],
    ["a soft-deleted customer", { customers: [{ ...deli, deleted_at: NOON }] }],
    ["a customer that was handed over", { customers: [{ ...deli, owner_id: colleague.id }] }],
    ["an unavailable rep", { reps: [colleague] }],
  ])("skips %s", (_, input) => {
    expect(copyWeek(input)).toEqual([]);
  });
});

test.each([
  ["valid values", {}, undefined],
  ["a past day", { day: "2027-01-12" }, "plans.dayPassed"],
  ["no customer", { customers: [] }, "plans.customersRequired"],
  ["no rep", { rep_id: "" }, "required"],
  ["another rep's customer", { rep_id: colleague.id }, "plans.customersUnavailable"],
])("the plan form validates %s", (_, values, expected) => {
  const schema = createPlanFormSchema(TODAY, [rep, colleague]);
  const { error } = schema.safeParse({ rep_id: rep.id, day: TODAY, customers: [deli], ...values });

  expect(error?.issues[0]?.message).toBe(expected);
});

describe("listQuietCustomers", () => {
  function addLastOrder(customer: Customer, isoTime: string) {
    return { ...customer, last_order: { id: "order", submitted_at: Date.parse(isoTime), lines: [] } };
  }

  test("starts 30 days after the last order, in the company's time zone", () => {
    const customers = [
      addLastOrder(bakery, "2026-12-14T23:59+07:00"),
      addLastOrder(deli, "2026-12-15T00:00+07:00"),
    ];

    expect(listQuietCustomers(customers, [], TODAY, "Asia/Bangkok")).toMatchObject([{ id: "bakery" }]);
  });

  test("excludes a customer who has never ordered", () => {
    expect(listQuietCustomers([bakery], [], TODAY, "UTC")).toEqual([]);
  });

  test("lists the most recent to lapse first, and those with a planned visit last", () => {
    const customers = [
      addLastOrder(bakery, "2026-12-01"),
      addLastOrder(deli, "2026-10-01"),
      addLastOrder(kiosk, "2026-11-01"),
    ];

    expect(listQuietCustomers(customers, [buildPlan(bakery, TODAY)], TODAY, "UTC")).toMatchObject([
      { id: "kiosk" },
      { id: "deli" },
      { id: "bakery", plannedDay: TODAY },
    ]);
  });
});
