import { buildProduct } from "../support/records";
import { expect, pressButton, setNetwork, signInAtPath, test } from "./support";

async function openProducts(server, openPhone) {
  return signInAtPath(await openPhone(), await server.createUser({ role: "admin" }), "/admin/products");
}

async function fillNewProduct(page, sku) {
  await pressButton(page, "Add product");
  await page.getByLabel("Name", { exact: true }).fill("Oat drink");
  await page.getByLabel("SKU", { exact: true }).fill(sku);
  await page.getByLabel("Unit", { exact: true }).fill("case");
  await page.getByLabel("Unit price").fill("12,99");
}

test("an admin adds a product and edits its price", async ({ server, openPhone }) => {
  const page = await openProducts(server, openPhone);

  await fillNewProduct(page, "DRK-240");
  await pressButton(page, "Save");
  await pressButton(page, "Oat drink DRK-240 · case $12.99");
  await page.getByLabel("Unit price").fill("1,234.50");
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: "Oat drink" })).toContainText("$1,234.50");
});

test("a SKU that is taken is refused beside its field", async ({ server, openPhone }) => {
  await server.insertRecord("products", buildProduct({ sku: "DRK-240" }));
  const page = await openProducts(server, openPhone);

  await fillNewProduct(page, "drk-240");
  await pressButton(page, "Save");

  await expect(page.getByRole("group", { name: "Product" }).getByRole("alert")).toContainText(
    "already has this SKU",
  );
});

test("a product that cannot be saved offline keeps what was typed", async ({ server, openPhone }) => {
  const page = await openProducts(server, openPhone);
  await fillNewProduct(page, "DRK-240");

  await setNetwork(page, "offline");
  await pressButton(page, "Save");

  await expect(page.getByText("This needs a connection.")).toBeVisible();
  await expect(page.getByLabel("SKU", { exact: true })).toHaveValue("DRK-240");
});

test("an admin archives a product and restores it", async ({ server, openPhone }) => {
  const product = await server.insertRecord("products", buildProduct());
  const page = await openProducts(server, openPhone);
  const productRow = page.getByRole("button", { name: product.name });

  await productRow.click();
  await pressButton(page, "Archive product");
  await pressButton(page.getByRole("dialog"), "Archive");
  await expect(page.getByText("No products yet")).toBeVisible();

  await page.getByRole("radio", { name: "Archived" }).click();
  await productRow.click();
  await pressButton(page, "Restore product");
  await page.getByRole("radio", { name: "Active" }).click();
  await expect(productRow).toBeVisible();
});
