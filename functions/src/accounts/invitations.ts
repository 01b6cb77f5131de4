import { chunk } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import { isInvited, newUserSchema, RefusalError, type InvitationCounts, type Profile } from "@domain";
import type { CallableHandler, ServerDependencies } from "../lib/context";
import { queryRecords } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { createAccount } from "./create-account";
import { requireProfile, syncAuthUser } from "./profiles";

const CONCURRENT_EMAIL_COUNT = 10;

/** Has Firebase mail a password link. Resolves to false, leaving the profile unchanged, when that fails. */
async function sendInvitation(dependencies: ServerDependencies, { id, email }: Profile): Promise<boolean> {
  // An interrupted `createAccount` leaves a profile whose Auth user has no claims.
  await syncAuthUser(dependencies, id);
  try {
    await dependencies.sendPasswordLink(email);
  } catch (error) {
    logger.error(`Sending the invitation of user ${id} failed`, error);
    return false;
  }
  await runTransaction(dependencies.database, async (transaction) => {
    const profile = await transaction.getRecord("profiles", id);
    if (profile?.invitation === "unsent") transaction.updateRecord("profiles", id, { invitation: "sent" });
  });
  return true;
}

async function sendInvitations(
  dependencies: ServerDependencies,
  profiles: Profile[],
): Promise<InvitationCounts> {
  let sentCount = 0;
  for (const batch of chunk(profiles, CONCURRENT_EMAIL_COUNT)) {
    const results = await Promise.all(batch.map((profile) => sendInvitation(dependencies, profile)));
    // When a whole batch fails, Firebase is unavailable or the daily e-mail quota is exhausted.
    if (!results.includes(true)) break;
    sentCount += results.filter(Boolean).length;
  }
  return { sent_count: sentCount, failed_count: profiles.length - sentCount };
}

export const inviteUser: CallableHandler<"inviteUser"> = async (user, context) => {
  const profile = await createAccount(context, user, context.now);
  const matchesInput = newUserSchema.keyof().options.every((field) => profile[field] === user[field]);
  if (!matchesInput || !isInvited(profile)) throw new RefusalError("email_taken");

  if (profile.invitation === "unsent") await sendInvitation(context, profile);
  return requireProfile(context.database, profile.id);
};

export const resendInvitation: CallableHandler<"resendInvitation"> = async ({ user_id }, context) => {
  const profile = await requireProfile(context.database, user_id);
  if (!isInvited(profile)) throw new RefusalError("user_not_invited");
  return sendInvitations(context, [profile]);
};

export const sendUnsentInvitations: CallableHandler<"sendUnsentInvitations"> = async (_input, context) => {
  const profiles = await queryRecords(context.database, {
    collection: "profiles",
    filters: [["invitation", "==", "unsent"]],
  });
  return sendInvitations(context, profiles.filter(isInvited));
};
