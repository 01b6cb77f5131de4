import { acquireEmulators } from "./shared-suite";
import { waitForStopSignal } from "./stop-signal";

export default async function setUpEmulators() {
  // Jest skips its teardown after a signal. An explicit exit runs the launcher's exit hook.
  void waitForStopSignal().then(() => process.exit(1));
  globalThis.emulatorSuite = await acquireEmulators("jest");
  process.env.EMULATOR_PORTS = JSON.stringify(globalThis.emulatorSuite.ports);
}
