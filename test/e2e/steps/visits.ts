import { expect, type Page } from "@playwright/test";
import { buildCustomer, buildProduct } from "../../support/records";
import type { TestServer } from "../../support/test-server";

/** A rep whose customer "Corner Shop" has a last order to repeat. */
export async function createRepWithCustomers(server: TestServer) {
  const rep = await server.createUser({ full_name: "Rita Rep" });
  const product = await server.insertRecord("products", buildProduct());
  const lines = [{ product_id: product.id, qty: 2, discount_pct: 0 }];
  const shop = buildCustomer(rep, { last_order: { id: "last", submitted_at: Date.now(), lines } });
  const deli = buildCustomer(rep, { name: "Mill Deli" });
  await server.insertRecords("customers", [shop, deli]);
  return { rep, shop, deli };
}

/** From the customer's screen to the running visit. */
export async function startVisit(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Start visit", exact: true }).click();
  await expect(page.getByRole("button", { name: "End visit" })).toBeVisible();
}

/** From the running visit to the customer's screen. Without `outcome`, the selected one is kept. */
export async function endVisit(page: Page, outcome?: string): Promise<void> {
  if (outcome) await page.getByRole("radio", { name: outcome }).click();
  await page.getByRole("button", { name: "End visit" }).click();
  await expect(page.getByRole("heading", { name: "Customer", exact: true })).toBeVisible();
}
