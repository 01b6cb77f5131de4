import { rm } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { COMPANY_ID } from "@domain";
import { LOCAL_DIRECTORY, startEmulators } from "../test/emulator/launcher";
import { waitForStopSignal } from "../test/emulator/stop-signal";
import type { EmulatorPorts } from "../test/emulator/suite";
import { TestServer } from "../test/support/test-server";
import { startAppServer } from "./app-server";
import { DEMO_PASSWORD, listDemoLogins, seedDemoCompany } from "./demo";
import { InternalSystem } from "./internal-system/server";
import { startJobTimer } from "./job-timer";
import { findMissingPrerequisite } from "./prerequisites";
import type { Login } from "./settings";

const DATA_DIRECTORY = path.join(LOCAL_DIRECTORY, "dev-data");

/** Run in reverse order on exit. */
const cleanups: (() => void | Promise<void>)[] = [];

async function seedIfEmpty(ports: EmulatorPorts): Promise<void> {
  const server = new TestServer(ports);
  if ((await server.getRecord("settings", COMPANY_ID)) === null) {
    console.log("Seeding the demo company…");
    await seedDemoCompany(server, DEMO_PASSWORD);
  }
  await server.close();
}

function printSummary(appUrl: string, logins: Login[], logPath: string): void {
  console.log(`\nRoundbook is running at ${appUrl}\n`);
  for (const { description, email } of logins) console.log(`  ${description.padEnd(16)} ${email}`);
  console.log(`\nPassword for all: ${DEMO_PASSWORD}`);
  console.log(`Functions and emulators log: ${path.relative(process.cwd(), logPath)}`);
  console.log("Ctrl-C saves the data and stops. `npm run dev -- --fresh` starts from a new demo company.\n");
}

async function runDevEnvironment(): Promise<void> {
  const { values } = parseArgs({
    options: { fresh: { type: "boolean" }, port: { type: "string", default: "8081" } },
  });
  const port = Number(values.port);
  const missingPrerequisite = await findMissingPrerequisite(port);
  if (missingPrerequisite) throw new Error(missingPrerequisite);

  // A stop waits for start-up to finish: an export before the import has ended would lose the saved data.
  const stopSignal = waitForStopSignal().then(() => console.log("\nSaving the data and stopping…"));
  if (values.fresh) await rm(DATA_DIRECTORY, { recursive: true, force: true });

  console.log("Starting the Firebase emulators…");
  const suite = await startEmulators({
    name: `dev-${port}`,
    dataDirectory: DATA_DIRECTORY,
    watchFunctions: true,
  });
  cleanups.push(suite.stop);
  await seedIfEmpty(suite.ports);

  const internalSystem = new InternalSystem();
  await internalSystem.start(suite.ports.internalSystem);
  cleanups.push(() => internalSystem.stop());
  cleanups.push(startJobTimer(suite.ports));

  const logins = listDemoLogins();
  const appServer = await startAppServer(port, { ports: suite.ports, logins, hasInternalSystem: true });
  cleanups.push(appServer.stop);

  printSummary(appServer.url, logins, suite.logPath);
  await Promise.race([stopSignal, appServer.exit]);
}

void runDevEnvironment()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .finally(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
    process.exit();
  });
