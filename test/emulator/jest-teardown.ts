import { assertQueriesAreIndexed } from "./index-coverage";

export default async function tearDownEmulators() {
  const { ports, stop } = globalThis.emulatorSuite;
  await assertQueriesAreIndexed(ports).finally(stop);
}
