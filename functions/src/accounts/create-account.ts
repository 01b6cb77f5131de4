import type { Instant, NewUser, Profile } from "@domain";
import { queryRecords } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { reserveAuthUser } from "./auth-user";
import { syncAuthUser, type AccountStores } from "./profiles";
import { assertTeamExists, syncTeamManagers } from "./teams";

async function createProfile(
  { database, auth }: AccountStores,
  user: NewUser,
  now: Instant,
): Promise<Profile> {
  const id = await reserveAuthUser(auth, user.email);
  return runTransaction(database, async (transaction) => {
    const concurrentProfile = await transaction.getRecord("profiles", id);
    if (concurrentProfile) return concurrentProfile;

    await assertTeamExists(transaction, user.team_id);
    const profile: Profile = {
      id,
      full_name: user.full_name,
      email: user.email,
      role: user.role,
      team_id: user.team_id,
      active: true,
      locale: null,
      invitation: "unsent",
      anonymized: false,
      created_at: now,
    };
    transaction.setRecord("profiles", profile);
    return profile;
  });
}

/**
 * Creates the Auth user, its claims and a profile with an unsent invitation. If a profile already has
 * `user.email`, it is returned unchanged, after completing the steps that an interrupted call left out.
 */
export async function createAccount(stores: AccountStores, user: NewUser, now: Instant): Promise<Profile> {
  const [existingProfile] = await queryRecords(stores.database, {
    collection: "profiles",
    filters: [["email", "==", user.email]],
  });
  const profile = existingProfile ?? (await createProfile(stores, user, now));
  await Promise.all([syncAuthUser(stores, profile.id), syncTeamManagers(stores.database, [profile])]);
  return profile;
}
