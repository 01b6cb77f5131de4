import { HttpsError } from "firebase-functions/https";
import { commitChange, type sessionCallables } from "@domain";
import { buildSignInEvent } from "../activity/events";
import type { CallableHandlers } from "../lib/context";
import { getCompany } from "../lib/records";
import { runTransaction } from "../lib/transaction";

export const sessionHandlers: CallableHandlers<typeof sessionCallables> = {
  async recordSignIn({ sign_in_id }, { database, actor, now }) {
    await runTransaction(database, async (transaction) => {
      const event = buildSignInEvent(actor, sign_in_id, now);
      if (await transaction.getRecord("activityEvents", event.id)) return;

      if (actor.invitation !== "accepted")
        transaction.updateRecord("profiles", actor.id, { invitation: "accepted" });
      transaction.setRecord("activityEvents", event);
    });
    return Date.now();
  },

  // Not `context.now`: the phone compares the result with the time at which the reply arrives.
  getServerTime: () => Promise.resolve(Date.now()),

  async commitChange({ expires_at = Infinity, ...change }, { database, actor, now }) {
    const { time_zone: timeZone } = await getCompany(database);
    return runTransaction(database, async (transaction) => {
      const result = await commitChange(transaction, change, { actor, now, timeZone });
      if (Date.now() > expires_at)
        throw new HttpsError("deadline-exceeded", `expires_at ${expires_at} has passed`);
      return result;
    });
  },
};
