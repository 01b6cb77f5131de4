import { expect, type Page } from "@playwright/test";
import type { Conditions, LocationCondition, NetworkCondition } from "../../../dev/stand-ins/conditions";
import type { TestUser } from "../../support/test-server";
import { allowConsoleErrors } from "./console-errors";
import { waitUntilLoaded } from "./screens";
import { waitForStorageWrites } from "./storage";

/** The first sign-in of a run waits for a function's cold start. */
const SIGN_IN_TIMEOUT_MS = 45_000;

/** What Chromium and Firestore log when requests fail or are interrupted. */
const CONNECTION_ERRORS = [/about:unreachable/, /Could not reach Cloud Firestore backend/, /cleardot\.gif/];

type Credentials = Pick<TestUser, "email" | "password">;

export async function submitCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByLabel("Work e-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function signIn(page: Page, user: Credentials): Promise<void> {
  await submitCredentials(page, user);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible({ timeout: SIGN_IN_TIMEOUT_MS });
  // The emulator can miss a write that races with the start of a listener.
  await waitUntilLoaded(page);
  await waitForStorageWrites(page);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** A cold start at the link `path`. The session, the storage and the network condition persist. */
export async function restartApp(page: Page, path = "/"): Promise<void> {
  allowConsoleErrors(page, ...CONNECTION_ERRORS);
  await waitForStorageWrites(page);
  await page.goto(path);
}

export async function signInAtPath(page: Page, user: Credentials, path: string): Promise<Page> {
  await signIn(page, user);
  await restartApp(page, path);
  return page;
}

async function setConditions(page: Page, conditions: Partial<Conditions>): Promise<void> {
  await page.evaluate((items) => {
    Object.assign(sessionStorage, items);
    window.dispatchEvent(new Event("storage"));
  }, conditions);
}

/** Every condition but "online" cuts the backend's traffic. The page itself can still reload. */
export async function setNetwork(page: Page, network: NetworkCondition): Promise<void> {
  allowConsoleErrors(page, ...CONNECTION_ERRORS);
  await setConditions(page, { network });
}

export async function setLocation(page: Page, location: LocationCondition): Promise<void> {
  await setConditions(page, { location });
}

/** Answers the open date or time picker. `value` is "2027-01-31" or "14:30". */
export async function confirmPicker(page: Page, value: string): Promise<void> {
  const picker = page.locator("dialog[open]");
  await picker.getByLabel(/^(Date|Time)$/).fill(value);
  await picker.getByRole("button", { name: "OK" }).click();
}
