import { buildCustomer, buildProduct } from "../support/records";
import { fillOrderForm, saveDraft, waitForWorkingSet } from "./steps/sales";
import { endVisit, startVisit } from "./steps/visits";
import {
  chooseOption,
  confirmDialog,
  expect,
  openTab,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  test,
} from "./support";

let admin;
let manager;
let owner;
let recipient;
let customer;

test.beforeEach(async ({ server }) => {
  [admin, manager, owner, recipient] = await Promise.all([
    server.createUser({ role: "admin" }),
    server.createUser({ role: "manager" }),
    server.createUser({ full_name: "Nora Vance" }),
    server.createUser({ full_name: "Omar Reyes" }),
  ]);
  customer = await server.insertRecord("customers", buildCustomer(owner, { name: "Harbour Kiosk" }));
});

/** Returns the owner's phone, offline, with a finished visit and a draft in its outbox. */
async function queueVisitAndDraft(server, openPhone) {
  const product = await server.insertRecord("products", buildProduct());
  const page = await openPhone();
  await signIn(page, owner);
  await waitForWorkingSet(page);
  await setNetwork(page, "offline");

  await fillOrderForm(page, customer.name, product.name);
  await saveDraft(page);
  await openTab(page, "Customers");
  await pressButton(page, /^Harbour Kiosk/);
  await startVisit(page);
  await endVisit(page, "Follow up");
  return page;
}

function handOverEverything(server) {
  const input = { owner_id: owner.id, recipient_id: recipient.id, customer_ids: null };
  return server.callFunction(manager, "handOverCustomers", input);
}

test("a manager hands some of a rep's customers over", async ({ server, openPhone }) => {
  await server.insertRecord("customers", buildCustomer(owner, { name: "Mill Lane Store" }));
  const page = await openPhone();
  await signIn(page, manager);
  await openTab(page, "Customers");

  await pressButton(page, "Hand over customers");
  await chooseOption(page, "From", "Nora Vance");
  await chooseOption(page, "To", "Omar Reyes");
  await page.getByRole("radio", { name: "Some customers" }).click();
  await pressButton(page, /^Customers:/);
  await page.getByRole("checkbox", { name: "Harbour Kiosk" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Hand over");
  await confirmDialog(page, "Hand over");

  await expect(page.getByRole("button", { name: "Harbour Kiosk" })).toContainText("Omar Reyes");
  await expect(page.getByRole("button", { name: "Mill Lane Store" })).toContainText("Nora Vance");
});

test("a manager can hand over only to active colleagues of the team", async ({ server, openPhone }) => {
  await server.createUser({ full_name: "Abe Leaver", active: false });
  await server.createUser({ full_name: "Sam South", team_id: "south" });
  const page = await openPhone();
  await signIn(page, manager);
  await restartApp(page, `/handover?repId=${manager.id}`);

  await pressButton(page, /^To:/);

  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([/Nora Vance/, /Omar Reyes/]);
});

test("a moved manager loses the old team without signing in again", async ({ server, openPhone }) => {
  const southRep = await server.createUser({ team_id: "south" });
  await server.insertRecord("customers", buildCustomer(southRep, { name: "South Market" }));
  const [managerPage, adminPage] = await Promise.all([openPhone(), openPhone()]);
  await Promise.all([signIn(managerPage, manager), signIn(adminPage, admin)]);
  await openTab(managerPage, "Customers");
  await expect(managerPage.getByRole("button", { name: "Harbour Kiosk" })).toBeVisible();

  await restartApp(adminPage, `/admin/users/${manager.id}`);
  await pressButton(adminPage, "Edit");
  await chooseOption(adminPage, "Team", "South");
  await pressButton(adminPage, "Save");

  await expect(managerPage.getByText("Harbour Kiosk")).toHaveCount(0);
  await openTab(managerPage, "Customers");
  await expect(managerPage.getByRole("button", { name: "South Market" })).toBeVisible();
});

test("a handed-over customer leaves the connected owner's list", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, owner);
  await openTab(page, "Customers");
  await expect(page.getByRole("button", { name: "Harbour Kiosk" })).toBeVisible();

  await handOverEverything(server);

  await expect(page.getByText("Add your first customer.")).toBeVisible();
});

test("after a handover, a queued visit counts for its rep and a queued draft goes to the recipient", async ({
  server,
  openPhone,
}) => {
  const page = await queueVisitAndDraft(server, openPhone);
  await handOverEverything(server);

  await setNetwork(page, "online");

  await expect
    .poll(() => server.listRecords("visits"))
    .toMatchObject([{ status: "completed", rep_id: owner.id }]);
  await expect.poll(() => server.listRecords("orders")).toMatchObject([{ rep_id: recipient.id }]);
});

test("after a change of team, queued work arrives in the new team", async ({ server, openPhone }) => {
  const page = await queueVisitAndDraft(server, openPhone);
  await server.callFunction(admin, "updateUser", {
    user_id: owner.id,
    full_name: owner.full_name,
    role: "rep",
    team_id: "south",
  });

  await setNetwork(page, "online");

  await expect
    .poll(() => server.listRecords("visits"))
    .toMatchObject([{ status: "completed", team_id: "south" }]);
  await expect.poll(() => server.listRecords("orders")).toMatchObject([{ team_id: "south" }]);
});
