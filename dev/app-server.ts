import { once } from "node:events";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { getLoopbackUrl } from "../test/emulator/suite";
import { waitUntil } from "../test/support/wait-until";
import { spawnExpo } from "./expo";
import { SETTINGS_FILE_NAME, type DevSettings } from "./settings";

const SETTINGS_PATH = path.join(__dirname, "public", SETTINGS_FILE_NAME);
const START_TIMEOUT_MS = 120_000;

interface AppServer {
  url: string;
  /** Resolves when Expo exits, for any reason. */
  exit: Promise<void>;
  stop: () => Promise<void>;
}

/** Starts Expo's dev server on loopback, and resolves once it answers. */
export async function startAppServer(port: number, settings: DevSettings): Promise<AppServer> {
  await writeFile(SETTINGS_PATH, JSON.stringify(settings));
  const expo = spawnExpo(["start", "--localhost", "--port", String(port)], {
    // In its own process group, Expo does not get the terminal's Ctrl-C and ends only through `stop`.
    detached: true,
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exit = once(expo, "exit").then(() => rm(SETTINGS_PATH, { force: true }));

  function stop(): Promise<void> {
    expo.kill("SIGINT");
    return exit;
  }
  process.once("exit", stop);

  const url = getLoopbackUrl(port);
  const response = await Promise.race([waitUntil(() => fetch(url), START_TIMEOUT_MS), exit]);
  if (!response) throw new Error("Expo exited during start-up.");
  return { url, exit, stop };
}
