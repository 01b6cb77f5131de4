import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, realpath, rm, symlink } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { pick } from "es-toolkit";
import { DEMO_PASSWORD } from "../../dev/demo";
import { API_KEY, PROJECT_ID } from "../emulator/suite";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

export const RELEASE_SETTINGS = {
  FIREBASE_API_KEY: "release-api-key",
  FIREBASE_PROJECT_ID: "acme-sales",
  FIREBASE_FUNCTIONS_REGION: "us-central1",
  EXPO_PUBLIC_USE_RN_FETCH: "1",
};

const OFFLINE_ENVIRONMENT = {
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_DOTENV: "1",
  METADATA_SERVER_DETECTION: "none",
  npm_config_offline: "true",
  npm_config_update_notifier: "false",
};

const UNCOPIED_NAME = /^(\..*|node_modules|android|ios|dist|test-results)$/;

/** Runs a command in `directory` with `environment`, and with none of the developer's own settings. */
export function runCommand(directory, [executable, ...commandArguments], environment = {}) {
  return promisify(execFile)(executable, commandArguments, {
    cwd: directory,
    env: { ...pick(process.env, ["PATH", "HOME", "TMPDIR"]), ...OFFLINE_ENVIRONMENT, ...environment },
  });
}

export async function createTemporaryDirectory() {
  return realpath(await mkdtemp(path.join(os.tmpdir(), "roundbook-release-")));
}

export function removeDirectory(directory) {
  return rm(directory, { recursive: true, force: true });
}

/** Copies the project's sources to a temporary directory that links to the installed packages. */
export async function copyProject() {
  const directory = await createTemporaryDirectory();
  const names = (await readdir(PROJECT_DIRECTORY)).filter((name) => !UNCOPIED_NAME.test(name));
  await Promise.all(
    names.map((name) =>
      cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true }),
    ),
  );
  await symlink(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
  return directory;
}

export function findDevelopmentValues(bundle) {
  return [DEMO_PASSWORD, PROJECT_ID, API_KEY].filter((value) => bundle.includes(value));
}
