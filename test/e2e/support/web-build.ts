import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { spawnExpo } from "../../../dev/expo";
import { LOCAL_DIRECTORY, PROJECT_DIRECTORY } from "../../emulator/launcher";

export const WEB_BUILD_DIRECTORY = path.join(LOCAL_DIRECTORY, "web");

const SOURCE_HASH_PATH = path.join(WEB_BUILD_DIRECTORY, "source-hash");
const SOURCE_DIRECTORIES = ["src", "domain", "dev", "test/emulator"];
const CONFIG_FILES = ["babel.config.js", "global.css", "package-lock.json", "tailwind.config.js"];

function listFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(PROJECT_DIRECTORY, path.join(entry.parentPath, entry.name)))
    .filter((filePath) => !filePath.split(path.sep).includes(".expo"));
}

function computeSourceHash(): string {
  const hash = createHash("sha256");
  for (const filePath of [...CONFIG_FILES, ...SOURCE_DIRECTORIES.flatMap(listFiles)].sort()) {
    hash.update(filePath).update(readFileSync(path.join(PROJECT_DIRECTORY, filePath)));
  }
  return hash.digest("hex");
}

/** Exports the dev entry to `WEB_BUILD_DIRECTORY`, unless the build there has the same sources. */
export async function exportWebBuild(): Promise<void> {
  const sourceHash = computeSourceHash();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, "utf8") === sourceHash) return;

  rmSync(SOURCE_HASH_PATH, { force: true });
  const expo = spawnExpo(
    ["export", "--platform", "web", "--no-minify", "--output-dir", WEB_BUILD_DIRECTORY],
    {
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
