import type { Firestore } from "firebase-admin/firestore";
import { HttpsError, type CallableRequest } from "firebase-functions/https";
import { z } from "zod";
import { CALLABLES, RefusalError, type CallableContract, type CallableName, type Profile } from "@domain";
import { accountHandlers } from "./accounts/handlers";
import { catalogHandlers } from "./catalog/handlers";
import { customerHandlers } from "./customers/handlers";
import { importHandlers } from "./imports/handlers";
import { integrationHandlers } from "./integration/handlers";
import type { CallableHandlers, CallContext, ServerDependencies } from "./lib/context";
import { parseInput } from "./lib/input";
import { getRecord } from "./lib/records";
import { orderHandlers } from "./orders/handlers";
import { sessionHandlers } from "./session/handlers";
import { targetHandlers } from "./targets/handlers";

type DispatchRequest = Pick<CallableRequest<unknown>, "auth" | "data">;

const HANDLERS: CallableHandlers<typeof CALLABLES> = {
  ...sessionHandlers,
  ...customerHandlers,
  ...orderHandlers,
  ...accountHandlers,
  ...catalogHandlers,
  ...integrationHandlers,
  ...importHandlers,
  ...targetHandlers,
};

const envelopeSchema = z.object({
  name: z.enum(Object.keys(CALLABLES) as CallableName[]),
  input: z.unknown(),
});

/** A token outlives a deactivation or a demotion by up to an hour, so the profile has to agree with it. */
async function authenticateCaller(database: Firestore, auth: DispatchRequest["auth"]): Promise<Profile> {
  // Not a refusal: the client SDK omits the token after a failed refresh, and a retry can succeed.
  if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token");

  const profile = await getRecord(database, "profiles", auth.uid);
  if (!profile?.active) throw new RefusalError("account_inactive");
  if (auth.token.role !== profile.role || (auth.token.team_id ?? null) !== profile.team_id) {
    throw new RefusalError("stale_token");
  }
  return profile;
}

/** Authenticates the caller, checks role and input against the callable's contract, and runs its handler. */
export async function dispatchRequest(
  request: DispatchRequest,
  dependencies: ServerDependencies,
): Promise<unknown> {
  try {
    const actor = await authenticateCaller(dependencies.database, request.auth);
    const { name, input } = parseInput(envelopeSchema, request.data);
    const contract: CallableContract = CALLABLES[name];
    if (!contract.roles.includes(actor.role)) throw new RefusalError("forbidden");

    const handler = HANDLERS[name] as (input: unknown, context: CallContext) => Promise<unknown>;
    return await handler(parseInput(contract.input, input), { ...dependencies, actor, now: Date.now() });
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    throw new HttpsError("failed-precondition", error.message, { reason: error.reason });
  }
}
