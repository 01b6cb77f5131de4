import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";

/** Runs the Expo CLI in this directory, without its telemetry, version checks and LAN discovery. */
export function spawnExpo(cliArguments: string[], options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    ...options,
    cwd: __dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
    },
  });
}
