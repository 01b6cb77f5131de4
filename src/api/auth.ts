import { FirebaseError } from "firebase/app";
import {
  confirmPasswordReset,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  verifyPasswordResetCode,
} from "firebase/auth";
import { httpsCallable } from "firebase/functions";
import { AuthError, type AuthFailure } from "@/lib/errors";
import type { Unsubscribe } from "@/services/types";
import type { Actor } from "@domain";
import type { FirebaseConnection } from "./connection";
import { awaitRequest } from "./request";

const FAILURES_BY_CODE: Record<string, AuthFailure> = {
  "auth/invalid-credential": "wrong_credentials",
  "auth/invalid-email": "wrong_credentials",
  "auth/user-not-found": "wrong_credentials",
  "auth/wrong-password": "wrong_credentials",
  "auth/user-disabled": "account_deactivated",
  "auth/too-many-requests": "too_many_attempts",
  "auth/expired-action-code": "link_expired",
  "auth/invalid-action-code": "link_invalid",
  "auth/weak-password": "weak_password",
  "auth/password-does-not-meet-requirements": "weak_password",
};

/** The methods reject with `AuthError` or `ConnectionError`. */
export interface AuthApi {
  /** Resolves to the user's id. */
  signIn: (email: string, password: string) => Promise<string>;
  signOut: () => Promise<void>;
  listenToUserId: (listener: (userId: string | null) => void) => Unsubscribe;
  /** Whether the ID token carries the role and team of `actor`. */
  hasClaimsOf: (actor: Actor, options: { forceRefresh: boolean }) => Promise<boolean>;
  /** Needs no token: the SDK ends a disabled user's session without giving the reason. */
  isAccountDeactivated: (userId: string, signInId: string) => Promise<boolean>;
  sendPasswordLink: (email: string) => Promise<void>;
  /** Resolves to the e-mail address that the link's `code` belongs to. */
  verifyPasswordCode: (code: string) => Promise<string>;
  setPassword: (code: string, password: string) => Promise<void>;
}

async function awaitAuthRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await awaitRequest(request);
  } catch (error) {
    const failure = error instanceof FirebaseError ? FAILURES_BY_CODE[error.code] : undefined;
    throw failure ? new AuthError(failure) : error;
  }
}

export function createAuthApi({ auth, functions }: FirebaseConnection): AuthApi {
  return {
    async signIn(email, password) {
      const { user } = await awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
      return user.uid;
    },
    signOut: () => signOut(auth),
    listenToUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async hasClaimsOf(actor, { forceRefresh }) {
      if (!auth.currentUser) return false;
      const { claims } = await awaitAuthRequest(auth.currentUser.getIdTokenResult(forceRefresh));
      return claims.role === actor.role && (claims.team_id ?? null) === actor.team_id;
    },

    async isAccountDeactivated(userId, signInId) {
      const callable = httpsCallable<unknown, boolean>(functions, "isAccountDeactivated");
      return (await awaitRequest(callable({ user_id: userId, sign_in_id: signInId }))).data;
    },

    sendPasswordLink: (email) => awaitAuthRequest(sendPasswordResetEmail(auth, email)),
    verifyPasswordCode: (code) => awaitAuthRequest(verifyPasswordResetCode(auth, code)),
    setPassword: (code, password) => awaitAuthRequest(confirmPasswordReset(auth, code, password)),
  };
}
