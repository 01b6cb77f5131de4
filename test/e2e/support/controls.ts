import type { Locator, Page } from "@playwright/test";

/** A string must be the button's whole name. */
export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

/** Opens the select labelled `label` and picks an option from its sheet. */
export async function chooseOption(page: Page, label: string, optionName: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole("dialog", { name: label }).getByRole("radio", { name: optionName }).click();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string) {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Screens below the top one stay in the DOM, so a plain text locator can match hidden elements. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function confirmDialog(page: Page, buttonName: string) {
  return getButton(page.getByRole("dialog"), buttonName).click();
}
