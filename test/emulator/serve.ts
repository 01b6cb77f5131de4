import { rm, writeFile } from "node:fs/promises";
import { startEmulators } from "./launcher";
import { SHARED_SUITE_PATH } from "./shared-suite";
import { waitForStopSignal } from "./stop-signal";

async function serveEmulators(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const suite = await startEmulators({ name: "shared", watchFunctions: true });
  await writeFile(SHARED_SUITE_PATH, JSON.stringify(suite));
  console.log(`Test runs reuse these emulators until Ctrl-C (process ${process.pid}). Log: ${suite.logPath}`);

  await stopSignal;
  await rm(SHARED_SUITE_PATH);
  await suite.stop();
}

void serveEmulators();
