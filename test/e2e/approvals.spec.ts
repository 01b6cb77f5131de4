import { DAY_MS } from "@domain";
import { buildCustomer, buildLine, buildProduct, buildSubmittedOrder } from "../support/records";
import { confirmDialog, expect, pressButton, signIn, test } from "./support";

function buildOrderFor(rep, customerName, fields = {}) {
  return buildSubmittedOrder(rep, buildCustomer(rep, { name: customerName }), fields);
}

async function openQueue(page, orderCount) {
  await page.getByRole("button", { name: `Review ${orderCount} orders` }).click();
}

async function requestApprovalOfAll(page) {
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await pressButton(page, "Approve");
}

test("the queue lists the orders of any month, oldest first", async ({ server, openPhone }) => {
  const rep = await server.createUser({ full_name: "Ana Ruiz" });
  await server.insertRecords("orders", [
    buildOrderFor(rep, "Harbour Deli", { lines: [buildLine(buildProduct(), 1, 12.5)] }),
    buildOrderFor(rep, "Valley Market", { submitted_at: Date.now() - 100 * DAY_MS }),
  ]);
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));
  await expect(page.getByRole("tab", { name: "Orders" })).toContainText("2");

  await openQueue(page, 2);

  await expect(page.getByRole("button", { name: "Ana Ruiz" })).toHaveText([
    /Valley Market.*\$100\.00.*No discount/,
    /Harbour Deli.*\$87\.50.*Up to 12\.5% off/,
  ]);
});

test("bulk approval leaves out a flagged order and the manager's own", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const manager = await server.createUser({ role: "manager" });
  await server.insertRecords("orders", [
    buildOrderFor(rep, "Harbour Deli", { id: "first" }),
    buildOrderFor(rep, "Valley Market", { id: "second" }),
    buildOrderFor(rep, "Quay Stores", { mistake_note: "Meant 2 cases" }),
    buildOrderFor(manager, "Canal Foods"),
  ]);
  const page = await openPhone();
  await signIn(page, manager);
  await openQueue(page, 4);
  await expect(page.getByRole("button", { name: "Quay Stores" })).toContainText("Meant 2 cases");

  await requestApprovalOfAll(page);
  await confirmDialog(page, "Approve");

  await expect(page.getByRole("dialog")).toContainText("2 of 2 approved");
  expect(await server.listRecords("orders", ["status", "==", "approved"])).toMatchObject([
    { id: "first" },
    { id: "second" },
  ]);
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await expect(page.getByRole("tab", { name: "Orders" })).toContainText("1");
});

test("an order that is flagged after it was selected is refused, with the reason", async ({
  server,
  openPhone,
}) => {
  const rep = await server.createUser();
  const order = buildOrderFor(rep, "Quay Stores");
  await server.insertRecords("orders", [buildOrderFor(rep, "Harbour Deli"), order]);
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));
  await openQueue(page, 2);
  await requestApprovalOfAll(page);

  await server.callFunction(rep, "reportOrderMistake", { order_id: order.id, note: "Meant 2 cases" });
  await confirmDialog(page, "Approve");

  await expect(page.getByRole("dialog")).toContainText(
    /1 of 2 approved.*Quay Stores.*reported a mistake.*Harbour Deli.*Approved/,
  );
  expect(await server.getRecord("orders", order.id)).toMatchObject({ status: "submitted" });
});
