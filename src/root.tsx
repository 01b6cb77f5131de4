import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";
import { createBackend } from "@/api/backend";
import type { FirebaseConnection } from "@/api/connection";
import { AppShell } from "@/components/shell/app-shell";
import { ErrorBoundary } from "@/components/shell/error-boundary";
import { SessionContext, useSession } from "@/contexts/session-context";
import { WorkspaceProvider } from "@/contexts/workspace-provider";
import { useAsyncValue } from "@/hooks/use-async-value";
import { getDeviceLocale, i18n } from "@/lib/i18n";
import { resetLaunchLink } from "@/navigation/launch-link";
import { SignedInNavigator } from "@/navigation/signed-in-navigator";
import { SignedOutNavigator } from "@/navigation/signed-out-navigator";
import type { Services } from "@/services/types";
import { Session } from "@/session/session";

interface RootProps {
  services: Services;
  firebase: FirebaseConnection;
}

function SessionNavigator(): ReactElement {
  const state = useStore(useSession().store);
  const profileLocale = state.status === "signed_in" ? state.account.profile.locale : null;

  useEffect(() => {
    void i18n.changeLanguage(profileLocale ?? getDeviceLocale());
  }, [profileLocale]);

  if (state.status === "signed_out") return <SignedOutNavigator />;
  return (
    <WorkspaceProvider key={state.workspace.id} account={state.account} workspace={state.workspace}>
      <SignedInNavigator />
    </WorkspaceProvider>
  );
}

/** Android mounts the root again for each new activity. A second session would run a second outbox. */
const sessions = new WeakMap<FirebaseConnection, Session>();

async function loadSession({ services, firebase }: RootProps): Promise<Session> {
  const session =
    sessions.get(firebase) ??
    (await Session.restore(createBackend(firebase), { ...services, getDeviceTime: () => Date.now() }));
  sessions.set(firebase, session);
  return session;
}

function SessionLoader({ services, firebase }: RootProps): ReactElement | null {
  const session = useAsyncValue(() => loadSession({ services, firebase }));
  useEffect(() => resetLaunchLink, []);
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <SessionNavigator />
      </ErrorBoundary>
    </SessionContext>
  );
}

export function Root({ services, firebase }: RootProps): ReactElement {
  return (
    <AppShell services={services}>
      <SessionLoader services={services} firebase={firebase} />
    </AppShell>
  );
}
