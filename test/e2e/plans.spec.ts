import type { Page } from "@playwright/test";
import { sortBy } from "es-toolkit";
import { addDays, DAY_MS, getWeekRange } from "@domain";
import { getToday } from "../support/dates";
import { buildCustomer, buildVisit } from "../support/records";
import type { TestServer } from "../support/test-server";
import { waitForWorkingSet } from "./steps/sales";
import {
  chooseOption,
  confirmDialog,
  confirmPicker,
  expect,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  test,
} from "./support";

async function createRepWithShops(server: TestServer) {
  const rep = await server.createUser({ full_name: "Rita Rep" });
  const bakery = buildCustomer(rep, { name: "Bakery" });
  const deli = buildCustomer(rep, { name: "Deli" });
  const kiosk = buildCustomer(rep, { name: "Kiosk" });
  await server.insertRecords("customers", [bakery, deli, kiosk]);
  return { rep, bakery, deli, kiosk };
}

/** The customers' names, in calling order. */
async function listRoundNames(server: TestServer, day: string) {
  const visits = await server.listRecords("visits", ["day", "==", day]);
  return sortBy(visits, ["plan_index"]).map(({ customer_name }) => customer_name);
}

async function addCustomers(page: Page, names: string[]) {
  await pressButton(page, "Add customers");
  for (const name of names) await page.getByRole("checkbox", { name }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

test("a rep plans several customers in calling order while offline", async ({ server, openPhone }) => {
  const { rep } = await createRepWithShops(server);
  const page = await openPhone();
  await signIn(page, rep);
  await waitForWorkingSet(page);
  await setNetwork(page, "offline");

  await pressButton(page, "See all: Planned visits");
  await pressButton(page, "Plan visits");
  await addCustomers(page, ["Kiosk", "Bakery", "Deli"]);
  await pressButton(page, "Visit earlier: Deli");
  await pressButton(page, "Plan 3 visits");

  await expect(page.getByRole("button", { name: /Not sent yet/ })).toHaveCount(3);
  await setNetwork(page, "online");
  await expect.poll(() => listRoundNames(server, getToday())).toEqual(["Kiosk", "Deli", "Bakery"]);
});

test("a customer is not planned twice for one day", async ({ server, openPhone }) => {
  const { rep, deli } = await createRepWithShops(server);
  await server.insertRecord("visits", buildVisit(rep, deli));
  const page = await openPhone();
  await signIn(page, rep);

  await pressButton(page, "See all: Planned visits");
  await pressButton(page, "Plan visits");
  await addCustomers(page, ["Bakery", "Deli"]);
  await expect(page.getByText("Already planned for this day")).toBeVisible();
  await pressButton(page, "Plan 1 visit");

  await expect.poll(() => listRoundNames(server, getToday())).toEqual(["Deli", "Bakery"]);
});

test("a manager's plan appears on the rep's Home without a refresh", async ({ server, openPhone }) => {
  const { rep } = await createRepWithShops(server);
  const [repPage, managerPage] = await Promise.all([openPhone(), openPhone()]);
  await Promise.all([
    signIn(repPage, rep),
    signIn(managerPage, await server.createUser({ role: "manager" })),
  ]);
  const tile = repPage.getByRole("group", { name: "Planned visits" });
  await expect(tile).toContainText("No visits planned for today.");

  await restartApp(managerPage, "/agenda");
  await pressButton(managerPage, "Plan visits");
  await chooseOption(managerPage, "Rep", "Rita Rep");
  await addCustomers(managerPage, ["Kiosk", "Bakery"]);
  await pressButton(managerPage, "Plan 2 visits");

  await expect(tile).toContainText(/0 of 2.*Kiosk.*Bakery/);
});

for (const role of ["rep", "manager"] as const) {
  test(`a ${role} copies last week's plan, once`, async ({ server, openPhone }) => {
    const { rep, bakery, deli, kiosk } = await createRepWithShops(server);
    const week = getWeekRange(getToday());
    await server.insertRecords("visits", [
      buildVisit(rep, deli, { planned_for: week.from }),
      buildVisit(rep, bakery, { planned_for: week.from, plan_index: 1 }),
      buildVisit(rep, kiosk, { planned_for: week.to }),
    ]);
    const page = await openPhone();
    await signIn(page, role === "rep" ? rep : await server.createUser({ role }));
    await restartApp(page, "/agenda");

    await pressButton(page, "Next week");
    await pressButton(page, "Copy last week");
    await pressButton(page, "Copy");

    await expect.poll(() => listRoundNames(server, addDays(week.from, 7))).toEqual(["Deli", "Bakery"]);
    await expect.poll(() => listRoundNames(server, addDays(week.to, 7))).toEqual(["Kiosk"]);
    await pressButton(page, "Copy last week");
    await expect(page.getByRole("dialog")).toContainText("Nothing to copy");
  });
}

test("the calling order of a planned day can be changed", async ({ server, openPhone }) => {
  const { rep, bakery, deli } = await createRepWithShops(server);
  await server.insertRecords("visits", [buildVisit(rep, bakery), buildVisit(rep, deli, { plan_index: 1 })]);
  const page = await openPhone();
  await signIn(page, rep);

  await pressButton(page, "See all: Planned visits");
  await pressButton(page, "Change calling order");
  await pressButton(page, "Visit earlier: Deli");
  await pressButton(page, "Save");

  await expect.poll(() => listRoundNames(server, getToday())).toEqual(["Deli", "Bakery"]);
});

test("several visits are moved to the end of another day's round", async ({ server, openPhone }) => {
  const { rep, bakery, deli, kiosk } = await createRepWithShops(server);
  const newDay = addDays(getToday(), 20);
  await server.insertRecords("visits", [
    buildVisit(rep, deli),
    buildVisit(rep, bakery, { plan_index: 1 }),
    buildVisit(rep, kiosk, { planned_for: newDay }),
  ]);
  const page = await openPhone();
  await signIn(page, rep);

  await pressButton(page, "See all: Planned visits");
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await pressButton(page, "Move");
  await page.getByRole("button", { name: "New date" }).click();
  await confirmPicker(page, newDay);
  await pressButton(page, "Move");

  await expect.poll(() => listRoundNames(server, newDay)).toEqual(["Kiosk", "Deli", "Bakery"]);
});

test("a manager filters the agenda by rep and removes that rep's visits", async ({ server, openPhone }) => {
  const { rep, bakery, deli } = await createRepWithShops(server);
  const colleague = await server.createUser();
  await server.insertRecords("visits", [
    buildVisit(rep, bakery),
    buildVisit(rep, deli),
    buildVisit(colleague, buildCustomer(colleague, { name: "Grocer" })),
  ]);
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));
  await restartApp(page, "/agenda");
  await expect(page.getByRole("button", { name: "Grocer" })).toBeVisible();

  await chooseOption(page, "Rep", "Rita Rep");
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await pressButton(page, "Remove");
  await confirmDialog(page, "Remove");

  await expect.poll(() => listRoundNames(server, getToday())).toEqual(["Grocer"]);
});

test("Going quiet plans a visit to a customer who has stopped ordering", async ({ server, openPhone }) => {
  const { rep, deli } = await createRepWithShops(server);
  const lastOrder = { id: "last", submitted_at: Date.now() - 31 * DAY_MS, lines: [] };
  await server.insertRecord("customers", { ...deli, last_order: lastOrder });
  const page = await openPhone();
  await signIn(page, rep);
  await expect(page.getByRole("group", { name: "Going quiet" })).toContainText("Last order 31 days ago");

  await pressButton(page, "Plan visit: Deli");
  await pressButton(page, "Plan 1 visit");

  await expect(page.getByRole("group", { name: "Planned visits" })).toContainText("Deli");
  await expect(page.getByRole("button", { name: "Plan visit: Deli" })).toBeHidden();
});
