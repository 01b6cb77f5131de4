import { randomUUID } from "node:crypto";
import { chunk } from "es-toolkit";
import type { Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import {
  COMPANY_ID,
  DISPATCH_FUNCTION_NAME,
  RefusalError,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type Collection,
  type CompanyFields,
  type Filter,
  type Profile,
  type Records,
} from "@domain";
import { buildDocument, getRecord, getReference, queryRecords } from "../../functions/src/lib/records";
import { clearEmulators, connectAdmin, retryOnClosedListener } from "../emulator/admin";
import { API_KEY, getFunctionUrl, getLoopbackUrl, type EmulatorPorts } from "../emulator/suite";
import { buildProfile } from "./records";

const BATCH_SIZE = 500;

export interface TestUser extends Profile {
  password: string;
  /** Issued when the account was created, so it keeps the claims of that moment. */
  idToken: string;
}

/** Privileged access to an emulator suite, for arranging data and for checking what was stored. */
export class TestServer {
  readonly ports: EmulatorPorts;
  readonly database: Firestore;
  readonly auth: Auth;
  readonly close: () => Promise<void>;

  constructor(ports: EmulatorPorts, databaseId?: string) {
    const connection = connectAdmin(ports);
    this.ports = ports;
    this.database = databaseId ? getFirestore(connection.auth.app, databaseId) : connection.database;
    this.auth = connection.auth;
    this.close = connection.close;
  }

  /** Leaves a company with the teams "north" and "south", and no users. */
  async resetData(company: Partial<CompanyFields> = {}): Promise<void> {
    await clearEmulators(this.ports);
    await this.insertRecord("settings", {
      id: COMPANY_ID,
      name: "Test Company",
      currency: "USD",
      time_zone: "UTC",
      ...company,
    });
    await this.insertRecords("teams", [
      { id: "north", name: "North", manager_id: null },
      { id: "south", name: "South", manager_id: null },
    ]);
  }

  async insertRecords<C extends Collection>(collection: C, records: Records[C][]): Promise<void> {
    for (const batchRecords of chunk(records, BATCH_SIZE)) {
      await retryOnClosedListener(() => {
        const batch = this.database.batch();
        for (const record of batchRecords) {
          batch.set(getReference(this.database, collection, record.id), buildDocument(collection, record));
        }
        return batch.commit();
      });
    }
  }

  async insertRecord<C extends Collection>(collection: C, record: Records[C]): Promise<Records[C]> {
    await this.insertRecords(collection, [record]);
    return record;
  }

  getRecord<C extends Collection>(collection: C, id: string): Promise<Records[C] | null> {
    return getRecord(this.database, collection, id);
  }

  listRecords<C extends Collection>(collection: C, ...filters: Filter<C>[]): Promise<Records[C][]> {
    return queryRecords(this.database, { collection, filters });
  }

  /** Creates an account with claims, a profile and a generated password. By default, a rep in team "north". */
  async createUser(fields: Partial<Profile> = {}): Promise<TestUser> {
    const profile = await this.insertRecord("profiles", buildProfile(fields));
    const password = randomUUID();
    await this.auth.createUser({ uid: profile.id, email: profile.email, password });
    await this.auth.setCustomUserClaims(profile.id, { role: profile.role, team_id: profile.team_id });
    return { ...profile, password, idToken: await this.fetchIdToken({ email: profile.email, password }) };
  }

  async fetchIdToken({ email, password }: Pick<TestUser, "email" | "password">): Promise<string> {
    const url = `${getLoopbackUrl(this.ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${API_KEY}`;
    const reply = await postJson(url, { email, password, returnSecureToken: true });
    if (reply.error) throw new Error(`Sign-in of ${email} failed: ${reply.error.message}`);
    return reply.idToken;
  }

  /** Calls through the Functions emulator. A refusal is thrown as `RefusalError`. */
  async callFunction<Name extends CallableName>(
    caller: Pick<TestUser, "idToken"> | null,
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const headers = caller ? { Authorization: `Bearer ${caller.idToken}` } : undefined;
    const { result, error } = await postJson(
      getFunctionUrl(this.ports, DISPATCH_FUNCTION_NAME),
      { data: { name, input } },
      headers,
    );
    if (error?.details?.reason) throw new RefusalError(error.details.reason, error.message);
    if (error) throw new Error(`${name} failed with ${error.status}: ${error.message}`);
    return result;
  }
}

export async function postJson(url: string, body: object, headers?: Record<string, string>) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}
