import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { assertQueriesAreIndexed } from "../../emulator/index-coverage";
import { acquireEmulators } from "../../emulator/shared-suite";
import { TestServer } from "../../support/test-server";
import { recordConsoleErrors } from "./console-errors";
import { serveWebBuild } from "./web-server";

const EMULATOR_START_TIMEOUT_MS = 240_000;
const NON_LOOPBACK_URL = /^https?:\/\/(?!127\.0\.0\.1[:/])/;

interface PhoneOptions extends Pick<
  BrowserContextOptions,
  "colorScheme" | "deviceScaleFactor" | "locale" | "timezoneId" | "viewport"
> {
  /** Grants location permission at this position. Without it, permission is denied. */
  geolocation?: BrowserContextOptions["geolocation"];
  /** The link that opens the app. */
  path?: string;
}

interface TestFixtures {
  /** Starts each test with the teams "north" and "south", and no users. */
  server: TestServer;
  /** Opens the app on a new phone, which has its own session and storage. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

interface WorkerFixtures {
  workerServer: TestServer;
  appUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  workerServer: [
    async ({ browserName }, provide, { parallelIndex }) => {
      const suite = await acquireEmulators(`${browserName}-${parallelIndex}`);
      const server = new TestServer(suite.ports);
      await provide(server);
      await server.close();
      await assertQueriesAreIndexed(suite.ports).finally(suite.stop);
    },
    { scope: "worker", timeout: EMULATOR_START_TIMEOUT_MS },
  ],

  appUrl: [
    async ({ workerServer }, provide) => {
      const webServer = await serveWebBuild({ ports: workerServer.ports, logins: [] });
      await provide(webServer.url);
      await webServer.close();
    },
    { scope: "worker" },
  ],

  server: [
    async ({ workerServer }, provide) => {
      await workerServer.resetData();
      await provide(workerServer);
    },
    { auto: true },
  ],

  openPhone: async ({ browser, appUrl }, provide) => {
    const phones: { page: Page; listUnexpectedErrors: () => string[] }[] = [];

    await provide(async ({ path = "/", ...options } = {}) => {
      const permissions = options.geolocation ? ["geolocation"] : [];
      const context = await browser.newContext({ ...options, baseURL: appUrl, permissions });
      await context.route(NON_LOOPBACK_URL, (route) => route.abort());
      const page = await context.newPage();
      phones.push({ page, listUnexpectedErrors: recordConsoleErrors(page, appUrl) });
      await page.goto(path);
      return page;
    });

    const unexpectedErrors = phones.flatMap((phone) => phone.listUnexpectedErrors());
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(unexpectedErrors, "unexpected console errors").toEqual([]);
  },
});
