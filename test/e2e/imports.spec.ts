import { readFileSync, writeFileSync } from "node:fs";
import { range } from "es-toolkit";
import { MAX_IMPORT_BYTES, MAX_IMPORT_CHUNK_SIZE } from "@domain";
import { buildProduct } from "../support/records";
import {
  allowConsoleErrors,
  chooseOption,
  expect,
  getButton,
  pickFile,
  pressButton,
  readSharedCsv,
  restartApp,
  signInAtPath,
  test,
} from "./support";

const readSample = (kind) => readFileSync(`test/fixtures/imports/${kind}.csv`);
const chooseFile = (page, content) => pickFile(getButton(page, "Choose file"), "list.csv", content);

async function openImport(server, openPhone, kind) {
  return signInAtPath(await openPhone(), await server.createUser({ role: "admin" }), `/admin/import/${kind}`);
}

async function finishImport(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.getByText("Import finished")).toBeVisible();
}

test("the preview lists added, changed and skipped products, and the run writes them", async ({
  server,
  openPhone,
}) => {
  await server.insertRecord("products", buildProduct({ sku: "A", name: "Tea", unit_price: 200 }));
  const page = await openImport(server, openPhone, "products");
  await chooseFile(page, "Spring prices\nSKU;NAME;PRICE\nA;Tea;2,50 €\n007;Milk;1,10 €\nB;Salt;");

  await page.getByLabel("Unit for new products").fill("bottle");
  await pressButton(page, "Preview");

  await expect(page.getByText("007 · bottle")).toBeVisible();
  await page.getByRole("radio", { name: "To change: 1" }).click();
  await expect(page.getByText("Unit price: $2.00 → $2.50")).toBeVisible();
  await page.getByRole("radio", { name: "To skip: 1" }).click();
  await expect(page.getByText("Unit price is missing.")).toBeVisible();

  await finishImport(page, "Import 2 rows");
  expect(await server.listRecords("products", ["unit_price", ">=", 0])).toMatchObject([
    { sku: "007", unit: "bottle", unit_price: 110 },
    { sku: "A", unit: "case", unit_price: 250 },
  ]);
});

test("problem rows are shared with their line and cause", async ({ server, openPhone }) => {
  const page = await openImport(server, openPhone, "customers");
  await chooseFile(page, "Name,Phone,Owner\nDeli,123,\nKiosk,0205550142,Nobody");
  await pressButton(page, "Preview");

  const { text } = await readSharedCsv(getButton(page, "Share problem rows"));

  expect(text.trim().split("\r\n")).toEqual([
    "Line,Problem,Name,Phone,Owner",
    '2,"Phone “123”: Enter 7 to 15 digits, with an optional + in front.",Deli,123,',
    "3,Owner “Nobody”: No active user has this e-mail or name. Add the user first.,Kiosk,0205550142,Nobody",
  ]);
});

test("a column with an unknown name is matched by hand", async ({ server, openPhone }) => {
  const page = await openImport(server, openPhone, "products");
  await chooseFile(page, "Tunnus,Name,Unit,Price\nA-1,Tea,box,2");
  await pressButton(page, "Preview");
  await expect(page.getByRole("group", { name: "Match the columns" })).toContainText("Choose a column.");

  await chooseOption(page, "SKU", "Tunnus");
  await pressButton(page, "Preview");

  await expect(page.getByText("A-1 · box")).toBeVisible();
});

test("customers get the owner that is chosen once, and a second import changes nothing", async ({
  server,
  openPhone,
}) => {
  const rep = await server.createUser({ full_name: "Maya Ortiz" });
  const page = await openImport(server, openPhone, "customers");
  await chooseFile(page, readSample("customers"));
  await chooseOption(page, "Owner of new customers", "Maya Ortiz");
  await pressButton(page, "Preview");
  await finishImport(page, "Import 4 rows");
  expect(await server.listRecords("customers", ["owner_id", "==", rep.id])).toHaveLength(4);

  await restartApp(page, "/admin/import/customers");
  await chooseFile(page, readSample("customers"));
  await pressButton(page, "Preview");

  await expect(page.getByText("4 rows are already up to date.")).toBeVisible();
});

test("imported users are invited only by Send invitations", async ({ server, openPhone }) => {
  const listProfiles = (invitation) => server.listRecords("profiles", ["invitation", "==", invitation]);
  const page = await openImport(server, openPhone, "users");
  await chooseFile(page, readSample("users"));
  await pressButton(page, "Preview");
  await finishImport(page, "Import 3 rows");
  expect(await listProfiles("unsent")).toHaveLength(3);

  await pressButton(page, "Send invitations");

  await expect.poll(() => listProfiles("sent")).toHaveLength(3);
});

test("an import continues after a lost reply, and adds no row twice", async ({ server, openPhone }) => {
  const rows = range(MAX_IMPORT_CHUNK_SIZE + 1).map((index) => `S${index},Tea,box,1`);
  const page = await openImport(server, openPhone, "products");
  await chooseFile(page, ["SKU,Name,Unit,Price", ...rows].join("\n"));
  await pressButton(page, "Preview");
  allowConsoleErrors(page, /ERR_CONNECTION_RESET/);
  await page.route("**/dispatchCallable", async (route) => {
    const { name, input } = route.request().postDataJSON().data;
    if (name !== "importRows" || input.rows.length > 1) return route.fallback();
    await route.fetch();
    return route.abort("connectionreset");
  });

  await pressButton(page, "Import 501 rows");
  await expect(page.getByText("The import stopped at 500 of 501")).toBeVisible();
  await page.unrouteAll();
  await finishImport(page, "Continue import");

  expect(await server.listRecords("products")).toHaveLength(rows.length);
});

test("a file over the size limit is refused", async ({ server, openPhone }, testInfo) => {
  // Playwright takes many seconds to transfer a buffer of this size, and none to pass a path.
  const filePath = testInfo.outputPath("large.csv");
  writeFileSync(filePath, new Uint8Array(MAX_IMPORT_BYTES + 1));
  const page = await openImport(server, openPhone, "products");
  page.once("filechooser", (chooser) => chooser.setFiles(filePath));

  await pressButton(page, "Choose file");

  await expect(page.getByRole("alert")).toContainText("larger than 20 MB. Split it");
});

test("a file that is not UTF-8 is refused, saying how to save it", async ({ server, openPhone }) => {
  const page = await openImport(server, openPhone, "products");

  await chooseFile(page, Buffer.from("SKU,Name\nA,Café", "latin1"));

  await expect(page.getByRole("alert")).toContainText("Line 2 is not UTF-8 text. In Excel");
});

test("the template is that of the chosen kind", async ({ server, openPhone }) => {
  const page = await openImport(server, openPhone, "products");

  await page.getByRole("radio", { name: "Users" }).click();

  expect(await readSharedCsv(getButton(page, "Share template"))).toEqual({
    name: "Users template.csv",
    text: "\uFEFFE-mail,Full name,Role,Team",
  });
});

test("a phone whose region writes decimal commas shares files with semicolons", async ({
  server,
  openPhone,
}) => {
  const admin = await server.createUser({ role: "admin" });
  const page = await signInAtPath(await openPhone({ locale: "de-DE" }), admin, "/admin/import/products");

  const { text } = await readSharedCsv(getButton(page, "Share template"));

  expect(text).toContain("SKU;Name;");
});
