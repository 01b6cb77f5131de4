import Papa from "papaparse";
import {
  ACTIVITY_CSV_TABLE,
  buildCsvRows,
  buildReport,
  getAverageVisitDuration,
  getPeriodRange,
  isReportableRange,
  isWholeMonth,
  MINUTE_MS,
  ORDER_CSV_TABLE,
  setRangeBound,
  SUMMARY_CSV_TABLE,
  sumTotals,
  toCsv,
  VISIT_CSV_TABLE,
} from "@domain";
import { buildCustomerEvents } from "../../functions/src/activity/events";
import {
  buildCompletedVisit,
  buildCustomer,
  buildLine,
  buildProduct,
  buildProfile,
  buildSubmittedOrder,
} from "../support/records";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };

describe("periods", () => {
  test.each([
    ["today", "2027-01-01", "2027-01-01"],
    ["thisWeek", "2026-12-28", "2027-01-03"],
    ["thisMonth", "2027-01-01", "2027-01-31"],
    ["lastWeek", "2026-12-21", "2026-12-27"],
    ["lastMonth", "2026-12-01", "2026-12-31"],
    ["thisYear", "2027-01-01", "2027-12-31"],
  ] as const)("on 1 January 2027, %s is %s to %s", (preset, from, to) => {
    expect(getPeriodRange(preset, "2027-01-01")).toEqual({ from, to });
  });

  test("366 days are the limit", () => {
    expect(isReportableRange({ from: "2028-01-01", to: "2028-12-31" })).toBe(true);
    expect(isReportableRange({ from: "2028-01-01", to: "2029-01-01" })).toBe(false);
  });

  test("a start after the end moves the end", () => {
    expect(setRangeBound(JANUARY, "from", "2027-02-03")).toEqual({ from: "2027-02-03", to: "2027-02-03" });
  });

  test("only one complete month is a whole month", () => {
    expect(isWholeMonth(JANUARY)).toBe(true);
    expect(isWholeMonth({ ...JANUARY, from: "2027-01-02" })).toBe(false);
    expect(isWholeMonth({ ...JANUARY, to: "2027-02-28" })).toBe(false);
  });
});

describe("buildReport", () => {
  const noSources = { people: [], figures: [], targets: [], overdueTaskCounts: {} };

  function buildFigures(repId, approvedAmount) {
    const dayFigures = { totals: { approved_amount: approvedAmount }, last_activity_at: null, read_time: 0 };
    return {
      id: repId,
      rep_id: repId,
      team_id: "north",
      month: "2027-01",
      days: { "2027-01-05": dayFigures },
    };
  }

  test("lists every active rep, and other people only when they have something to report", () => {
    const people = [
      buildProfile({ id: "active" }),
      buildProfile({ id: "manager", role: "manager" }),
      ...["inactive", "with-sales", "with-tasks"].map((id) => buildProfile({ id, active: false })),
    ];
    const figures = [buildFigures("with-sales", 100)];

    const { rows } = buildReport(
      { ...noSources, people, figures, overdueTaskCounts: { "with-tasks": 1 } },
      JANUARY,
    );

    expect(rows.map(({ id }) => id).sort()).toEqual(["active", "with-sales", "with-tasks"]);
  });

  test("the total's target progress excludes the sales of people without a target", () => {
    const figures = [buildFigures("ana", 250), buildFigures("ben", 9_000)];
    const targets = [{ id: "ana", rep_id: "ana", team_id: "north", month: "2027-01", amount: 1_000 }];

    const { total } = buildReport({ ...noSources, figures, targets }, JANUARY);

    expect(total.target).toEqual({ amount: 1_000, progress: 0.25 });
  });
});

test("the average duration excludes visits that were closed automatically", () => {
  const totals = sumTotals([
    { completed_visit_count: 3, auto_closed_visit_count: 1, visit_duration_ms: 30 * MINUTE_MS },
  ]);

  expect(getAverageVisitDuration(totals)).toBe(15 * MINUTE_MS);
});

describe("CSV tables", () => {
  const FORMULA = '=HYPERLINK("a","b")';
  const context = {
    timeZone: "America/Vancouver",
    translate: (key) => key,
    getPersonName: () => FORMULA,
    getTeamName: () => "@North",
  };
  const rep = buildProfile();
  const customer = buildCustomer(rep, { name: FORMULA });

  function exportRows(table, item) {
    const text = toCsv([table.columns, ...buildCsvRows(table, item, context)]);
    return Papa.parse(text, { header: true }).data;
  }

  test("an order has one row per line, with plain decimal amounts", () => {
    const lines = [
      buildLine(buildProduct({ unit_price: 2_105 }), 30, 5),
      buildLine(buildProduct({ unit_price: 26_500 }), 50, 13.3),
    ];

    expect(exportRows(ORDER_CSV_TABLE, buildSubmittedOrder(rep, customer, { lines }))).toMatchObject([
      { quantity: "30", unitPrice: "21.05", discountPercent: "5", lineTotal: "599.93" },
      { quantity: "50", unitPrice: "265", discountPercent: "13.3", lineTotal: "11487.75" },
    ]);
  });

  test("times are in the company's zone", () => {
    const visit = buildCompletedVisit(rep, customer, { check_in_at: Date.parse("2026-01-08T00:01:00Z") });

    expect(exportRows(VISIT_CSV_TABLE, visit)).toMatchObject([
      { checkInAt: "2026-01-07 16:01", checkOutAt: "2026-01-07 16:11", duration: "10" },
    ]);
  });

  test("a visit that was closed automatically has a flag and no duration", () => {
    const visit = buildCompletedVisit(rep, customer, { auto_closed: true });

    expect(exportRows(VISIT_CSV_TABLE, visit)).toMatchObject([
      { duration: "", flags: "visits.flags.auto_closed" },
    ]);
  });

  test.each([
    {
      name: "summary",
      table: SUMMARY_CSV_TABLE,
      item: { ...JANUARY, id: rep.id, totals: sumTotals([]), target: null, overdueTaskCount: 0 },
      expected: { rep: `'${FORMULA}` },
    },
    {
      name: "orders",
      table: ORDER_CSV_TABLE,
      item: buildSubmittedOrder(rep, customer, { lines: [buildLine(buildProduct({ name: "+1 tea" }))] }),
      expected: { customer: `'${FORMULA}`, team: "'@North", product: "'+1 tea" },
    },
    {
      name: "visits",
      table: VISIT_CSV_TABLE,
      item: buildCompletedVisit(rep, customer, { notes: "-2 cases\nshort" }),
      expected: { notes: "'-2 cases\nshort" },
    },
    {
      name: "activity",
      table: ACTIVITY_CSV_TABLE,
      item: buildCustomerEvents(customer)[0],
      expected: { subject: `'${FORMULA}` },
    },
  ])("formula-like text stays text in the $name file", ({ table, item, expected }) => {
    expect(exportRows(table, item)).toMatchObject([expected]);
  });
});
