import { isEqual, memoize, pick, retry } from "es-toolkit";
import { createStore } from "zustand";
import type { Backend } from "@/api/backend";
import { AuthError } from "@/lib/errors";
import { loadPersistedStore, type PersistedStore } from "@/lib/persisted-store";
import { getBackoffDelay } from "@/offline/backoff";
import { listenWithRetry } from "@/offline/listen-with-retry";
import { createSerialQueue } from "@/offline/serial-queue";
import { CACHE_PREFIX, removeKeys } from "@/offline/storage-keys";
import { loadUserStores } from "@/offline/user-stores";
import type { Unsubscribe } from "@/services/types";
import { COMPANY_ID, type Actor, type Company, type Profile } from "@domain";
import { Workspace, type SessionServices } from "./workspace";

const CLAIMS_RETRY_COUNT = 4;

export interface Account {
  profile: Profile;
  company: Company;
  signInId: string;
}

/** Why the session ended without the user asking. */
interface SessionEnd {
  reason: "deactivated" | "expired";
  unsentCount: number;
}

type SessionState =
  | { status: "signed_out"; end: SessionEnd | null }
  | { status: "signed_in"; account: Account; workspace: Workspace };

type AccountStore = PersistedStore<{ account: Account | null }>;

function pickActor(profile: Profile): Actor {
  return pick(profile, ["id", "role", "team_id"]);
}

/** Who is signed in. Owns the user's workspace, and follows deactivation and changes of role or team. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: "signed_out", end: null }));
  readonly backend: Backend;

  private readonly services: SessionServices;
  private readonly accountStore: AccountStore;
  private readonly enqueueTransition = createSerialQueue();
  /** One instance for each user, so that a request that outlives its workspace updates the current outbox. */
  private readonly getUserStores = memoize((userId: string) => loadUserStores(this.services, userId));
  private accountListeners: Unsubscribe[] = [];

  private constructor(backend: Backend, services: SessionServices, accountStore: AccountStore) {
    this.backend = backend;
    this.services = services;
    this.accountStore = accountStore;
  }

  /** Resumes from the stored account: on a stalled link, Auth takes a minute to report its user. */
  static async restore(backend: Backend, services: SessionServices): Promise<Session> {
    const accountStore: AccountStore = await loadPersistedStore<{ account: Account | null }>(
      services,
      "account",
      { account: null },
    );
    const session = new Session(backend, services, accountStore);
    const { account } = accountStore.getState();
    if (account) await session.enterWorkspace(account, await session.createWorkspace(account));
    return session;
  }

  signIn(email: string, password: string): Promise<void> {
    return this.enqueueTransition(async () => {
      const userId = await this.backend.auth.signIn(email, password);
      try {
        const account = await this.fetchAccount(userId);
        const workspace = await this.createWorkspace(account);
        await workspace.clock.synchronize(() =>
          this.backend.callFunction("recordSignIn", { sign_in_id: account.signInId }),
        );
        await this.accountStore.setState({ account });
        await this.enterWorkspace(account, workspace);
      } catch (error) {
        await this.backend.auth.signOut();
        throw error;
      }
    });
  }

  signOut(): Promise<void> {
    return this.enqueueTransition(() => this.endSession(null));
  }

  /** Stops all background work and keeps the stored account. */
  async close(): Promise<void> {
    const state = this.store.getState();
    this.accountListeners.splice(0).forEach((unsubscribe) => unsubscribe());
    if (state.status === "signed_in") await state.workspace.close();
  }

  private async fetchAccount(userId: string): Promise<Account> {
    const profile = await this.backend.fetchRecord("profiles", userId);
    if (!profile) throw new AuthError("wrong_credentials");
    if (!profile.active) throw new AuthError("account_deactivated");

    const company = await this.backend.fetchRecord("settings", COMPANY_ID);
    if (!company) throw new Error(`Document settings/${COMPANY_ID} does not exist`);
    return { profile, company, signInId: this.services.generateId() };
  }

  private async createWorkspace(account: Account): Promise<Workspace> {
    return new Workspace({
      backend: this.backend,
      services: this.services,
      stores: await this.getUserStores(account.profile.id),
      actor: pickActor(account.profile),
      getTimeZone: () => (this.accountStore.getState().account ?? account).company.time_zone,
    });
  }

  private async enterWorkspace(account: Account, workspace: Workspace): Promise<void> {
    await workspace.open();
    this.publishAccount(account, workspace);

    const { backend } = this;
    const userId = account.profile.id;
    this.accountListeners = [
      backend.auth.listenToUserId((authUserId) => {
        if (authUserId !== userId) this.handleEvent(workspace, (current) => this.handleAuthLoss(current));
      }),
      listenWithRetry<Profile | null>({
        subscribe: (observer) => backend.listenToRecord("profiles", userId, observer),
        onData: (profile) => {
          if (profile)
            this.handleEvent(workspace, (current) => this.handleProfile(profile, current, workspace));
        },
      }),
      listenWithRetry<Company | null>({
        subscribe: (observer) => backend.listenToRecord("settings", COMPANY_ID, observer),
        onData: (company) => {
          if (company)
            this.handleEvent(workspace, (current) => this.publishAccount({ ...current, company }, workspace));
        },
      }),
    ];
  }

  private publishAccount(account: Account, workspace: Workspace): void {
    const state = this.store.getState();
    if (state.status === "signed_in" && state.workspace === workspace && isEqual(state.account, account))
      return;
    this.accountStore.setState({ account });
    this.store.setState({ status: "signed_in", account, workspace }, true);
  }

  /** Runs `handle` after earlier transitions, unless `workspace` has been left by then. */
  private handleEvent(workspace: Workspace, handle: (account: Account) => void | Promise<void>): void {
    this.enqueueTransition(async () => {
      const state = this.store.getState();
      if (state.status === "signed_in" && state.workspace === workspace) await handle(state.account);
    }).catch(this.services.crashReporter.reportError);
  }

  private async handleAuthLoss({ profile, signInId }: Account): Promise<void> {
    const isDeactivated = await this.backend.auth
      .isAccountDeactivated(profile.id, signInId)
      .catch(() => false);
    await this.endSession(isDeactivated ? "deactivated" : "expired");
  }

  private async handleProfile(
    profile: Profile,
    previousAccount: Account,
    workspace: Workspace,
  ): Promise<void> {
    if (!profile.active) return this.endSession("deactivated");

    const account = { ...previousAccount, profile };
    const isSameActor = isEqual(pickActor(profile), pickActor(previousAccount.profile));
    if (isSameActor && (await this.backend.auth.hasClaimsOf(profile, { forceRefresh: false }))) {
      // A handover rewrites the former owner's profile, to signal that customers have left.
      workspace.workingSet.verifyCounts();
      return this.publishAccount(account, workspace);
    }

    // The old cache goes even if the refresh fails; the next callable then refreshes the token.
    await this.leaveWorkspace();
    await this.refreshClaims(profile).catch(this.services.crashReporter.reportError);
    await this.enterWorkspace(account, await this.createWorkspace(account));
  }

  /** Retries, because the server may set the claims just after it has written the profile. */
  private async refreshClaims(actor: Actor): Promise<void> {
    await retry(
      async () => {
        const isCurrent = await this.backend.auth.hasClaimsOf(actor, { forceRefresh: true });
        if (!isCurrent) throw new Error(`The ID token lacks the claims of role "${actor.role}"`);
      },
      { retries: CLAIMS_RETRY_COUNT, delay: (attemptIndex) => getBackoffDelay(attemptIndex + 1) },
    );
    await this.backend.reconnect();
  }

  private async leaveWorkspace(): Promise<void> {
    await this.close();
    await removeKeys(this.services.storage, CACHE_PREFIX);
  }

  private async endSession(reason: SessionEnd["reason"] | null): Promise<void> {
    const state = this.store.getState();
    if (state.status !== "signed_in") return;

    await this.leaveWorkspace();
    const unsentCount = state.workspace.stores.outbox.getEntries().length;
    await this.accountStore.setState({ account: null });
    this.store.setState({ status: "signed_out", end: reason && { reason, unsentCount } }, true);
    await this.backend.auth.signOut();
  }
}
