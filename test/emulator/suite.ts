/** The "demo-" prefix stops the Firebase tools from contacting a real project. */
export const PROJECT_ID = "demo-roundbook";
export const API_KEY = "demo-api-key";
export const FUNCTIONS_REGION = "us-central1";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORT_NAMES = [
  "auth",
  "firestore",
  "firestoreWebsocket",
  "functions",
  "hub",
  "logging",
  "eventarc",
  "tasks",
  "internalSystem",
] as const;

/** The ports of one emulator suite. `internalSystem` is reserved for the internal system's stand-in. */
export type EmulatorPorts = Record<(typeof PORT_NAMES)[number], number>;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getFunctionUrl(ports: EmulatorPorts, functionName: string): string {
  return `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

/** Stops Google's auth library from querying the cloud metadata address. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
};
