import { FirebaseError } from "firebase/app";
import { ConnectionError } from "@/lib/errors";
import { RefusalError, SECOND_MS, type RefusalReason } from "@domain";

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
/** For callables that process many records. Equal to the timeout of the deployed function. */
export const BULK_REQUEST_TIMEOUT_MS = 540 * SECOND_MS;

/** A callable reports a network failure as "functions/internal". */
const CONNECTION_ERROR_CODES = [
  "unavailable",
  "unknown",
  "deadline-exceeded",
  "auth/network-request-failed",
  "functions/internal",
  "functions/unavailable",
  "functions/deadline-exceeded",
];

/** The security rules denied a request. Unlike the refusals of a callable, the denial names no reason. */
export class RulesDenialError extends RefusalError {
  constructor(message: string) {
    super("forbidden", message);
  }
}

export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;

  const { details } = error as { details?: { reason?: RefusalReason } };
  if (details?.reason) return new RefusalError(details.reason, error.message);
  if (error.code === "functions/unauthenticated") return new RefusalError("stale_token", error.message);
  if (["permission-denied", "unauthenticated"].includes(error.code))
    return new RulesDenialError(error.message);
  return CONNECTION_ERROR_CODES.includes(error.code)
    ? new ConnectionError(error.code, { cause: error })
    : error;
}

/** Awaits a Firebase request with a timeout, which Android's HTTP client lacks, and converts its errors. */
export async function awaitRequest<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new ConnectionError(`No response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw convertFirebaseError(error);
  } finally {
    clearTimeout(timer);
  }
}
