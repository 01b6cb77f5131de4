import { RefusalError } from "@domain";

/** The server could not be reached or did not answer in time. The request may still have been applied. */
export class ConnectionError extends Error {
  override readonly name = "ConnectionError";
}

/** The device's storage rejected a write, so the change was not saved. */
export class StorageError extends Error {
  override readonly name = "StorageError";
}

export type AuthFailure =
  | "wrong_credentials"
  | "account_deactivated"
  | "too_many_attempts"
  | "link_expired"
  | "link_invalid"
  | "weak_password";

export class AuthError extends Error {
  override readonly name = "AuthError";
  readonly failure: AuthFailure;

  constructor(failure: AuthFailure) {
    super(`Authentication failed with "${failure}"`);
    this.failure = failure;
  }
}

/** Errors that have their own message. Any other error is a defect. */
export function isExpectedError(error: unknown): boolean {
  return [RefusalError, AuthError, ConnectionError, StorageError].some(
    (ErrorClass) => error instanceof ErrorClass,
  );
}
