import { spawnSync } from "node:child_process";
import { findExecutable } from "../test/emulator/executables";
import { isPortFree } from "../test/emulator/ports";

/** One line that names the first missing prerequisite; null when there is none. */
export async function findMissingPrerequisite(port: number): Promise<string | null> {
  // macOS has a `java` on PATH even when no runtime is installed.
  if (spawnSync("java", ["-version"]).status !== 0)
    return "Java is missing: install a JDK and put `java` on PATH.";
  if (!findExecutable("firebase"))
    return "The Firebase CLI is missing: run `npm install --global firebase-tools@14`.";
  if (!(await isPortFree(port)))
    return `Port ${port} is not available: choose another with \`npm run dev -- --port N\`.`;
  return null;
}
