import { once } from "node:events";
import { rm, writeFile } from "node:fs/promises";
import { startEmulators } from "./launcher";
import { SHARED_SUITE_PATH } from "./shared-suite";

async function serveEmulators(): Promise<void> {
  const stopSignal = Promise.race(["SIGINT", "SIGTERM", "SIGHUP"].map((signal) => once(process, signal)));
  const suite = await startEmulators({ name: "shared", watchFunctions: true });
  await writeFile(SHARED_SUITE_PATH, JSON.stringify(suite));
  console.log(`Test runs reuse these emulators until Ctrl-C (process ${process.pid}). Log: ${suite.logPath}`);

  await stopSignal;
  await rm(SHARED_SUITE_PATH);
  await suite.stop();
}

void serveEmulators();
