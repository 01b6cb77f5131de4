import { range } from "es-toolkit";
import { testCallableAccess } from "../support/callable-table";
import { setUpTestServer } from "../support/jest-server";
import { buildProduct } from "../support/records";

const server = setUpTestServer();
const FIELDS = { sku: "COF-106", name: "Espresso beans", unit: "case", unit_price: 10_000 };

let admin;
beforeEach(async () => {
  admin = await server.createUser({ role: "admin" });
});

function saveProduct(productId, fields = {}) {
  return server.callFunction(admin, "saveProduct", { product_id: productId, ...FIELDS, ...fields });
}

testCallableAccess(server, [
  { name: "saveProduct", arrangeInput: () => ({ ...FIELDS, product_id: "first" }), allowed: ["admin"] },
  {
    name: "setProductActive",
    arrangeInput: async () => ({
      product_id: (await server.insertRecord("products", buildProduct())).id,
      active: false,
    }),
    allowed: ["admin"],
  },
]);

describe("saveProduct", () => {
  test("creates one active product when it is repeated", async () => {
    await saveProduct("first");
    await saveProduct("first");

    expect(await server.listRecords("products")).toEqual([{ id: "first", active: true, ...FIELDS }]);
  });

  test("leaves an edited product archived", async () => {
    const product = await server.insertRecord("products", buildProduct({ active: false }));

    await saveProduct(product.id);

    expect(await server.getRecord("products", product.id)).toEqual({ ...product, ...FIELDS });
  });

  test("refuses another product's SKU in any case, also when that product is archived", async () => {
    await server.insertRecord("products", buildProduct({ sku: "cof-106", active: false }));

    await expect(saveProduct("second")).rejects.toMatchObject({ reason: "sku_taken" });
  });

  test("accepts a SKU that its product gave up", async () => {
    await saveProduct("first");
    await saveProduct("first", { sku: "COF-107" });

    await expect(saveProduct("second")).resolves.toMatchObject({ sku: "COF-106" });
  });

  test("gives a SKU to one of several concurrent saves", async () => {
    const results = await Promise.allSettled(range(4).map((index) => saveProduct(`product-${index}`)));

    const refusals = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason.reason);
    expect(refusals).toEqual(["sku_taken", "sku_taken", "sku_taken"]);
    expect(await server.listRecords("products")).toHaveLength(1);
  });

  test("refuses a negative price", async () => {
    await expect(saveProduct("first", { unit_price: -1 })).rejects.toMatchObject({ reason: "invalid_input" });
  });
});

describe("setProductActive", () => {
  test.each([false, true])("sets active to %s", async (active) => {
    const product = await server.insertRecord("products", buildProduct({ active: !active }));

    await server.callFunction(admin, "setProductActive", { product_id: product.id, active });

    expect(await server.getRecord("products", product.id)).toEqual({ ...product, active });
  });

  test("refuses an unknown product", async () => {
    const call = server.callFunction(admin, "setProductActive", { product_id: "unknown", active: false });

    await expect(call).rejects.toMatchObject({ reason: "not_found" });
  });
});
