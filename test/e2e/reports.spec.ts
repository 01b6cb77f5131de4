import { COMPANY_ID, getDayKey, getTargetId, type Order, type Profile } from "@domain";
import { getRelativeMonth } from "../support/dates";
import {
  buildCompletedVisit,
  buildCustomer,
  buildLine,
  buildOrder,
  buildProduct,
  buildProfile,
  buildSubmittedOrder,
  buildTask,
} from "../support/records";
import type { TestServer, TestUser } from "../support/test-server";
import { chooseDate, getCell, openReports, shareCsv } from "./steps/reports";
import { chooseOption, expect, getButton, getVisibleText, pressButton, setNetwork, test } from "./support";

function insertOrder(server: TestServer, rep: Profile, amount: number, fields: Partial<Order> = {}) {
  const lines = [buildLine(buildProduct({ unit_price: amount * 100 }))];
  return server.insertRecord("orders", buildSubmittedOrder(rep, buildCustomer(rep), { lines, ...fields }));
}

/** A new customer, a visit, a finished task and an order of `amount`, all of them now. */
async function recordSale(server: TestServer, rep: TestUser, customerName: string, amount: number) {
  const now = Date.now();
  const product = await server.insertRecord("products", buildProduct({ unit_price: amount * 100 }));
  const customer = await server.insertRecord("customers", buildCustomer(rep, { name: customerName }));
  await server.insertRecord(
    "visits",
    buildCompletedVisit(rep, customer, { check_in_at: now, check_out_at: now + 1 }),
  );
  await server.insertRecord(
    "tasks",
    buildTask(rep, { status: "done", completed_at: now, day: getDayKey(now, "UTC") }),
  );
  const { id, revision, total } = await server.insertRecord(
    "orders",
    buildOrder(rep, customer, { lines: [buildLine(product)] }),
  );
  await server.callFunction(rep, "submitOrder", { order_id: id, revision, total });
  return id;
}

test.describe("North sold 100 and South 900", () => {
  let northOrderId: string;

  test.beforeEach(async ({ server }) => {
    northOrderId = await recordSale(
      server,
      await server.createUser({ full_name: "Nora" }),
      "North Shop",
      100,
    );
    await recordSale(
      server,
      await server.createUser({ full_name: "Sam", team_id: "south" }),
      "South Shop",
      900,
    );
  });

  test("North's manager finds only the 100 in the tables, each CSV and the log", async ({
    server,
    openPhone,
  }) => {
    const manager = await server.createUser({ role: "manager", full_name: "Mia" });
    await server.callFunction(manager, "approveOrder", { order_id: northOrderId, seen_mistake_note: null });
    const page = await openReports(await openPhone(), manager);

    await expect(getCell(page, "Nora, Approved: $100.00 · 1 order")).toBeVisible();
    await expect(page.getByText(/Sam|\$900|\$1,000/)).toHaveCount(0);

    await pressButton(page, "Activity log");
    await expect(getVisibleText(page, "7 events")).toBeVisible();
    for (const sentence of [
      "Mia signed in",
      /^Mia approved order ORD-\d{6}-0001$/,
      /^Nora submitted order ORD-\d{6}-0001$/,
      "Nora finished “Collect the price list”",
      "Nora ended a visit to North Shop",
      "Nora started a visit to North Shop",
      "Nora added the customer North Shop",
    ]) {
      await expect(getVisibleText(page, sentence)).toBeVisible();
    }
    await pressButton(page, "Back");

    expect(await shareCsv(page, "Summary by rep")).toMatchObject([
      { Rep: "Nora", "Approved value (USD)": 100 },
    ]);
    expect(await shareCsv(page, "Orders with their lines")).toMatchObject([{ "Line total (USD)": 100 }]);
    expect(await shareCsv(page, "Visits")).toMatchObject([{ Customer: "North Shop" }]);
    expect(await shareCsv(page, "Activity log")).toMatchObject(Array(7).fill({ Team: "North" }));
  });

  test("an admin sees the company, and narrows it to a team or a rep", async ({ server, openPhone }) => {
    const page = await openReports(await openPhone(), await server.createUser({ role: "admin" }));
    const northCell = getCell(page, "Nora, Awaiting: $100.00 · 1 order");
    const southCell = getCell(page, "Sam, Awaiting: $900.00 · 1 order");
    await expect(getCell(page, "Total, Awaiting: $1,000.00 · 2 orders")).toBeVisible();

    await chooseOption(page, "Rep", "Nora");
    await expect(southCell).toBeHidden();
    await expect(northCell).toBeVisible();

    await chooseOption(page, "Team", "South");
    await expect(southCell).toBeVisible();
    await expect(northCell).toBeHidden();
  });
});

test("31 January holds 23:59:30 and not the next midnight, in the company's zone", async ({
  server,
  openPhone,
}) => {
  await server.insertRecord("settings", {
    id: COMPANY_ID,
    name: "Test Company",
    currency: "USD",
    time_zone: "Asia/Bangkok",
  });
  const rep = await server.insertRecord("profiles", buildProfile({ full_name: "Nora" }));
  await insertOrder(server, rep, 100, {
    submitted_at: Date.parse("2026-01-31T23:59:30+07:00"),
    day: "2026-01-31",
  });
  await insertOrder(server, rep, 900, {
    submitted_at: Date.parse("2026-02-01T00:00:00+07:00"),
    day: "2026-02-01",
  });
  const manager = await server.createUser({ role: "manager" });
  const page = await openReports(await openPhone({ timezoneId: "America/Vancouver" }), manager);

  await chooseDate(page, "From", "2026-01-31");
  await chooseDate(page, "To", "2026-01-31");

  await expect(getCell(page, "Nora, Awaiting: $100.00 · 1 order")).toBeVisible();
  expect(await shareCsv(page, "Orders with their lines")).toMatchObject([
    { "Submitted (Asia/Bangkok)": "2026-01-31 23:59", "Line total (USD)": 100 },
  ]);
});

test("a range over the limit is refused with the limit", async ({ server, openPhone }) => {
  const page = await openReports(await openPhone(), await server.createUser({ role: "manager" }));

  await chooseDate(page, "From", "2024-01-01");
  await chooseDate(page, "To", "2025-01-01");
  await expect(page.getByRole("alert")).toContainText("A report covers at most 366 days");
  await expect(getButton(page, "Share as CSV")).toBeHidden();

  await chooseDate(page, "To", "2024-12-31");
  await expect(getVisibleText(page, "Nothing to report")).toBeVisible();
});

test("a former employee's orders count, against the target for a whole month only", async ({
  server,
  openPhone,
}) => {
  const rep = await server.insertRecord(
    "profiles",
    buildProfile({ full_name: "", active: false, anonymized: true }),
  );
  const month = getRelativeMonth(0);
  await server.insertRecord("targets", {
    id: getTargetId(rep.id, month),
    rep_id: rep.id,
    team_id: "north",
    month,
    amount: 40_000,
  });
  await insertOrder(server, rep, 100, { status: "delivered" });
  const page = await openReports(await openPhone(), await server.createUser({ role: "manager" }));
  await expect(getCell(page, "Former employee, Reached: 25%")).toBeVisible();

  await page.getByRole("radio", { name: "This year" }).click();

  await expect(getCell(page, "Former employee, Reached: 25%")).toBeHidden();
  await expect(getCell(page, "Former employee, Approved: $100.00 · 1 order")).toBeVisible();
});

test("the count of distant check-ins opens those visits", async ({ server, openPhone }) => {
  const rep = await server.insertRecord("profiles", buildProfile({ full_name: "Nora" }));
  const buildCheckIn = (name: string, accuracy: number) =>
    buildCompletedVisit(rep, buildCustomer(rep, { name }), {
      check_in_at: Date.now(),
      check_in_distance: 400,
      check_in_accuracy: accuracy,
    });
  await server.insertRecords("visits", [buildCheckIn("Distant Shop", 99), buildCheckIn("Nearby Shop", 100)]);
  const page = await openReports(await openPhone(), await server.createUser({ role: "manager" }));

  await pressButton(page, "Nora, Far from the shop: 1");

  await expect(getVisibleText(page, "Distant Shop")).toBeVisible();
  await expect(getVisibleText(page, "Nearby Shop")).toBeHidden();
});

test("a task that is finished moves from overdue to done in an open report", async ({
  server,
  openPhone,
}) => {
  const rep = await server.insertRecord("profiles", buildProfile({ full_name: "Nora" }));
  const task = await server.insertRecord("tasks", buildTask(rep));
  const page = await openReports(await openPhone(), await server.createUser({ role: "manager" }));
  await expect(getCell(page, "Nora, Overdue: 1")).toBeVisible();

  await server.insertRecord("tasks", {
    ...task,
    status: "done",
    completed_at: task.due_at,
    day: getDayKey(task.due_at, "UTC"),
  });

  await expect(getCell(page, "Nora, Done: 1")).toBeVisible();
  await expect(getCell(page, "Nora, Overdue: 0")).toBeVisible();
});

test("without the server the report stays readable, but no file is made from the cache", async ({
  server,
  openPhone,
}) => {
  await insertOrder(server, await server.insertRecord("profiles", buildProfile({ full_name: "Nora" })), 100);
  const page = await openReports(await openPhone(), await server.createUser({ role: "manager" }));
  const cell = getCell(page, "Nora, Awaiting: $100.00 · 1 order");
  await expect(cell).toBeVisible();
  const fileNames: string[] = [];
  page.on("download", (download) => fileNames.push(download.suggestedFilename()));

  await setNetwork(page, "unreachable");
  await pressButton(page, "Share as CSV");
  await pressButton(page, "Summary by rep");

  await expect(page.getByText("This needs a connection.")).toBeVisible();
  await expect(cell).toBeVisible();
  expect(fileNames).toEqual([]);
});
