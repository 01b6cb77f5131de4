import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { connectFirebase, type FirebaseConnection } from "@/api/connection";
import {
  API_KEY,
  FUNCTIONS_REGION,
  getLoopbackUrl,
  LOOPBACK_HOST,
  PROJECT_ID,
  type EmulatorPorts,
} from "./suite";

export type ClientPorts = Pick<EmulatorPorts, "auth" | "firestore" | "functions">;

/** The app's Firebase connection, pointed at an emulator suite. Works in Node and in a browser. */
export function connectClient(
  ports: ClientPorts,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const settings = { apiKey: API_KEY, projectId: PROJECT_ID, functionsRegion: FUNCTIONS_REGION };
  const connection = connectFirebase(settings, persistence, appName);
  connectAuthEmulator(connection.auth, getLoopbackUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(connection.functions, LOOPBACK_HOST, ports.functions);
  return connection;
}
