import { getRetryTime, getSyncOutcome, getSyncPhase, MINUTE_MS } from "@domain";
import { buildApprovedOrder, SYNC_FIELDS } from "../support/approved-orders";

test("a sweep that starts a moment late does not move the retry to a later minute", () => {
  expect(getRetryTime(2, MINUTE_MS + 300)).toBe(6 * MINUTE_MS);
});

test.each([
  [{ status: "submitted" }, null],
  [{ status: "rejected" }, null],
  [SYNC_FIELDS.held, "held"],
  [{ next_attempt_at: 1 }, "sending"],
  [{ sync_state: "failed", sync_attempt_count: 3, next_attempt_at: 1 }, "retrying"],
  [SYNC_FIELDS.failed, "failed"],
  [{ ...SYNC_FIELDS.failed, status: "delivered" }, "failed"],
  [{ ...SYNC_FIELDS.failed, next_attempt_at: 1 }, "sending"],
  [SYNC_FIELDS.synced, "synced"],
])("an order with %j has the sync phase %s", (fields, expected) => {
  expect(getSyncPhase(buildApprovedOrder(fields))).toBe(expected);
});

test.each([
  ["HTTP 302", "redirected"],
  ["HTTP 401", "unauthorized"],
  ["HTTP 422: TIMEOUT is not a SKU", "refused"],
  ["HTTP 503", "server_error"],
  ["TIMEOUT", "timeout"],
  ["CERT_HAS_EXPIRED", "insecure"],
  ["ECONNREFUSED", "unreachable"],
])("the failure %j has the outcome %s", (message, expected) => {
  expect(getSyncOutcome({ status: "error", message })).toBe(expected);
});
