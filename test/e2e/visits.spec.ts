import type { Page } from "@playwright/test";
import { getVisitDuration, MINUTE_MS, SECOND_MS } from "@domain";
import { buildCompletedVisit, buildVisit } from "../support/records";
import { openCustomer, waitForWorkingSet } from "./steps/sales";
import { createRepWithCustomers, endVisit, startVisit } from "./steps/visits";
import {
  expect,
  getTextbox,
  getVisibleText,
  pressButton,
  restartApp,
  setLocation,
  setNetwork,
  signIn,
  test,
} from "./support";

const geolocation = { latitude: 52.371, longitude: 4.9, accuracy: 8 };

/** The fake timers must be in place before the app creates any. */
async function installClock(page: Page) {
  await page.clock.install();
  await restartApp(page);
}

async function saveRepeatOrder(page: Page) {
  await pressButton(page, "Repeat last order");
  await pressButton(page, "Save draft");
  await expect(page.getByRole("group", { name: "Orders" })).toContainText("$200.00");
}

test("check 4: a visit of 2 minutes is completed with its duration and coordinates", async ({
  server,
  openPhone,
}) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone({ geolocation });
  await installClock(page);
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");

  const startedAt = Date.now();
  await page.clock.setFixedTime(startedAt);
  await startVisit(page);
  await page.clock.setFixedTime(startedAt + 2 * MINUTE_MS);
  await endVisit(page, "Not interested");

  await expect(page.getByRole("group", { name: "Visits" })).toContainText(/Not interested.*· 2 min/);
  await expect
    .poll(() => server.listRecords("visits"))
    .toMatchObject([
      {
        status: "completed",
        location_missing: false,
        check_in_lat: 52.371,
        check_in_lng: 4.9,
        check_in_accuracy: 8,
        check_out_lat: 52.371,
        check_out_lng: 4.9,
      },
    ]);
  const [visit] = await server.listRecords("visits");
  expect(getVisitDuration(visit!)! / MINUTE_MS).toBeCloseTo(2, 0);
});

test("check 5: with location denied, the visit is saved and shows No location", async ({
  server,
  openPhone,
}) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone();
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");

  await startVisit(page);

  await expect(getVisibleText(page, "No location")).toBeVisible();
  await expect
    .poll(() => server.listRecords("visits"))
    .toMatchObject([{ status: "in_progress", location_missing: true, check_in_lat: null }]);
});

test("a visit opens before the fix, and shows No location after the timeout", async ({
  server,
  openPhone,
}) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone();
  await installClock(page);
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await setLocation(page, "no-fix");
  await setNetwork(page, "offline");

  await startVisit(page);
  await expect(getVisibleText(page, "Locating…")).toBeVisible();
  await page.clock.fastForward(10 * SECOND_MS);

  await expect(getVisibleText(page, "No location")).toBeVisible();
});

test("a second visit can start only after the first has ended with an outcome", async ({
  server,
  openPhone,
}) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone();
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await startVisit(page);
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await openCustomer(page, "Mill Deli");
  await pressButton(page, "Start visit");
  await expect(page.getByRole("dialog", { name: "End current visit first" })).toContainText("Corner Shop");
  await pressButton(page, "Open visit");
  await pressButton(page, "End visit");
  await expect(getVisibleText(page, "Choose an outcome to end the visit.")).toBeVisible();
  await endVisit(page, "Not interested");
  await pressButton(page, "Back");
  await startVisit(page);

  await expect
    .poll(() => server.listRecords("visits", ["status", "==", "in_progress"]))
    .toMatchObject([{ customer_name: "Mill Deli" }]);
});

test("an offline visit keeps its bar, outcome and notes across a restart", async ({ server, openPhone }) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone({ geolocation });
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await waitForWorkingSet(page);
  await setNetwork(page, "offline");
  await startVisit(page);
  await page.getByRole("radio", { name: "Follow up" }).click();
  await getTextbox(page, "Notes").fill("Wants samples");

  await restartApp(page);
  await page.getByRole("button", { name: "Visiting Corner Shop" }).click();
  await expect(getTextbox(page, "Notes")).toHaveValue("Wants samples");
  await endVisit(page);
  await setNetwork(page, "online");

  await expect
    .poll(() => server.listRecords("visits"))
    .toMatchObject([
      { status: "completed", outcome: "follow_up", notes: "Wants samples", check_in_lat: 52.371 },
    ]);
});

test("the notes of a visit that is never ended reach the server", async ({ server, openPhone }) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone();
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await startVisit(page);

  await getTextbox(page, "Notes").fill("New buyer");
  await pressButton(page, "Back");

  await expect
    .poll(() => server.listRecords("visits"))
    .toMatchObject([{ status: "in_progress", notes: "New buyer" }]);
});

test("an order in the visit preselects Order taken", async ({ server, openPhone }) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone();
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await startVisit(page);

  await saveRepeatOrder(page);

  await expect(page.getByRole("radio", { name: "Order taken" })).toBeChecked();
});

test("Wrong shop restores the plan and keeps the draft", async ({ server, openPhone }) => {
  const { rep, shop } = await createRepWithCustomers(server);
  const plan = await server.insertRecord("visits", buildVisit(rep, shop));
  const page = await openPhone({ geolocation });
  await signIn(page, rep);
  await page
    .getByRole("group", { name: "Planned visits" })
    .getByRole("button", { name: "Ordered today" })
    .click();
  await startVisit(page);
  await saveRepeatOrder(page);
  await expect.poll(() => server.listRecords("orders")).toMatchObject([{ visit_id: plan.id }]);

  await pressButton(page, "Wrong shop");
  await pressButton(page, "Undo visit");

  await expect(page.getByRole("group", { name: "Visits" })).toContainText("Planned");
  await expect.poll(() => server.listRecords("orders")).toMatchObject([{ status: "draft", visit_id: null }]);
  await expect
    .poll(() => server.listRecords("visits"))
    .toMatchObject([{ id: plan.id, status: "planned", check_in_at: null, check_in_lat: null }]);
});

test("Wrong shop deletes an unplanned visit, offline too", async ({ server, openPhone }) => {
  const { rep } = await createRepWithCustomers(server);
  const page = await openPhone();
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await startVisit(page);
  await expect.poll(() => server.listRecords("visits")).toHaveLength(1);
  await setNetwork(page, "offline");

  await pressButton(page, "Wrong shop");
  await pressButton(page, "Undo visit");
  await expect(page.getByRole("button", { name: "Start visit" })).toBeVisible();
  await setNetwork(page, "online");

  await expect.poll(() => server.listRecords("visits")).toEqual([]);
});

test("a customer without a position is offered the check-in's", async ({ server, openPhone }) => {
  const { rep, shop } = await createRepWithCustomers(server);
  const page = await openPhone({ geolocation });
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await startVisit(page);

  await pressButton(page, "Save location");

  await expect.poll(() => server.getRecord("customers", shop.id)).toMatchObject({ lat: 52.371, lng: 4.9 });
});

test("a manager reviews a visit's time, outcome, notes and flags", async ({ server, openPhone }) => {
  const { rep, shop } = await createRepWithCustomers(server);
  await server.insertRecord(
    "visits",
    buildCompletedVisit(rep, shop, { notes: "Wants samples", check_in_distance: 1_240 }),
  );
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));

  await openCustomer(page, "Corner Shop");
  await page.getByRole("button", { name: "Follow up" }).click();

  await expect(getVisibleText(page, "Rita Rep")).toBeVisible();
  await expect(getVisibleText(page, "Far from the shop")).toBeVisible();
  await expect(page.getByRole("group", { name: "Details" })).toContainText(
    /Follow up.*Wants samples.*10 min/,
  );
  await expect(page.getByRole("group", { name: "Location" })).toContainText(
    /1\.2 km from the shop.*52\.37000, 4\.90000/,
  );
});
