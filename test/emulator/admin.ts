import { randomUUID } from "node:crypto";
import { retry } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import {
  getLoopbackUrl,
  LOOPBACK_HOST,
  NO_METADATA_ENVIRONMENT,
  PROJECT_ID,
  type EmulatorPorts,
} from "./suite";

const MAX_CLOSED_LISTENER_COUNT = 15;

interface AdminConnection {
  database: Firestore;
  auth: Auth;
  close: () => Promise<void>;
}

/** The Admin SDK reads its emulator addresses from the environment, so a process uses one suite at a time. */
export function connectAdmin(ports: EmulatorPorts): AdminConnection {
  Object.assign(process.env, NO_METADATA_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const database = getFirestore(app);

  async function close(): Promise<void> {
    await database.terminate();
    await deleteApp(app);
  }
  return { database, auth: getAuth(app), close };
}

/** The Firestore emulator fails one write for each listener whose stream was closed while it was starting. */
export async function retryOnClosedListener(write: () => Promise<unknown>): Promise<void> {
  await retry(write, { retries: MAX_CLOSED_LISTENER_COUNT });
}

async function deleteResource(url: string): Promise<void> {
  const response = await fetch(url, { method: "DELETE" });
  if (!response.ok) throw new Error(`DELETE ${url} returned ${response.status}: ${await response.text()}`);
}

export async function clearEmulators(ports: EmulatorPorts): Promise<void> {
  const projectPath = `/emulator/v1/projects/${PROJECT_ID}`;
  const urls = [
    `${getLoopbackUrl(ports.firestore)}${projectPath}/databases/(default)/documents`,
    `${getLoopbackUrl(ports.auth)}${projectPath}/accounts`,
  ];
  for (const url of urls) await retryOnClosedListener(() => deleteResource(url));
}
