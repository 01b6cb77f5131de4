import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { LOCAL_DIRECTORY, startEmulators, type EmulatorSuite } from "./launcher";

/** Exists while `npm run emulators` is running. */
export const SHARED_SUITE_PATH = path.join(LOCAL_DIRECTORY, "shared-suite.json");

/** The suite of `npm run emulators` if that is running, which saves the start-up; otherwise a new suite. */
export async function acquireEmulators(name: string): Promise<EmulatorSuite> {
  if (!existsSync(SHARED_SUITE_PATH)) return startEmulators({ name });

  const suite = JSON.parse(readFileSync(SHARED_SUITE_PATH, "utf8")) as Omit<EmulatorSuite, "stop">;
  return { ...suite, stop: () => Promise.resolve() };
}
