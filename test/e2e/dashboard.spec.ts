import { getRelativeMonth } from "../support/dates";
import { buildCustomer, buildLine, buildProduct, buildSubmittedOrder, buildVisit } from "../support/records";
import { buildTarget } from "../support/targets";
import { fillOrderForm, submitOrder } from "./steps/sales";
import { endVisit, startVisit } from "./steps/visits";
import {
  chooseOption,
  expect,
  getButton,
  openTab,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  test,
} from "./support";

function buildSale(rep, customerName, total, fields = {}) {
  const lines = [buildLine(buildProduct({ unit_price: total }))];
  return buildSubmittedOrder(rep, buildCustomer(rep, { name: customerName }), { lines, ...fields });
}

const getTile = (page, name) => page.getByRole("group", { name });

test("check 8: the team total updates on an open dashboard when a rep submits an order", async ({
  server,
  openPhone,
}) => {
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep, { created_by: null }));
  await server.insertRecord("products", buildProduct());
  const managerPage = await openPhone();
  await signIn(managerPage, await server.createUser({ role: "manager" }));
  await expect(getButton(managerPage, /Booked in/)).toContainText("$0.00");
  await expect(managerPage.getByText("No activity yet today.")).toBeVisible();

  const repPage = await openPhone();
  await signIn(repPage, rep);
  await fillOrderForm(repPage, customer.name, "Espresso beans");
  await submitOrder(repPage);

  await expect(getButton(managerPage, /Booked in/)).toContainText("$100.00");
  await expect(getButton(managerPage, /Booked today/)).toContainText("$100.00");
  await expect(getButton(managerPage, /Review 1 order/)).toContainText("$100.00");
  await expect(managerPage.getByText("No activity yet today.")).toBeHidden();
});

test("a finished visit moves an open dashboard", async ({ server, openPhone }) => {
  const rep = await server.createUser({ full_name: "Ana Ruiz" });
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  await server.insertRecord("visits", buildVisit(rep, customer));
  const managerPage = await openPhone();
  await signIn(managerPage, await server.createUser({ role: "manager" }));
  await expect(getTile(managerPage, "Visits today")).toContainText("1 planned");
  const repPage = await openPhone();
  await signIn(repPage, rep);
  await restartApp(repPage, `/customers/${customer.id}`);

  await startVisit(repPage);
  await expect(getTile(managerPage, "Visits today")).toContainText("1 in progress");
  await endVisit(repPage, "Order taken");

  await expect(getTile(managerPage, "Visits today")).toContainText("1 completed");
  await expect(getButton(managerPage, /Visits with an order/)).toContainText("100%");
  await pressButton(managerPage, "See by rep");
  await getButton(managerPage, /Ana Ruiz Last activity.*1 of 1 done/).click();
  await expect(getButton(managerPage, /Corner Shop/)).toContainText("Completed");
});

test.describe("when North sold 100 and South sold 900", () => {
  test.beforeEach(async ({ server }) => {
    const northRep = await server.createUser({ full_name: "Ana Ruiz" });
    const southRep = await server.createUser({ full_name: "Ben Cole", team_id: "south" });
    await server.insertRecords("targets", [buildTarget(northRep, 40_000), buildTarget(southRep, 90_000)]);
    await server.insertRecords("orders", [
      buildSale(northRep, "Harbour Deli", 10_000, { status: "approved" }),
      buildSale(southRep, "Valley Market", 90_000, { status: "approved" }),
    ]);
  });

  test("North's manager finds only the 100", async ({ server, openPhone }) => {
    const page = await openPhone();
    await signIn(page, await server.createUser({ role: "manager" }));

    await expect(getButton(page, /Booked in/)).toContainText("$100.00");
    await expect(getButton(page, /Ana Ruiz/)).toContainText("25% of target");
    await expect(getTile(page, /target$/)).toContainText("of $400.00");
    await getButton(page, /Booked in/).click();
    await expect(getButton(page, /Harbour Deli/)).toBeVisible();
    await expect(page.getByText(/Ben Cole|Valley Market|\$900/)).toHaveCount(0);
  });

  test("an admin sees the company and picks a team", async ({ server, openPhone }) => {
    const page = await openPhone();
    await signIn(page, await server.createUser({ role: "admin" }));
    await expect(getButton(page, /Booked in/)).toContainText("$1,000.00");
    await expect(getButton(page, /1 Ben Cole/)).toContainText("100% of target");

    await chooseOption(page, "Team", "South");

    await expect(getButton(page, /Booked in/)).toContainText("$900.00");
    await expect(getTile(page, /target$/)).toContainText("Target reached");
    await expect(getButton(page, /Ana Ruiz/)).toBeHidden();
  });
});

test("a day of an earlier month's chart shows its value and opens its orders", async ({
  server,
  openPhone,
}) => {
  const rep = await server.createUser();
  await server.insertRecords("orders", [
    buildSale(rep, "Harbour Deli", 10_000, {
      submitted_at: Date.parse(`${getRelativeMonth(-1)}-10T23:59:30Z`),
    }),
    buildSale(rep, "Valley Market", 5_000, {
      submitted_at: Date.parse(`${getRelativeMonth(-1)}-11T00:00:00Z`),
    }),
  ]);
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));

  await pressButton(page, "Previous month");
  await getButton(page, /^10 .*: \$100\.00/).click();
  await getButton(getTile(page, "Revenue by day"), /^\$100\.00.*1 order/).click();

  await expect(getButton(page, /Harbour Deli/)).toBeVisible();
  await expect(getButton(page, /Valley Market/)).toBeHidden();
});

test("the dashboard says when it is not live", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  await setNetwork(page, "offline");
  await expect(page.getByText("Reconnecting")).toBeVisible();

  await setNetwork(page, "online");
  await expect(page.getByText("Live", { exact: true })).toBeVisible();
});

test("the admin of an empty company is pointed to Admin", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "admin" }));

  await pressButton(page, "Start setup");
  await pressButton(page, /^Targets/);

  await expect(page.getByText("Invite your reps first")).toBeVisible();
});

test.describe("a rep's Home", () => {
  test("counts approved and delivered orders towards a target that is set while it is open", async ({
    server,
    openPhone,
  }) => {
    const rep = await server.createUser();
    await server.insertRecords("orders", [
      buildSale(rep, "Harbour Deli", 20_000, { status: "approved" }),
      buildSale(rep, "Harbour Deli", 8_000, { status: "delivered" }),
      buildSale(rep, "Harbour Deli", 5_000),
      buildSale(rep, "Harbour Deli", 40_000, { status: "rejected" }),
    ]);
    const page = await openPhone();
    await signIn(page, rep);
    await expect(getTile(page, /target$/)).toContainText("No target set");

    await server.insertRecord("targets", buildTarget(rep, 100_000));

    await expect(getTile(page, /target$/)).toContainText(
      /\$280\.00.*28%.*of \$1,000\.00.*\$50\.00 awaiting approval/,
    );
  });

  test("shows the reason of a recent rejection only", async ({ server, openPhone }) => {
    const rep = await server.createUser();
    await server.insertRecords("orders", [
      buildSale(rep, "Harbour Deli", 100, {
        status: "rejected",
        reject_reason: "Wrong price",
        decided_at: Date.now(),
      }),
      buildSale(rep, "Valley Market", 100, {
        status: "rejected",
        reject_reason: "No credit",
        decided_at: Date.parse(getRelativeMonth(-1)),
      }),
    ]);
    const page = await openPhone();

    await signIn(page, rep);

    await expect(getTile(page, "Rejected orders")).toContainText("Wrong price");
    await expect(page.getByText("No credit")).toBeHidden();
  });

  test("counts an unsent visit as activity", async ({ server, openPhone }) => {
    const rep = await server.createUser();
    await server.insertRecord("customers", buildCustomer(rep, { created_by: null }));
    const page = await openPhone();
    await signIn(page, rep);
    await expect(page.getByText("No activity yet today.")).toBeVisible();
    await openTab(page, "Customers");
    await getButton(page, /Corner Shop/).click();
    await setNetwork(page, "offline");

    await startVisit(page);

    await expect(page.getByText("No activity yet today.")).toHaveCount(0);
  });

  test("opens offline in a new month, with that month's target", async ({ server, openPhone }) => {
    const rep = await server.createUser();
    const target = await server.insertRecord("targets", buildTarget(rep, 7_654_321, getRelativeMonth(1)));
    const page = await openPhone();
    await signIn(page, rep);
    await expect(getTile(page, /target$/)).toContainText("No target set");
    await expect
      .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
      .toContain(`${target.amount}`);
    await setNetwork(page, "offline");

    await page.clock.setSystemTime(new Date(`${target.month}-01T08:00:00Z`));
    await restartApp(page);

    await expect(getTile(page, /target$/)).toContainText("of $76,543.21");
    await expect(page.getByText("No activity yet today.")).toBeVisible();
  });
});
