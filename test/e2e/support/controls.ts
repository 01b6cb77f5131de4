import type { Locator, Page } from "@playwright/test";

/** A string must be the button's whole name. */
export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole("button", { name, exact: true }).click();
}

/** Opens the select labelled `label` and picks an option from its sheet. */
export async function chooseOption(page: Page, label: string, optionName: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole("dialog", { name: label }).getByRole("radio", { name: optionName }).click();
}
