import { randomUUID } from "node:crypto";
import { noop } from "es-toolkit";
import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import type { Backend } from "@/api/backend";
import type { FirebaseConnection } from "@/api/connection";
import { WORKING_SET_PART_NAMES } from "@/offline/working-set-parts";
import { Session } from "@/session/session";
import { COMPANY_ID } from "@domain";
import { connectClient, type ClientPorts } from "../emulator/client";
import { AndroidStorage, ManualNetworkMonitor } from "./device";
import { createRetryingBackend } from "./retrying-backend";
import { waitUntil } from "./wait-until";

const STREAM_CHECK_INTERVAL_MS = 2_000;

/** The app's session and data layer without screens. To inject faults, replace methods of `backend`. */
export class HeadlessPhone {
  readonly storage = new AndroidStorage();
  readonly network = new ManualNetworkMonitor();
  readonly reportedErrors: unknown[] = [];
  readonly backend: Backend;
  session: Session;
  clockErrorMs = 0;
  private readonly connection: FirebaseConnection;
  private readonly streamCheckTimer = setInterval(() => this.reopenFailedStream(), STREAM_CHECK_INTERVAL_MS);
  private lastFailedStates: object;

  constructor(ports: ClientPorts) {
    this.connection = connectClient(ports, inMemoryPersistence, randomUUID());
    this.backend = createRetryingBackend(this.connection);
  }

  get workspace() {
    const state = this.session.store.getState();
    if (state.status !== "signed_in") throw new Error(`The session's status is "${state.status}"`);
    return state.workspace;
  }

  get editor() {
    return this.workspace.editor;
  }

  get outboxEntries() {
    return this.workspace.stores.outbox.getEntries();
  }

  /** Starts the app from its storage, after closing it if it is running. */
  async startApp() {
    await this.session?.close();
    this.session = await Session.restore(this.backend, {
      storage: this.storage,
      network: this.network,
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
      generateId: randomUUID,
      getDeviceTime: () => Date.now() + this.clockErrorMs,
    });
  }

  async signIn({ email, password }: { email: string; password: string }) {
    if (!this.session) await this.startApp();
    await this.session.signIn(email, password);
    await this.waitForWorkingSet();
  }

  waitForWorkingSet() {
    return waitUntil(() => {
      const states = this.workspace.workingSet.listenerStates.getState();
      const pendingNames = WORKING_SET_PART_NAMES.filter((name) => states[name]?.phase !== "live");
      if (pendingNames.length > 0) throw new Error(`Parts are not live: ${pendingNames.join(", ")}`);
    });
  }

  waitForEmptyOutbox() {
    return waitUntil(() => {
      if (this.outboxEntries.length > 0)
        throw new Error(`Unsent entries: ${JSON.stringify(this.outboxEntries)}`);
    });
  }

  async close() {
    clearInterval(this.streamCheckTimer);
    await this.session?.close();
    // One more round trip lets the emulator remove the listeners before their stream closes.
    await this.backend.fetchRecord("settings", COMPANY_ID).catch(noop);
    await deleteApp(this.connection.auth.app);
  }

  /** The emulator sometimes corrupts a gRPC stream with several listeners, and the SDK then waits for a minute. */
  private reopenFailedStream() {
    if (this.session?.store.getState().status !== "signed_in") return;
    const states = this.workspace.workingSet.listenerStates.getState();
    const hasFailed = Object.values(states).some(({ phase }) => phase === "reconnecting");
    if (!hasFailed || states === this.lastFailedStates) return;
    this.lastFailedStates = states;
    void this.backend.reconnect();
  }
}
