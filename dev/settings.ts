import type { EmulatorPorts } from "../test/emulator/suite";

/** Served beside the web build and fetched at start-up, so that one build works with any emulator suite. */
export const SETTINGS_FILE_NAME = "settings.json";

export interface Login {
  name: string;
  description: string;
  email: string;
  password: string;
}

export interface DevSettings {
  ports: EmulatorPorts;
  logins: Login[];
  /** Whether the internal system's stand-in is listening, so that the panel can control it. */
  hasInternalSystem?: boolean;
}

export async function fetchSettings(): Promise<DevSettings> {
  const response = await fetch(`/${SETTINGS_FILE_NAME}`, { cache: "no-store" });
  return (await response.json()) as DevSettings;
}
