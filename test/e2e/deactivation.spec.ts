import { buildCustomer, buildOrder } from "../support/records";
import { addCustomer, waitForWorkingSet } from "./steps/sales";
import {
  chooseOption,
  confirmDialog,
  expect,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  test,
} from "./support";

let admin;
let rep;

test.beforeEach(async ({ server }) => {
  admin = await server.createUser({ role: "admin" });
  rep = await server.createUser({ full_name: "Nora Vance" });
});

function setRepActive(server, active) {
  return server.callFunction(admin, "setUserActive", { user_id: rep.id, active });
}

test.describe('a deactivated user sees "Account deactivated"', () => {
  let page;

  test.beforeEach(async ({ openPhone }) => {
    page = await openPhone();
    await signIn(page, rep);
  });

  test("while the app is open", async ({ server }) => {
    await setRepActive(server, false);

    await expect(page.getByText("Account deactivated")).toBeVisible();
  });

  test("on opening an app that was closed", async ({ server }) => {
    await restartApp(page, "about:blank");
    await setRepActive(server, false);

    await restartApp(page);

    await expect(page.getByText("Account deactivated")).toBeVisible();
  });

  test("on reconnecting, and the unsent work waits for a reactivation", async ({ server }) => {
    await waitForWorkingSet(page);
    await setNetwork(page, "offline");
    await addCustomer(page, "Harbour Kiosk", "0205550199");
    await setRepActive(server, false);

    await setNetwork(page, "online");

    await expect(page.getByText("Account deactivated")).toBeVisible();
    await expect(page.getByText("1 change has not been sent")).toBeVisible();
    await setRepActive(server, true);
    await signIn(page, rep);
    await expect.poll(() => server.listRecords("customers")).toMatchObject([{ name: "Harbour Kiosk" }]);
  });
});

test("deactivation shows the unsubmitted drafts and leads to a handover", async ({ server, openPhone }) => {
  const recipient = await server.createUser({ full_name: "Omar Reyes" });
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  await server.insertRecords("orders", [buildOrder(rep, customer), buildOrder(rep, customer)]);
  const page = await openPhone();
  await signIn(page, admin);
  await restartApp(page, `/admin/users/${rep.id}`);

  await pressButton(page, "Deactivate");
  await expect(page.getByRole("dialog")).toContainText(/Unsubmitted drafts\s*2/);
  await confirmDialog(page, "Deactivate");
  await chooseOption(page, "To", "Omar Reyes");
  await pressButton(page, "Hand over");
  await confirmDialog(page, "Hand over");

  await expect(page.getByRole("button", { name: "Reactivate" })).toBeVisible();
  expect(await server.getRecord("customers", customer.id)).toMatchObject({ owner_id: recipient.id });
});

test("an admin reactivates a user", async ({ server, openPhone }) => {
  await setRepActive(server, false);
  const page = await openPhone();
  await signIn(page, admin);
  await restartApp(page, "/admin/users");

  await page.getByPlaceholder("Search name or e-mail").fill("vance");
  await pressButton(page, /^Nora Vance/);
  await pressButton(page, "Reactivate");
  await confirmDialog(page, "Reactivate");

  await expect(page.getByText("Active", { exact: true })).toBeVisible();
});
