import { DAY_MS } from "@domain";
import { buildCustomer, buildDeletionRequest, buildSubmittedOrder } from "../support/records";
import { confirmDialog, expect, pressButton, restartApp, signIn, test } from "./support";

let rep;
let adminPage;

test.beforeEach(async ({ server, openPhone }) => {
  rep = await server.createUser({ full_name: "Nora Vance" });
  adminPage = await openPhone();
  await signIn(adminPage, await server.createUser({ role: "admin" }));
});

test("check 12: a completed deletion request anonymizes the rep and keeps the orders", async ({
  server,
  openPhone,
}) => {
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const order = await server.insertRecord("orders", buildSubmittedOrder(rep, customer));
  const repPage = await openPhone();
  await signIn(repPage, rep);
  await pressButton(repPage, "Account");
  await pressButton(repPage, "Request deletion of my data");
  await pressButton(repPage, "Send request");
  await expect(repPage.getByText("Deletion requested on")).toBeVisible();

  await restartApp(adminPage, "/admin");
  await pressButton(adminPage, /^1 deletion request/);
  await pressButton(adminPage, /^Nora Vance/);
  await pressButton(adminPage, "Delete data");
  await confirmDialog(adminPage, "Delete data");

  await expect(adminPage.getByRole("group", { name: "Deletion request" })).toContainText("Done");
  expect(await server.getRecord("profiles", rep.id)).toMatchObject({ full_name: "", email: "" });
  await expect(repPage.getByText("Account deactivated")).toBeVisible();
  await restartApp(adminPage, `/orders/${order.id}`);
  await expect(adminPage.getByText("Former employee").filter({ visible: true }).first()).toBeVisible();
});

test("the rep sees the note of a refused request", async ({ server, openPhone }) => {
  await server.insertRecord("deletionRequests", buildDeletionRequest(rep));
  await restartApp(adminPage, `/admin/users/${rep.id}`);

  await pressButton(adminPage, "Refuse");
  await adminPage.getByLabel("Note").fill("Under legal hold");
  await confirmDialog(adminPage, "Refuse");

  const repPage = await openPhone();
  await signIn(repPage, rep);
  await pressButton(repPage, "Account");
  await expect(repPage.getByText("Under legal hold")).toBeVisible();
});

test("the queue lists an inactive user's recorded request after an overdue one", async ({ server }) => {
  const inactiveUser = await server.createUser({ full_name: "Abe Leaver", active: false });
  await server.insertRecord(
    "deletionRequests",
    buildDeletionRequest(rep, { requested_at: Date.now() - 40 * DAY_MS }),
  );
  await restartApp(adminPage, `/admin/users/${inactiveUser.id}`);

  await pressButton(adminPage, "More actions");
  await pressButton(adminPage, "Record a deletion request");
  await pressButton(adminPage, "Record");
  await expect(adminPage.getByRole("group", { name: "Deletion request" })).toBeVisible();

  await restartApp(adminPage, "/admin/deletion-requests");
  await expect(adminPage.getByRole("button", { name: "Requested" })).toHaveText([
    /Nora Vance.*days overdue/,
    /Abe Leaver.*days left/,
  ]);
});
