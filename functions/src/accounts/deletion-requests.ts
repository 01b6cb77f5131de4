import { buildOpenDeletionRequest, RefusalError } from "@domain";
import type { CallableHandler } from "../lib/context";
import { getRecord, updateRecord } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { anonymizeUser } from "./anonymize";

export const recordDeletionRequest: CallableHandler<"recordDeletionRequest"> = (
  { user_id },
  { database, now },
) =>
  runTransaction(database, async (transaction) => {
    const profile = await transaction.getRecord("profiles", user_id);
    if (!profile) throw new RefusalError("not_found");
    if (profile.anonymized) throw new RefusalError("user_anonymized");

    const request = await transaction.getRecord("deletionRequests", user_id);
    if (request?.status === "open") return;
    transaction.setRecord("deletionRequests", buildOpenDeletionRequest(user_id, now));
  });

export const refuseDeletionRequest: CallableHandler<"refuseDeletionRequest"> = (
  { user_id, note },
  { database, now },
) =>
  runTransaction(database, async (transaction) => {
    const request = await transaction.getRecord("deletionRequests", user_id);
    if (request?.status === "refused" && request.note === note) return;
    if (request?.status !== "open") throw new RefusalError("request_not_open");
    transaction.updateRecord("deletionRequests", user_id, { status: "refused", resolved_at: now, note });
  });

export const completeDeletionRequest: CallableHandler<"completeDeletionRequest"> = async (
  { user_id },
  context,
) => {
  const { database, now } = context;
  const request = await getRecord(database, "deletionRequests", user_id);
  if (request?.status === "done") return;
  if (request?.status !== "open") throw new RefusalError("request_not_open");

  await anonymizeUser(context, user_id);
  await updateRecord(database, "deletionRequests", user_id, { status: "done", resolved_at: now, note: "" });
};
