import { sortBy } from "es-toolkit";
import { DAY_MS } from "@domain";
import { buildUpdateChange } from "../support/changes";
import { buildCustomer, buildProduct } from "../support/records";
import {
  addCustomer,
  addProducts,
  chooseCustomer,
  fillOrderForm,
  openCustomer,
  saveDraft,
  submitOrder,
  waitForWorkingSet,
} from "./steps/sales";
import { endVisit, startVisit } from "./steps/visits";
import {
  confirmDialog,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  test,
} from "./support";

const product = buildProduct();
let rep, manager, alder, birch, cedar, page;

test.beforeEach(async ({ server, openPhone }) => {
  rep = await server.createUser();
  manager = await server.createUser({ role: "manager" });
  [alder, birch, cedar] = ["Alder Deli", "Birch Market", "Cedar Kiosk"].map((name) =>
    buildCustomer(rep, { name }),
  );
  await server.insertRecords("customers", [alder, birch, cedar]);
  await server.insertRecord("products", product);
  page = await openPhone();
  await signIn(page, rep);
  await waitForWorkingSet(page);
});

async function editNotes(customer, notes) {
  await openCustomer(page, customer.name);
  await pressButton(page, "Edit");
  await getTextbox(page, "Notes").fill(notes);
  await pressButton(page, "Save");
  await expect(getButton(page, "Save")).toBeHidden();
}

/** Queues a draft for each of `customers`, and reconnects after the first customer has been deleted. */
async function syncDraftsAfterDeletion(server, customers) {
  await setNetwork(page, "offline");
  for (const { name } of customers) {
    await fillOrderForm(page, name, product.name);
    await saveDraft(page);
  }
  await server.callFunction(manager, "deleteCustomer", { customer_id: customers[0].id });
  await setNetwork(page, "online");
  await pressButton(page, "1 change could not be sent");
}

test("an offline day with cold restarts reaches the server once, with the times of the taps", async ({
  server,
}) => {
  await setNetwork(page, "offline");
  await restartApp(page);
  await addCustomer(page, "Dune Stores", "0205550199");

  const tapTimes = [];
  for (const outcome of ["Order taken", "Follow up"]) {
    await restartApp(page, "/customers");
    await pressButton(page, /Dune Stores/);
    tapTimes.push(Date.now());
    await startVisit(page);
    tapTimes.push(Date.now());
    await pressButton(page, "Create order");
    await addProducts(page, product.name);
    await saveDraft(page);
    await endVisit(page, outcome);
  }
  tapTimes.push(Date.now());
  await restartApp(page);
  await expect(getVisibleText(page, "5 waiting")).toBeVisible();

  await setNetwork(page, "online");

  await expect.poll(() => server.listRecords("orders")).toHaveLength(2);
  expect(await server.listRecords("customers", ["name", "==", "Dune Stores"])).toHaveLength(1);
  const visits = sortBy(await server.listRecords("visits"), ["check_in_at"]);
  expect(visits).toMatchObject([{ outcome: "order_taken" }, { outcome: "follow_up" }]);
  visits
    .flatMap((visit) => [visit.check_in_at, visit.check_out_at])
    .forEach((storedTime, index) => {
      expect(storedTime).toBeGreaterThanOrEqual(tapTimes[index]);
      expect(storedTime).toBeLessThanOrEqual(tapTimes[index + 1]);
    });
});

test("the app opens with its working set after a week without a connection", async () => {
  await setNetwork(page, "offline");
  await page.clock.setSystemTime(Date.now() + 7 * DAY_MS);

  await restartApp(page);
  await fillOrderForm(page, alder.name, product.name);

  await expect(getTextbox(page, "Quantity")).toHaveValue("1");
});

test("of three drafts, two arrive and the deleted customer's shows why not", async ({ server }) => {
  await syncDraftsAfterDeletion(server, [alder, birch, cedar]);

  await expect(getVisibleText(page, "The customer was deleted or is no longer yours.")).toBeVisible();
  await expect.poll(() => server.listRecords("orders")).toHaveLength(2);
  await expect(getVisibleText(page, "1 waiting")).toBeVisible();
  await expect(getVisibleText(page, alder.name)).toBeVisible();
});

test("a refused draft is sent once its customer has been replaced", async ({ server }) => {
  await syncDraftsAfterDeletion(server, [alder]);

  await pressButton(page, "Fix");
  await pressButton(page, "Edit");
  await chooseCustomer(page, birch.name);
  await saveDraft(page);

  await expect.poll(() => server.listRecords("orders")).toMatchObject([{ customer_name: birch.name }]);
});

test("a refused draft can be discarded", async ({ server }) => {
  await syncDraftsAfterDeletion(server, [alder]);

  await pressButton(page, "Discard");
  await confirmDialog(page, "Discard");

  await expect(getVisibleText(page, "Everything has been sent")).toBeVisible();
});

test("the queue drains by itself when a connected network stops failing", async ({ server }) => {
  await setNetwork(page, "unreachable");
  await addCustomer(page, "Dune Stores", "0205550199");
  await page.waitForTimeout(5_000);
  await expect(getVisibleText(page, "Not sent yet")).toBeVisible();

  await setNetwork(page, "online");

  await expect(getVisibleText(page, "Not sent yet")).toBeHidden({ timeout: 45_000 });
  expect(await server.listRecords("customers")).toHaveLength(4);
});

test("a conflict notice names the record", async ({ server }) => {
  await setNetwork(page, "offline");
  await editNotes(alder, "From the rep");
  await server.callFunction(
    manager,
    "commitChange",
    buildUpdateChange("customers", alder, { notes: "From the manager" }),
  );

  await setNetwork(page, "online");

  await expect(getVisibleText(page, /“Alder Deli” was changed by someone else after you/)).toBeVisible();
  await expect(getVisibleText(page, "From the manager")).toBeVisible();
});

test("orders submitted offline wait on Home for “Submit all”", async ({ server }) => {
  await setNetwork(page, "offline");
  for (const { name } of [alder, birch]) {
    await fillOrderForm(page, name, product.name);
    await submitOrder(page);
    await expect(getVisibleText(page, "Ready to submit")).toBeVisible();
    await pressButton(page, "Back");
  }

  await setNetwork(page, "online");
  await expect.poll(() => server.listRecords("orders", ["status", "==", "draft"])).toHaveLength(2);
  await openTab(page, "Home");
  await pressButton(page.getByRole("group", { name: "2 orders ready to submit" }), "Submit all");

  await expect(page.getByRole("dialog").getByText(/^Submitted as ORD-/)).toHaveCount(2);
});

test("a list that was never fetched says that it needs a connection", async () => {
  await setNetwork(page, "offline");

  await openTab(page, "Orders");

  await expect(getVisibleText(page, "Needs a connection")).toBeVisible();
});

test("signing out with unsent work warns", async () => {
  await setNetwork(page, "offline");
  await addCustomer(page, "Dune Stores", "0205550199");

  await pressButton(page, "Account");
  await pressButton(page, "Sign out");

  await expect(page.getByRole("dialog")).toContainText("1 change has not been sent");
});
