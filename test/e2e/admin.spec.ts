import { COMPANY_ID } from "@domain";
import { buildCustomer, buildSubmittedOrder } from "../support/records";
import { expect, pressButton, restartApp, signIn, test } from "./support";

let admin;
let page;

test.beforeEach(async ({ server, openPhone }) => {
  admin = await server.createUser({ role: "admin" });
  page = await openPhone();
  await signIn(page, admin);
});

test("creating a team completes the first step of the set-up checklist", async ({ server }) => {
  await server.database.recursiveDelete(server.database.collection("teams"));
  await restartApp(page, "/admin");
  await expect(page.getByText("0 of 5 steps done")).toBeVisible();

  await pressButton(page, /Create a team/);
  await pressButton(page, "Add team");
  await page.getByRole("textbox", { name: "Name" }).fill("Coast");
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: "Coast" })).toContainText("No manager");
  await pressButton(page, "Back");

  await expect(page.getByText("1 of 5 steps done")).toBeVisible();
});

test("a deleted team leaves the list", async () => {
  await restartApp(page, "/admin/teams");

  await pressButton(page, /^South/);
  await pressButton(page, "Delete team");
  await pressButton(page, "Delete");

  await expect(page.getByText("1 team", { exact: true })).toBeVisible();
});

test("Admin counts what needs attention", async ({ server }) => {
  const inactiveUser = await server.createUser({ active: false });
  const customer = await server.insertRecord("customers", buildCustomer(inactiveUser));
  await server.insertRecord(
    "orders",
    buildSubmittedOrder(inactiveUser, customer, {
      status: "approved",
      sync_state: "failed",
      sync_attempt_count: 4,
    }),
  );
  await server.createUser({ invitation: "unsent" });

  await restartApp(page, "/admin");

  await expect(page.getByRole("group", { name: "Needs attention" }).getByRole("button")).toContainText([
    "1 order failed to sync",
    "1 invitation not sent",
    "1 team has no manager",
    "1 customer needs a new rep",
  ]);
});

test("the currency can be changed before the first order", async ({ server }) => {
  await restartApp(page, "/admin/company");

  await pressButton(page, /^Currency:/);
  await page.getByRole("dialog").getByPlaceholder("Search").fill("euro");
  await page.getByRole("radio", { name: "EUR · Euro" }).click();
  await pressButton(page, "Save");

  await expect.poll(() => server.getRecord("settings", COMPANY_ID)).toMatchObject({ currency: "EUR" });
});

test("the currency is read-only after the first order", async ({ server }) => {
  await server.insertRecord("orders", buildSubmittedOrder(admin, buildCustomer(admin)));

  await restartApp(page, "/admin/company");

  await expect(page.getByText("can no longer be changed")).toBeVisible();
  await expect(page.getByRole("button", { name: "Currency" })).toHaveCount(0);
});

test("a demoted admin loses the Admin area", async ({ server }) => {
  await server.createUser({ role: "admin" });
  await server.callFunction(admin, "updateUser", {
    user_id: admin.id,
    full_name: admin.full_name,
    role: "manager",
    team_id: "north",
  });
  await expect(page.getByRole("heading", { name: "North" })).toBeVisible();

  await restartApp(page, "/admin/users");

  await expect(page.getByText("Not found").first()).toBeVisible();
});
