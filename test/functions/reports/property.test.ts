import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { buildFiguresQuery } from "@/hooks/figures/queries";
import { exportCsv } from "@/hooks/reports/export-csv";
import { fetchReport } from "@/hooks/reports/fetch-report";
import { getMonthRange, sumFigures } from "@domain";
import { setUpServerWithoutTriggers } from "../../support/jest-server";
import { buildExportOptions, parseCsv } from "../../support/reports";
import { CompanySimulation } from "./company-simulation";
import { recountRecords } from "./recount";

const SEED = 20_270_131;
const RUN_COUNT = 4;
const STEP_COUNT = 60;

const ACTION_WEIGHTS = {
  submitOrder: 4,
  decideOrder: 3,
  planVisit: 3,
  editPlan: 1,
  startVisit: 4,
  endVisit: 4,
  addTask: 3,
  finishTask: 1,
  handOverCustomer: 2,
  changeTeam: 1,
  advanceClock: 2,
};

const FILTERS = [
  { from: "2027-01-01", to: "2027-12-31" },
  { ...getMonthRange("2027-01"), teamId: "north" },
  { ...getMonthRange("2027-02"), teamId: "south" },
  { from: "2027-01-31", to: "2027-02-01", teamId: "north" },
  { from: "2027-01-31", to: "2027-02-02", ownerId: "ana" },
];

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  choice: fc.nat(),
  value: fc.nat(),
  triggerChoices: fc.array(fc.nat(), { maxLength: 3 }),
});
const scenarios = fc.sample(fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }), {
  seed: SEED,
  numRuns: RUN_COUNT,
  unbiased: true,
});

const server = setUpServerWithoutTriggers();

async function assertHomeSums({ reader, request: { actor, filter } }, countExpected) {
  const { records: figures } = await reader.fetchRecords(buildFiguresQuery(actor, filter, filter));
  expect(sumFigures(figures, filter)).toEqual(countExpected().totals);
}

async function assertReport({ reader, request }, countExpected) {
  const { rows, total } = await fetchReport(reader, request);
  for (const row of [{ id: undefined, ...total }, ...rows]) {
    const { totals, overdueTaskCount } = countExpected(row.id);
    expect(row).toMatchObject({ totals, overdueTaskCount });
  }
}

async function assertSummaryCsv(options, countExpected) {
  const rows = parseCsv(await exportCsv("summary", options));
  expect(sumBy(rows, (row) => Number(row.allVisits))).toBe(countExpected().visitCount);
  for (const row of rows) {
    const { totals, averageMinutes, overdueTaskCount } = countExpected(row.rep);
    expect(row).toMatchObject({
      approvedOrders: totals.approved_order_count,
      approvedAmount: totals.approved_amount / 100,
      awaitingOrders: totals.awaiting_order_count,
      awaitingAmount: totals.awaiting_amount / 100,
      rejectedOrders: totals.rejected_order_count,
      rejectedAmount: totals.rejected_amount / 100,
      completedVisits: totals.completed_visit_count,
      orderTakenVisits: totals.order_taken_visit_count,
      averageDuration: averageMinutes,
      noLocationVisits: totals.no_location_visit_count,
      distantVisits: totals.distant_visit_count,
      autoClosedVisits: totals.auto_closed_visit_count,
      missedVisits: totals.missed_visit_count,
      doneTasks: totals.done_task_count,
      overdueTasks: overdueTaskCount,
    });
  }
}

async function assertRecordCsvs(options, countExpected) {
  const { totals, visitCount } = countExpected();
  const lines = parseCsv(await exportCsv("orders", options));
  const sumCents = (...statuses) =>
    sumBy(lines, ({ status, lineTotal }) =>
      statuses.includes(status) ? Math.round(Number(lineTotal) * 100) : 0,
    );
  expect(sumCents("Submitted")).toBe(totals.awaiting_amount);
  expect(sumCents("Approved", "Delivered")).toBe(totals.approved_amount);
  expect(sumCents("Rejected")).toBe(totals.rejected_amount);
  expect(parseCsv(await exportCsv("visits", options))).toHaveLength(visitCount);
}

test.each(scenarios.map((steps) => ({ steps })))(
  "with triggers repeated and reordered, Home, the report and the CSV equal a recount (scenario $#)",
  async ({ steps }) => {
    const simulation = new CompanySimulation(server);
    await simulation.setUpCompany();
    for (const { action, choice, value, triggerChoices } of steps) {
      await simulation.runAction(action, choice, value);
      await simulation.runChosenTriggers(triggerChoices);
    }
    await simulation.runPendingTriggers();

    const records = {
      orders: await server.listRecords("orders"),
      visits: await server.listRecords("visits"),
      tasks: await server.listRecords("tasks"),
    };
    expect(Object.values(records)).not.toContainEqual([]);
    for (const filter of FILTERS) {
      const options = await buildExportOptions(server, simulation.admin, filter, simulation.now);
      const countExpected = (ownerId?: string) =>
        recountRecords(records, ownerId ? { ...filter, ownerId } : filter, simulation.now);
      await assertHomeSums(options, countExpected);
      await assertReport(options, countExpected);
      await assertSummaryCsv(options, countExpected);
      await assertRecordCsvs(options, countExpected);
    }
  },
);
