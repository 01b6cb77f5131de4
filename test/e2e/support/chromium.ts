import type { LaunchOptions } from "@playwright/test";
import { findExecutable } from "../../emulator/executables";
import { LOOPBACK_HOST } from "../../emulator/suite";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The headless shell comes first, because it opens a page with far less CPU time. */
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Launches the system's Chromium, which then resolves no host name and sends no background traffic. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable(...EXECUTABLE_NAMES);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
      "--no-proxy-server",
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}
