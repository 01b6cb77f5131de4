import { randomUUID } from "node:crypto";
import { FirebaseAuthError, type Auth } from "firebase-admin/auth";
import { z } from "zod";
import type { Profile } from "@domain";

/** Resolves to null when `request` fails with `errorCode`. */
async function ignoreAuthError<Result>(errorCode: string, request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === errorCode) return null;
    throw error;
  }
}

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  await ignoreAuthError("auth/user-not-found", auth.deleteUser(uid));
}

/** Returns the uid for an `email` that no profile has. Auth keeps addresses unique, so concurrent calls agree. */
export async function reserveAuthUser(auth: Auth, email: string): Promise<string> {
  const createdUser = await ignoreAuthError(
    "auth/email-already-exists",
    auth.createUser({ uid: randomUUID(), email }),
  );
  const { uid } = createdUser ?? (await auth.getUserByEmail(email));
  if (z.uuid().safeParse(uid).success) return uid;

  // Only the Admin SDK can choose a uid. This user came from Firebase's public sign-up endpoint, and
  // whoever knows its password must not inherit the invitation.
  await deleteAuthUser(auth, uid);
  return reserveAuthUser(auth, email);
}

/** Makes the Auth user agree with `profile`: its claims, whether it is disabled, and whether it exists. */
export async function writeAuthUser(auth: Auth, profile: Profile): Promise<void> {
  const { id: uid, email, role, team_id, active } = profile;
  if (profile.anonymized) return deleteAuthUser(auth, uid);

  const updatedUser = await ignoreAuthError(
    "auth/user-not-found",
    auth.updateUser(uid, { disabled: !active }),
  );
  // Unless the project forbids it, Firebase lets users delete their own Auth user.
  if (!updatedUser && !active) return;
  if (!updatedUser) await auth.createUser({ uid, email });
  await auth.setCustomUserClaims(uid, { role, team_id });
}
