import { pick } from "es-toolkit";
import type { CallableName, Instant, Profile } from "@domain";
import { dispatchRequest } from "../../functions/src/dispatch";
import type { CallContext, ServerDependencies } from "../../functions/src/lib/context";
import { collectOutcomes, insertCallers, listAllowedCallers, type CallerName, type Callers } from "./callers";
import type { TestServer } from "./test-server";

const DENIAL_REASONS = [
  "unauthenticated",
  "account_inactive",
  "stale_token",
  "forbidden",
  "not_found",
  "owner_unavailable",
];

interface CallableRow {
  name: CallableName;
  /** Distinguishes several rows of one callable. */
  variant?: string;
  /** Runs before each call. Stores the records that the call needs and returns a valid input. */
  arrangeInput: (callers: Callers) => object | Promise<object>;
  /** In the order of `ALL_STAFF`. */
  allowed: CallerName[];
}

function buildDependencies({ database, auth }: TestServer): ServerDependencies {
  return {
    database,
    auth,
    sendPasswordLink: () => Promise.resolve(),
    getIntegrationSettings: () => ({ url: "", outboundSecret: "", inboundSecret: "" }),
  };
}

/** For calling a handler directly, at a chosen time. */
export function buildCallContext(server: TestServer, actor: Profile, now: Instant = Date.now()): CallContext {
  return { ...buildDependencies(server), actor, now };
}

/** Dispatches in this process. Returns "allowed" or the reason of the denial, and throws any other error. */
export async function tryCall(
  server: TestServer,
  caller: Profile | null,
  name: string,
  input: object,
  dependencies = buildDependencies(server),
): Promise<string> {
  const auth = caller ? { uid: caller.id, token: pick(caller, ["role", "team_id"]) } : undefined;
  try {
    await dispatchRequest({ auth, data: { name, input } }, dependencies);
    return "allowed";
  } catch (error) {
    const reason = error.details?.reason ?? error.code;
    if (!DENIAL_REASONS.includes(reason)) throw error;
    return reason;
  }
}

/** Declares one test for each row: of all callers, exactly the row's `allowed` ones succeed. */
export function testCallableAccess(
  server: TestServer,
  rows: CallableRow[],
  dependencies?: ServerDependencies,
): void {
  for (const { name, variant, arrangeInput, allowed } of rows) {
    test(`${name}${variant ? ` (${variant})` : ""} is for ${allowed.join(", ") || "nobody"}`, async () => {
      const callers = await insertCallers(server);

      const outcomes = await collectOutcomes(callers, async (caller) =>
        tryCall(server, caller, name, await arrangeInput(callers), dependencies),
      );

      expect(listAllowedCallers(outcomes)).toEqual(allowed);
    });
  }
}
