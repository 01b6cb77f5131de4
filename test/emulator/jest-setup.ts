import { acquireEmulators } from "./shared-suite";

export default async function setUpEmulators() {
  globalThis.emulatorSuite = await acquireEmulators("jest");
  process.env.EMULATOR_PORTS = JSON.stringify(globalThis.emulatorSuite.ports);
}
