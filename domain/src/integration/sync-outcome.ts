import type { SyncEvent } from "../records/order";

export const SYNC_TIMEOUT_CODE = "TIMEOUT";

type SyncOutcome =
  | "accepted"
  | "redirected"
  | "unauthorized"
  | "refused"
  | "server_error"
  | "timeout"
  | "insecure"
  | "unreachable";

/** An event's `message` starts with "HTTP" and the reply's status, or is an error code if there was no reply. */
export function getSyncOutcome({ status, message }: Pick<SyncEvent, "status" | "message">): SyncOutcome {
  if (status === "ok") return "accepted";
  if (message.startsWith("HTTP 3")) return "redirected";
  if (/^HTTP 40[13]/.test(message)) return "unauthorized";
  if (message.startsWith("HTTP 4")) return "refused";
  if (message.startsWith("HTTP")) return "server_error";
  if (message.includes(SYNC_TIMEOUT_CODE)) return "timeout";
  return /CERT|SIGNATURE|SSL|TLS/.test(message) ? "insecure" : "unreachable";
}
