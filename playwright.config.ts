import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { clamp } from "es-toolkit";
import { getLaunchOptions, PHONE_VIEWPORT } from "./test/e2e/support/chromium";
import { SHARED_SUITE_PATH } from "./test/emulator/shared-suite";

/** Each worker starts an emulator suite, which needs about 2 GB. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/global-setup.ts",
  workers: existsSync(SHARED_SUITE_PATH)
    ? 1
    : clamp(Math.floor(availableParallelism() / 2), 1, MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    navigationTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
