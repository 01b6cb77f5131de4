import type { Firestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { z } from "zod";
import { idSchema } from "@domain";
import { getSignInEventId } from "../activity/events";
import { getRecord } from "../lib/records";

const inputSchema = z.object({ user_id: idSchema, sign_in_id: idSchema });

/**
 * Tells a phone whether a deactivation ended its session, since Auth gives no reason. The phone has no token
 * by then, so the random `sign_in_id` that it passed to `recordSignIn` identifies it.
 */
export async function isAccountDeactivated(database: Firestore, input: unknown): Promise<boolean> {
  const { data, error } = inputSchema.safeParse(input);
  if (error) throw new HttpsError("invalid-argument", z.prettifyError(error));

  const [signInEvent, profile] = await Promise.all([
    getRecord(database, "activityEvents", getSignInEventId(data.user_id, data.sign_in_id)),
    getRecord(database, "profiles", data.user_id),
  ]);
  return signInEvent?.user_id === data.user_id && !profile?.active;
}
