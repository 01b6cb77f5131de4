import { range } from "es-toolkit";
import { exportCsv } from "@/hooks/reports/export-csv";
import { EXPORT_PAGE_SIZE } from "@/hooks/reports/fetch-pages";
import { setUpServerWithoutTriggers } from "../../support/jest-server";
import { buildCustomer, buildProfile, buildVisit } from "../../support/records";
import { buildExportOptions, parseCsv } from "../../support/reports";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };

const server = setUpServerWithoutTriggers();

test.each([
  { from: "2027-01-10", to: "2027-01-20" },
  { from: "2027-01-20", to: "2027-01-10" },
])("a plan that moves from $from to $to between two pages is exported once", async ({ from, to }) => {
  const rep = buildProfile();
  const buildPlan = (name, day) => buildVisit(rep, buildCustomer(rep, { name }), { planned_for: day });
  const movedPlan = buildPlan("Moved", from);
  const otherPlans = range(EXPORT_PAGE_SIZE).map(() => buildPlan("Other", "2027-01-15"));
  await server.insertRecords("visits", [movedPlan, ...otherPlans]);
  const options = await buildExportOptions(server, buildProfile({ role: "manager" }), JANUARY);
  const { fetchRecords } = options.reader;
  jest.spyOn(options.reader, "fetchRecords").mockImplementationOnce(async (query) => {
    const firstPage = await fetchRecords(query);
    await server.insertRecord("visits", { ...movedPlan, planned_for: to, day: to });
    return firstPage;
  });

  const rows = parseCsv(await exportCsv("visits", options));

  expect(rows.filter(({ customer }) => customer === "Moved")).toMatchObject([{ day: to }]);
});
