import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { z } from "zod";
import type { CallableName, CallableOutput, CALLABLES, Instant, Profile } from "@domain";

export interface IntegrationSettings {
  /** Where approved orders are pushed; empty when the link is not configured. */
  url: string;
  outboundSecret: string;
  inboundSecret: string;
}

/** Everything that the functions need from outside. The entry point supplies it. */
export interface ServerDependencies {
  database: Firestore;
  auth: Auth;
  sendPasswordLink: (email: string) => Promise<void>;
  getIntegrationSettings: () => IntegrationSettings;
}

export interface CallContext extends ServerDependencies {
  /** The caller's profile, which is active and agrees with the token's claims. */
  actor: Profile;
  now: Instant;
}

export type CallableHandler<Name extends CallableName> = (
  input: z.output<(typeof CALLABLES)[Name]["input"]>,
  context: CallContext,
) => Promise<CallableOutput<Name>>;

export type CallableHandlers<Contracts> = { [Name in keyof Contracts & CallableName]: CallableHandler<Name> };

export interface ScheduledJob {
  /** A Cloud Scheduler expression, evaluated in UTC. */
  schedule: string;
  /** Must be safe to repeat and to run concurrently with itself. */
  run: (dependencies: ServerDependencies, now: Instant) => Promise<void>;
}
