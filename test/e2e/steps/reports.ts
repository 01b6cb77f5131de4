import type { Page } from "@playwright/test";
import { parseCsv } from "../../support/reports";
import type { TestUser } from "../../support/test-server";
import { confirmPicker, getButton, openTab, pressButton, readSharedCsv, signIn } from "../support";

export async function openReports(page: Page, user: TestUser) {
  await signIn(page, user);
  await openTab(page, "Reports");
  return page;
}

/** `name` is "row, column: value". */
export function getCell(page: Page, name: string) {
  return page.getByLabel(name, { exact: true });
}

export async function chooseDate(page: Page, label: "From" | "To", day: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await confirmPicker(page, day);
}

export async function shareCsv(page: Page, name: string) {
  await pressButton(page, "Share as CSV");
  const { text } = await readSharedCsv(getButton(page.getByRole("dialog"), name));
  return parseCsv(text);
}
