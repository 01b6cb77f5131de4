import { sumFigures } from "@domain";
import { updateFigures } from "../../functions/src/figures/update-figures";
import { submitOrder } from "../../functions/src/orders/submit-order";
import { buildCallContext } from "../support/callable-table";
import { setUpServerWithoutTriggers } from "../support/jest-server";
import { buildCustomer, buildLine, buildOrder, buildProduct, buildProfile } from "../support/records";

const server = setUpServerWithoutTriggers();
const DAY = "2027-01-07";
const rep = buildProfile();

/** Submits a new order of 100.00, and returns the write that its trigger would get. */
async function submitNewOrder() {
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const product = await server.insertRecord("products", buildProduct({ unit_price: 10_000 }));
  const draft = await server.insertRecord(
    "orders",
    buildOrder(rep, customer, { lines: [buildLine(product)] }),
  );
  const input = { order_id: draft.id, revision: draft.revision, total: draft.total };
  const { order } = await submitOrder(input, buildCallContext(server, rep, Date.parse(DAY)));
  return { collection: "orders", id: order.id, before: draft, after: order, commitTime: null };
}

async function getDayTotals() {
  return sumFigures(await server.listRecords("figures"), { from: DAY, to: DAY });
}

test("submitted orders count before their triggers have run", async () => {
  await submitNewOrder();
  await submitNewOrder();

  expect(await getDayTotals()).toMatchObject({ awaiting_order_count: 2, awaiting_amount: 20_000 });
});

test("submits that race with triggers are each counted once", async () => {
  await Promise.all(
    Array.from({ length: 12 }, async () => updateFigures(server.database, await submitNewOrder())),
  );

  expect(await getDayTotals()).toMatchObject({ awaiting_order_count: 12, awaiting_amount: 120_000 });
});
