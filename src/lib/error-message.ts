import type { ParseKeys } from "i18next";
import { LIMITS, RefusalError } from "@domain";
import { AuthError, ConnectionError, StorageError } from "./errors";
import { i18n } from "./i18n";

export function getErrorMessage(error: unknown): string {
  if (error instanceof RefusalError) return i18n.t(`refusals.${error.reason}`);
  if (error instanceof AuthError) return i18n.t(`auth.failures.${error.failure}`);
  if (error instanceof ConnectionError) return i18n.t("errors.connection");
  if (error instanceof StorageError) return i18n.t("errors.storage");
  return i18n.t("errors.unexpected");
}

/** `schemaMessage` is a key under `validation`, or a full translation key. */
export function getValidationMessage(schemaMessage: string): string {
  const keys = [`validation.${schemaMessage}`, schemaMessage, "validation.invalid"] as ParseKeys[];
  return i18n.t(keys, { ...LIMITS, maxAmount: LIMITS.amountCents / 100 });
}
