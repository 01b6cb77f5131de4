import { buildCustomer, buildLine, buildOrder, buildProduct } from "../support/records";
import {
  fillOrderForm,
  getLine,
  getOrderTotal,
  openCustomer,
  saveDraft,
  submitOrder,
  waitForWorkingSet,
} from "./steps/sales";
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

const beans = buildProduct({ name: "Espresso beans", unit_price: 10_000 });
const oats = buildProduct({ name: "Oat drink", unit_price: 5_000 });
let rep, customer, page;

test.beforeEach(async ({ server, openPhone }) => {
  rep = await server.createUser();
  const lines = [{ product_id: oats.id, qty: 4, discount_pct: 10 }];
  customer = await server.insertRecord(
    "customers",
    buildCustomer(rep, { last_order: { id: "earlier", submitted_at: Date.now(), lines } }),
  );
  await server.insertRecords("products", [beans, oats]);
  page = await openPhone();
  await signIn(page, rep);
});

async function openDraft(server) {
  const draft = await server.insertRecord(
    "orders",
    buildOrder(rep, customer, { lines: [buildLine(beans), buildLine(oats)] }),
  );
  await openTab(page, "Orders");
  await pressButton(page, /Corner Shop/);
  return draft;
}

test("check 6: 3 × 100.00 at 10% off and 1 × 50.00 total 320.00, and submitting locks the lines", async ({
  server,
}) => {
  await fillOrderForm(page, customer.name, beans.name, oats.name);
  await pressButton(getLine(page, beans.name), "One more");
  await pressButton(getLine(page, beans.name), "One more");
  await getTextbox(getLine(page, beans.name), "Discount").fill("10");
  await expect(getOrderTotal(page)).toContainText("$320.00");

  await submitOrder(page);

  await expect(page.getByRole("heading", { name: /^ORD-\d{6}-0001$/ })).toBeVisible();
  await expect(getVisibleText(page, "Submitted")).toBeVisible();
  await expect(getButton(page, "Edit")).toBeHidden();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  expect(await server.listRecords("orders")).toMatchObject([{ status: "submitted", total: 32_000 }]);
});

test("check 10: a draft made offline shows with the banner, and reaches the server on reconnection", async ({
  server,
}) => {
  await waitForWorkingSet(page);
  await setNetwork(page, "offline");

  await fillOrderForm(page, customer.name, beans.name);
  await saveDraft(page);

  await expect(getVisibleText(page, "Offline – changes will sync")).toBeVisible();
  await expect(getButton(page, /Corner Shop/)).toContainText(/Not sent yet.*Draft/);
  expect(await server.listRecords("orders")).toEqual([]);

  await setNetwork(page, "online");
  await expect.poll(() => server.listRecords("orders")).toMatchObject([{ status: "draft", total: 10_000 }]);
  await expect(getVisibleText(page, "Not sent yet")).toBeHidden();
});

test("a discount above 20% blocks saving", async () => {
  await fillOrderForm(page, customer.name, beans.name);

  await getTextbox(page, "Discount").fill("25");
  await pressButton(page, "Save draft");
  await expect(getVisibleText(page, /Enter a discount from 0 to 20%/)).toBeVisible();

  await getTextbox(page, "Discount").fill("12,5");
  await expect(getOrderTotal(page)).toContainText("$87.50");
});

test("an order needs a line", async () => {
  await openCustomer(page, "Corner Shop");
  await pressButton(page, "New order");

  await pressButton(page, "Submit");

  await expect(getVisibleText(page, "Add at least one product.")).toBeVisible();
});

test("a draft can be edited", async ({ server }) => {
  const draft = await openDraft(server);

  await pressButton(page, "Edit");
  await pressButton(getLine(page, beans.name), "Remove product");
  await saveDraft(page);

  await expect(getOrderTotal(page)).toContainText("$50.00");
  await expect.poll(() => server.getRecord("orders", draft.id)).toMatchObject({ total: 5_000 });
});

test("a draft can be deleted", async ({ server }) => {
  await openDraft(server);

  await pressButton(page, "Delete draft");
  await confirmDialog(page, "Delete");

  await expect(getVisibleText(page, "No orders here")).toBeVisible();
  await expect.poll(() => server.listRecords("orders")).toEqual([]);
});

test("a changed price stops the submission until the new total is confirmed", async ({ server }) => {
  const draft = await openDraft(server);
  await server.insertRecord("products", { ...beans, unit_price: 11_000 });

  await submitOrder(page);
  await expect(getVisibleText(page, "Espresso beans now costs $110.00 instead of $100.00.")).toBeVisible();
  expect(await server.getRecord("orders", draft.id)).toMatchObject({ status: "draft" });

  await confirmDialog(page, "Submit new total");
  await expect
    .poll(() => server.getRecord("orders", draft.id))
    .toMatchObject({ status: "submitted", total: 16_000 });
});

test("the last order is submitted again in three taps, at today's price", async ({ server }) => {
  await server.insertRecord("products", { ...oats, unit_price: 6_000 });
  await openCustomer(page, "Corner Shop");

  await pressButton(page, "Repeat last order");
  await submitOrder(page);

  await expect
    .poll(() => server.listRecords("orders"))
    .toMatchObject([{ status: "submitted", total: 21_600 }]);
});

test("repeating an order names the products that are gone", async ({ server }) => {
  await server.insertRecord("products", { ...oats, active: false });
  await openCustomer(page, "Corner Shop");

  await pressButton(page, "Repeat last order");

  await expect(getVisibleText(page, "Oat drink is no longer sold and is left out.")).toBeVisible();
});

test("the picker lists what the customer last bought first", async () => {
  await openCustomer(page, "Corner Shop");
  await pressButton(page, "New order");

  await pressButton(page, "Add products");

  await expect(page.getByRole("checkbox")).toHaveText([/Oat drink/, /Espresso beans/]);
});

test("a half-written order survives the app being killed", async () => {
  await fillOrderForm(page, customer.name, beans.name);
  await getTextbox(page, "Quantity").fill("7");
  await expect(getOrderTotal(page)).toContainText("$700.00");

  await restartApp(page);
  await pressButton(page.getByRole("group", { name: "Unfinished order" }), /Corner Shop/);
  await expect(getOrderTotal(page)).toContainText("$700.00");

  await saveDraft(page);
  await expect(page.getByRole("group", { name: "Unfinished order" })).toBeHidden();
});
