import type { CallableRefusalReason } from "./callables";

type GeneralRefusalReason =
  | "account_inactive"
  | "stale_token"
  | "forbidden"
  | "not_found"
  | "invalid_input"
  | "invalid_status_move"
  | "record_deleted"
  | "customer_unavailable"
  | "owner_unavailable"
  | "earlier_change_refused"
  | "order_locked"
  | "visit_in_progress"
  | "visit_already_started";

/** Each reason is a key under `refusals` in the locales. */
export type RefusalReason = GeneralRefusalReason | CallableRefusalReason;

/** A deliberate rejection of a request. Unlike any other error, retrying the same request does not help. */
export class RefusalError extends Error {
  override readonly name = "RefusalError";
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message = `Request refused with reason "${reason}"`) {
    super(message);
    this.reason = reason;
  }
}
