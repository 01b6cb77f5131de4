import { countBy, range } from "es-toolkit";
import { MAX_IMPORT_CHUNK_SIZE, readImport } from "@domain";
import { testCallableAccess } from "../support/callable-table";
import { importFile, previewFile } from "../support/imports";
import { setUpTestServer } from "../support/jest-server";
import { buildProduct } from "../support/records";

const server = setUpTestServer();
const kind = "products";
const text = "SKU,Name,Unit,Price\n007,Tea,box,2.50";

let admin;
beforeEach(async () => {
  admin = await server.createUser({ role: "admin" });
});

const arrangeInput = () => ({ kind, rows: readImport(kind, text).rows, defaults: {} });
testCallableAccess(server, [
  { name: "previewImportRows", arrangeInput, allowed: ["admin"] },
  { name: "importRows", arrangeInput, allowed: ["admin"] },
]);

test("a preview writes nothing", async () => {
  const { preview } = await previewFile(server, admin, { kind, text });

  expect(preview).toMatchObject([{ line: 2, status: "added", label: "Tea" }]);
  expect(await server.listRecords("products")).toEqual([]);
});

test("a second import of a file changes nothing", async () => {
  await importFile(server, admin, { kind, text });

  expect(await importFile(server, admin, { kind, text })).toMatchObject([{ status: "unchanged" }]);
  expect(await server.listRecords("products")).toEqual([
    { id: expect.any(String), sku: "007", name: "Tea", unit: "box", unit_price: 250, active: true },
  ]);
});

test("a price list changes only the price", async () => {
  const product = await server.insertRecord("products", buildProduct({ sku: "A-1", active: false }));

  const preview = await importFile(server, admin, {
    kind,
    text: "SKU,Price\na-1,9",
    defaults: { unit: "kg" },
  });

  expect(preview).toMatchObject([{ changes: [{ field: "unit_price", from: 10_000, to: 900 }] }]);
  expect(await server.listRecords("products")).toEqual([{ ...product, unit_price: 900 }]);
});

test("a new product takes the default unit", async () => {
  await importFile(server, admin, { kind, text: "SKU,Name,Price\nA,Tea,2", defaults: { unit: "kg" } });

  expect(await server.listRecords("products")).toMatchObject([{ unit: "kg" }]);
});

test("a new product is skipped when the file has no prices", async () => {
  const preview = await importFile(server, admin, { kind, text: "SKU,Name,Unit\nA,Tea,box" });

  expect(preview).toEqual([{ line: 2, status: "skipped", field: "unit_price", cause: "required" }]);
  expect(await server.listRecords("products")).toEqual([]);
});

test("rows match products that lie far apart in a larger catalogue", async () => {
  await server.insertRecords(
    "products",
    range(10).map((index) => buildProduct({ sku: `S${index}` })),
  );

  const { preview } = await previewFile(server, admin, { kind, text: "SKU,Price\nS0,1\nS9,1" });

  expect(preview).toMatchObject([{ status: "changed" }, { status: "changed" }]);
});

test("overlapping runs add a product once", async () => {
  const { run } = await previewFile(server, admin, { kind, text });

  const outcomes = await Promise.all([run(), run()]);

  expect(countBy(outcomes.flat(), ({ status }) => status)).toEqual({ added: 1, unchanged: 1 });
  expect(await server.listRecords("products")).toHaveLength(1);
});

test("a SKU that the form saved after the preview is not duplicated", async () => {
  const { run } = await previewFile(server, admin, { kind, text });
  await server.callFunction(admin, "saveProduct", { ...buildProduct({ sku: "007" }), product_id: "typed" });

  await run();

  expect(await server.listRecords("products")).toMatchObject([{ id: "typed", name: "Tea" }]);
});

test("a product whose SKU was edited after the preview is left alone", async () => {
  const product = await server.insertRecord("products", buildProduct({ sku: "007" }));
  const { run } = await previewFile(server, admin, { kind, text });
  await server.callFunction(admin, "saveProduct", { ...product, product_id: product.id, sku: "008" });

  expect(await run()).toMatchObject([{ status: "added" }]);
  expect(await server.getRecord("products", product.id)).toEqual({ ...product, sku: "008" });
});

test("importing again after an interruption adds only the remaining rows", async () => {
  const rows = range(MAX_IMPORT_CHUNK_SIZE + 3).map((index) => `S${index},Tea,box,1`);
  const file = { kind, text: ["SKU,Name,Unit,Price", ...rows].join("\n") };
  const controller = new AbortController();
  const { run } = await previewFile(server, admin, file);
  await run({
    signal: controller.signal,
    onProgress: ({ outcomes }) => outcomes.length > 0 && controller.abort(),
  });

  const preview = await importFile(server, admin, file);

  expect(countBy(preview, ({ status }) => status)).toEqual({ unchanged: MAX_IMPORT_CHUNK_SIZE, added: 3 });
  expect(await server.listRecords("products")).toHaveLength(rows.length);
});

test.each([
  ["a fraction of a cent", [{ line: 2, sku: "A", unit_price: 0.5 }]],
  ["no key", [{ line: 2, name: "Tea" }]],
  [
    "a repeated key",
    [
      { line: 2, sku: "A" },
      { line: 3, sku: "a" },
    ],
  ],
])("the server refuses rows with %s", async (_, rows) => {
  const call = server.callFunction(admin, "importRows", { kind, rows, defaults: {} });

  await expect(call).rejects.toMatchObject({ reason: "invalid_input" });
});
