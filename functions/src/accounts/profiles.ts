import { isEqual } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { isActiveAdmin, isLastAdmin, RefusalError, type Profile, type RecordQuery } from "@domain";
import type { ServerDependencies } from "../lib/context";
import { getRecord } from "../lib/records";
import { runTransaction, type ServerTransaction } from "../lib/transaction";
import { writeAuthUser } from "./auth-user";
import { assertTeamExists, syncTeamManagers } from "./teams";

export type AccountStores = Pick<ServerDependencies, "database" | "auth">;

export const ADMINS_QUERY: RecordQuery<"profiles"> = {
  collection: "profiles",
  filters: [["role", "==", "admin"]],
};

export async function requireProfile(database: Firestore, userId: string): Promise<Profile> {
  const profile = await getRecord(database, "profiles", userId);
  if (!profile) throw new RefusalError("not_found");
  return profile;
}

/** Runs `propagate` with the stored profile, and again if a concurrent request changed the profile meanwhile. */
export async function propagateProfile(
  database: Firestore,
  userId: string,
  propagate: (profile: Profile) => Promise<void>,
): Promise<void> {
  const profile = await requireProfile(database, userId);
  await propagate(profile);
  const isCurrent = isEqual(profile, await requireProfile(database, userId));
  if (!isCurrent) await propagateProfile(database, userId, propagate);
}

export function syncAuthUser({ database, auth }: AccountStores, userId: string): Promise<void> {
  return propagateProfile(database, userId, (profile) => writeAuthUser(auth, profile));
}

async function assertChangeAllowed(
  transaction: ServerTransaction,
  before: Profile,
  after: Profile,
): Promise<void> {
  if (before.anonymized && !isEqual(before, after)) throw new RefusalError("user_anonymized");
  if (after.team_id !== before.team_id) await assertTeamExists(transaction, after.team_id);

  const removesAdmin = isActiveAdmin(before) && !isActiveAdmin(after);
  if (removesAdmin && isLastAdmin(before, await transaction.queryRecords(ADMINS_QUERY))) {
    throw new RefusalError("last_admin");
  }
}

/** Changes a profile together with its Auth user. Every change of role, team or active flag goes through it. */
export async function updateAccount(
  stores: AccountStores,
  userId: string,
  fields: Partial<Profile>,
): Promise<Profile> {
  const { before, after } = await runTransaction(stores.database, async (transaction) => {
    const before = await transaction.getRecord("profiles", userId);
    if (!before) throw new RefusalError("not_found");
    const after = { ...before, ...fields };
    await assertChangeAllowed(transaction, before, after);

    // Before the commit: a phone refreshes its token as soon as it sees the new profile.
    await writeAuthUser(stores.auth, after);
    transaction.updateRecord("profiles", userId, fields);
    return { before, after };
    // An aborted attempt may have written claims that were never committed.
  }).finally(() => syncAuthUser(stores, userId));

  await syncTeamManagers(stores.database, [before, after]);
  return after;
}
