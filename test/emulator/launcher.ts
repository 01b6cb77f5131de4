import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { existsSync, openSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { delay } from "es-toolkit";
import { bundleFunctions } from "../../functions/bundle";
import { findFreePorts } from "./ports";
import { LOOPBACK_HOST, NO_METADATA_ENVIRONMENT, PORT_NAMES, PROJECT_ID, type EmulatorPorts } from "./suite";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
/** Ignored by git. Holds logs, builds and saved emulator data. */
export const LOCAL_DIRECTORY = path.join(PROJECT_DIRECTORY, ".local");

const READY_MESSAGE = "All emulators ready";
const POLL_INTERVAL_MS = 200;

interface EmulatorOptions {
  /** The suite's log directory under `LOCAL_DIRECTORY`. Suites with different names can run concurrently. */
  name: string;
  emulators?: ("auth" | "firestore" | "functions")[];
  /** Data is imported from this directory if it exists, and exported to it on `stop`. */
  dataDirectory?: string;
  /** Relative to the project. The default is dev/functions.ts. */
  functionsEntry?: string;
  watchFunctions?: boolean;
}

export interface EmulatorSuite {
  ports: EmulatorPorts;
  logPath: string;
  stop: () => Promise<void>;
}

function buildFirebaseConfig(ports: EmulatorPorts): object {
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: path.join(PROJECT_DIRECTORY, "firestore.rules") },
    functions: { source: "functions" },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

async function writeJson(filePath: string, value: object): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

async function prepareDirectory(directory: string, ports: EmulatorPorts): Promise<void> {
  await writeJson(path.join(directory, "firebase.json"), buildFirebaseConfig(ports));
  // These settings turn off the CLI's usage reports and its message-of-the-day request.
  await writeJson(path.join(directory, "configstore/firebase-tools.json"), {
    usage: false,
    motd: { fetched: Date.now() },
  });
  // The CLI looks for the firebase-functions executable beside the bundle only.
  await mkdir(path.join(directory, "functions"));
  await symlink(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(directory, "functions/node_modules"),
    "junction",
  );
}

function buildArguments({
  emulators = ["auth", "firestore", "functions"],
  dataDirectory,
}: EmulatorOptions): string[] {
  const cliArguments = ["emulators:start", "--project", PROJECT_ID, "--only", emulators.join(",")];
  if (dataDirectory) cliArguments.push("--export-on-exit", dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) cliArguments.push("--import", dataDirectory);
  return cliArguments;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilReady(child: ChildProcess, logPath: string): Promise<void> {
  while (isRunning(child)) {
    if ((await readFile(logPath, "utf8")).includes(READY_MESSAGE)) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The Firebase emulators exited during start-up:\n${await readFile(logPath, "utf8")}`);
}

/** Starts an emulator suite on free loopback ports. */
export async function startEmulators(options: EmulatorOptions): Promise<EmulatorSuite> {
  // Not under `LOCAL_DIRECTORY`: the CLI does not reload functions whose path includes a hidden directory.
  const directory = await mkdtemp(path.join(tmpdir(), "roundbook-"));
  const ports = await findFreePorts(PORT_NAMES);
  await prepareDirectory(directory, ports);

  const bundler = await bundleFunctions(
    path.join(PROJECT_DIRECTORY, options.functionsEntry ?? "dev/functions.ts"),
    path.join(directory, "functions"),
  );
  if (options.watchFunctions) await bundler.watch();

  const logPath = path.join(LOCAL_DIRECTORY, options.name, "emulators.log");
  await mkdir(path.dirname(logPath), { recursive: true });
  const logDescriptor = openSync(logPath, "w");
  const child = spawn("firebase", buildArguments(options), {
    cwd: directory,
    // In its own process group, the CLI gets exactly one SIGINT. A second one would abort the export.
    detached: true,
    stdio: ["ignore", logDescriptor, logDescriptor],
    env: {
      ...process.env,
      ...NO_METADATA_ENVIRONMENT,
      XDG_CONFIG_HOME: directory,
      // The export on exit locates its hub through a file in TMPDIR, which concurrent suites must not share.
      TMPDIR: directory,
      NO_UPDATE_NOTIFIER: "1",
      npm_config_offline: "true",
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      FUNCTIONS_EMULATOR_PARALLEL: "4",
      INTERNAL_SYSTEM_PORT: String(ports.internalSystem),
    },
  });
  const exit = once(child, "exit").finally(async () => {
    await bundler.dispose();
    await rm(directory, { recursive: true, force: true });
  });
  function interruptProcess(): void {
    if (!child.killed) child.kill("SIGINT");
  }
  process.once("exit", interruptProcess);
  await waitUntilReady(child, logPath);

  async function stop(): Promise<void> {
    process.off("exit", interruptProcess);
    interruptProcess();
    await exit;
  }
  return { ports, logPath, stop };
}
