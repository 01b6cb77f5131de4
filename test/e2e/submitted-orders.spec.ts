import { buildCustomer, buildLine, buildProduct, buildSubmittedOrder } from "../support/records";
import { saveDraft } from "./steps/sales";
import {
  confirmDialog,
  expect,
  getSharedPdf,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
  test,
} from "./support";

const product = buildProduct({ name: "Beans <b>strong</b>" });
let rep, manager, order;

test.beforeEach(async ({ server }) => {
  rep = await server.createUser();
  manager = await server.createUser({ role: "manager", full_name: "Jonas Tveit" });
  const customer = await server.insertRecord("customers", buildCustomer(rep, { name: "Fig & Pepper" }));
  await server.insertRecord("products", product);
  order = await server.insertRecord(
    "orders",
    buildSubmittedOrder(rep, customer, { lines: [buildLine(product, 2)] }),
  );
});

async function openOrder(openPhone, user) {
  const page = await openPhone();
  await signIn(page, user);
  await openTab(page, "Orders");
  await pressButton(page, /Fig & Pepper/);
  return page;
}

test("check 7: rejecting needs a reason, which the rep sees", async ({ server, openPhone }) => {
  const page = await openOrder(openPhone, manager);

  await pressButton(page, "Reject");
  await confirmDialog(page, "Reject");
  await expect(getVisibleText(page, "Give a reason of at least 5 characters.")).toBeVisible();
  expect(await server.getRecord("orders", order.id)).toMatchObject({ status: "submitted" });

  await getTextbox(page, "Reason").fill("Wrong price");
  await confirmDialog(page, "Reject");
  await expect(getVisibleText(page, "Rejected")).toBeVisible();

  const repPage = await openOrder(openPhone, rep);
  await expect(getVisibleText(repPage, "Wrong price")).toBeVisible();
});

test("an approval appears in the order's history", async ({ openPhone }) => {
  const page = await openOrder(openPhone, manager);

  await pressButton(page, "Approve");

  await expect(getVisibleText(page, "Approved by Jonas Tveit")).toBeVisible();
});

test("an admin marks an approved order delivered", async ({ server, openPhone }) => {
  const page = await openOrder(openPhone, await server.createUser({ role: "admin" }));
  await pressButton(page, "Approve");

  await pressButton(page, "Mark delivered");
  await confirmDialog(page, "Mark delivered");

  await expect(getVisibleText(page, "Delivered")).toBeVisible();
});

test("a reported mistake prefills the manager's reason", async ({ openPhone }) => {
  const repPage = await openOrder(openPhone, rep);
  await pressButton(repPage, "Report a mistake");
  await getTextbox(repPage, "What is wrong?").fill("Should be 20 cases");
  await confirmDialog(repPage, "Send note");
  await expect(getVisibleText(repPage, "Mistake reported")).toBeVisible();

  const managerPage = await openOrder(openPhone, manager);
  await pressButton(managerPage, "Reject");

  await expect(getTextbox(managerPage, "Reason")).toHaveValue("Should be 20 cases");
});

test("a rejected order is copied into a new draft", async ({ server, openPhone }) => {
  await server.callFunction(manager, "rejectOrder", { order_id: order.id, reason: "Wrong price" });
  const page = await openOrder(openPhone, rep);

  await pressButton(page, "Copy to new draft");
  await saveDraft(page);

  await expect
    .poll(() => server.listRecords("orders", ["status", "==", "draft"]))
    .toMatchObject([{ lines: order.lines, number: null }]);
});

test("the PDF confirmation escapes users' text", async ({ openPhone }) => {
  const page = await openOrder(openPhone, rep);

  await pressButton(page, "Share as PDF");

  const document = getSharedPdf(page);
  await expect(document.getByText(`Order confirmation ${order.number}`)).toBeAttached();
  await expect(document.getByText("Beans <b>strong</b>")).toBeAttached();
});
