import { mapValues } from "es-toolkit";
import {
  canBulkApprove,
  findLastActivityTime,
  getBookedAmount,
  getBookedChange,
  getHighestDiscount,
  getMonthRange,
  getOrderTakenShare,
  getPace,
  getTargetProgress,
  listDayTotals,
  listTargetEdits,
  rankReps,
  summarizeReps,
  sumTotals,
  targetFormSchema,
} from "@domain";
import {
  buildCustomer,
  buildLine,
  buildProduct,
  buildProfile,
  buildSubmittedOrder,
} from "../support/records";

/** The approved amount of each day. The rules under test read only `rep_id` and `days`. */
function buildFigures(amountsByDay: Record<string, number>, repId = "ana") {
  const days = mapValues(amountsByDay, (amount, day) => ({
    totals: { approved_amount: amount },
    last_activity_at: amount === 0 ? null : Date.parse(day),
    read_time: 0,
  }));
  return { id: repId, rep_id: repId, team_id: "north", month: "", days };
}

describe("getPace", () => {
  const target = { month: "2027-04", amount: 3_000 };

  test.each([
    ["2027-04-01", 0, { status: "even", difference: 0, requiredPerDay: 100, remainingDayCount: 30 }],
    ["2027-04-11", 1_200, { status: "ahead", difference: 200, requiredPerDay: 90, remainingDayCount: 20 }],
    ["2027-04-11", 999, { status: "behind", difference: 1, requiredPerDay: 101, remainingDayCount: 20 }],
    ["2027-04-30", 2_000, { status: "behind", difference: 900, requiredPerDay: 1_000, remainingDayCount: 1 }],
    ["2027-04-02", 3_000, { status: "reached" }],
    ["2027-05-01", 3_001, { status: "reached" }],
    ["2027-05-01", 2_999, { status: "missed", difference: 1 }],
  ])("on %s with %i approved", (today, approvedAmount, expected) => {
    expect(getPace(approvedAmount, target, today)).toEqual(expected);
  });

  test("counts the leap day", () => {
    expect(getPace(0, { month: "2028-02", amount: 2_900 }, "2028-02-28")).toMatchObject({
      difference: 2_700,
      remainingDayCount: 2,
    });
  });
});

test.each([
  [2_900, 0.29],
  [9_999, 0.99],
  [10_000, 1],
  [15_000, 1.5],
])("getTargetProgress of %i against 10,000 is %d", (approvedAmount, expected) => {
  expect(getTargetProgress(approvedAmount, 10_000)).toBe(expected);
});

describe("getBookedChange", () => {
  test("compares the same days, across the end of a year", () => {
    const figures = [buildFigures({ "2026-12-08": 100, "2026-12-09": 900, "2027-01-08": 150 })];

    expect(getBookedChange(figures, "2027-01", "2027-01-08")).toBe(0.5);
  });

  test("leaves out the days that a shorter previous month lacks", () => {
    const figures = [
      buildFigures({ "2027-02-28": 200, "2027-03-01": 50, "2027-03-28": 100, "2027-03-29": 900 }),
    ];

    expect(getBookedChange(figures, "2027-03", "2027-03-31")).toBe(-0.25);
  });

  test("compares a finished month whole", () => {
    const figures = [buildFigures({ "2027-01-31": 100, "2027-02-28": 300 })];

    expect(getBookedChange(figures, "2027-02", "2027-03-02")).toBe(2);
  });

  test("is null without previous bookings", () => {
    expect(getBookedChange([buildFigures({ "2027-01-02": 100 })], "2027-01", "2027-01-08")).toBeNull();
  });
});

describe("listDayTotals", () => {
  test("adds up the reps and fills the gaps, up to today", () => {
    const figures = [
      buildFigures({ "2027-01-01": 10 }),
      buildFigures({ "2027-01-01": 5, "2027-01-03": 7 }, "ben"),
    ];

    const days = listDayTotals(figures, "2027-01", "2027-01-03");

    expect(days.map(({ totals }) => getBookedAmount(totals))).toEqual([15, 0, 7]);
  });

  test("lists every day of a finished month", () => {
    expect(listDayTotals([], "2027-02", "2027-03-05")).toHaveLength(28);
  });
});

describe("summarizeReps", () => {
  const january = getMonthRange("2027-01");

  test("ranks a former rep's sales, and a listed rep without any", () => {
    const figures = [buildFigures({ "2027-01-04": 10 }), buildFigures({ "2027-01-04": 20 }, "former")];

    const ranking = rankReps(summarizeReps(figures, january, ["new", "ana"]));

    expect(ranking.map(({ id }) => id)).toEqual(["former", "ana", "new"]);
  });

  test("omits an unlisted person whose figures are empty", () => {
    expect(summarizeReps([buildFigures({ "2027-01-04": 0 })], january, [])).toEqual([]);
  });
});

test("findLastActivityTime ignores the days outside its range", () => {
  const figures = [buildFigures({ "2027-01-04": 1, "2027-01-05": 1, "2027-01-06": 0, "2027-01-07": 1 })];

  expect(findLastActivityTime(figures, { from: "2027-01-04", to: "2027-01-06" })).toBe(
    Date.parse("2027-01-05"),
  );
  expect(findLastActivityTime(figures, { from: "2027-01-06", to: "2027-01-06" })).toBeNull();
});

test("getOrderTakenShare counts completed visits only", () => {
  const plans = { planned_visit_count: 6 };

  expect(
    getOrderTakenShare(sumTotals([plans, { completed_visit_count: 4, order_taken_visit_count: 1 }])),
  ).toBe(0.25);
  expect(getOrderTakenShare(sumTotals([plans]))).toBeNull();
});

describe("approvals", () => {
  const rep = buildProfile();
  const manager = buildProfile({ role: "manager" });
  const customer = buildCustomer(rep);

  test("bulk approval excludes flagged orders and the manager's own", () => {
    const orders = [
      buildSubmittedOrder(rep, customer),
      buildSubmittedOrder(rep, customer, { mistake_note: "Wrong quantity" }),
      buildSubmittedOrder(manager, customer),
    ];

    expect(orders.map((order) => canBulkApprove(manager, order))).toEqual([true, false, false]);
  });

  test("the highest discount is that of any line", () => {
    const lines = [5, 12.5, 0].map((discount) => buildLine(buildProduct(), 1, discount));

    expect(getHighestDiscount(buildSubmittedOrder(rep, customer, { lines }))).toBe(12.5);
  });
});

describe("the target form", () => {
  test("reads an empty field and zero as no target", () => {
    expect(targetFormSchema.parse({ amounts: { ana: " ", ben: "0", cai: "1.234,50" } })).toEqual({
      amounts: { ana: null, ben: null, cai: 123_450 },
    });
  });

  test("sends only the amounts that differ from the stored ones", () => {
    const edits = listTargetEdits(
      { same: 1, changed: 2, removed: 3 },
      { same: 1, changed: 4, removed: null, unset: null },
    );

    expect(edits).toEqual([
      { rep_id: "changed", amount: 4 },
      { rep_id: "removed", amount: null },
    ]);
  });
});
