import { expect, type Page } from "@playwright/test";
import { confirmDialog, getButton, getTextbox, openTab, pressButton } from "../support";

export async function fillCustomerForm(page: Page, name: string, phone: string) {
  await openTab(page, "Customers");
  await pressButton(page, "Add customer");
  await getTextbox(page, "Name").fill(name);
  await getTextbox(page, "Phone").fill(phone);
}

export async function addCustomer(page: Page, name: string, phone: string) {
  await fillCustomerForm(page, name, phone);
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name })).toBeVisible();
}

export async function openCustomer(page: Page, name: string) {
  await openTab(page, "Customers");
  await page.getByRole("button", { name }).click();
}

export async function addProducts(page: Page, ...productNames: string[]) {
  await pressButton(page, "Add products");
  for (const name of productNames) await page.getByRole("checkbox", { name }).click();
  await pressButton(page, /^Add \d+ products?$/);
}

export async function chooseCustomer(page: Page, customerName: string) {
  await pressButton(page, /^Customer:/);
  await page.getByRole("dialog").getByRole("button", { name: customerName }).click();
}

export async function fillOrderForm(page: Page, customerName: string, ...productNames: string[]) {
  await openTab(page, "Orders");
  await pressButton(page, "New order");
  await chooseCustomer(page, customerName);
  await addProducts(page, ...productNames);
}

export async function saveDraft(page: Page) {
  await pressButton(page, "Save draft");
  await expect(getButton(page, "Save draft")).toBeHidden();
}

export async function submitOrder(page: Page) {
  await pressButton(page, "Submit");
  await confirmDialog(page, "Submit");
}

export function getLine(page: Page, productName: string) {
  return page.getByRole("group", { name: productName, exact: true });
}

export function getOrderTotal(page: Page) {
  return page.getByRole("group", { name: "Total", exact: true });
}

/** Waits until the working set has been downloaded. */
export async function waitForWorkingSet(page: Page) {
  await expect(page.getByText("Getting ready to work offline")).toBeHidden();
}
