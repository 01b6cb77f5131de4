import { expect, type Page } from "@playwright/test";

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
