import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import { createFormatter } from "@/lib/format";
import { getDeviceLocale } from "@/lib/i18n";
import type { Account } from "@/session/session";
import type { Workspace } from "@/session/workspace";
import { getDayKey, SECOND_MS } from "@domain";
import { AccountContext } from "./account-context";
import { FormatterContext } from "./formatter-context";
import { NowContext, TodayContext } from "./time-context";
import { WorkspaceContext } from "./workspace-context";

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

interface WorkspaceProviderProps {
  account: Account;
  workspace: Workspace;
  children: ReactNode;
}

export function WorkspaceProvider({ account, workspace, children }: WorkspaceProviderProps): ReactElement {
  const [now, setNow] = useState(workspace.clock.getNow);
  const today = getDayKey(now, account.company.time_zone);
  const formatter = useMemo(
    () => createFormatter(account.profile.locale ?? getDeviceLocale(), account.company, today),
    [account, today],
  );

  useEffect(() => {
    const updateNow = () => setNow(workspace.clock.getNow());
    const timer = setInterval(updateNow, CLOCK_INTERVAL_MS);
    const unsubscribeFromClock = workspace.stores.clockReading.subscribe(updateNow);
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return;
      updateNow();
      workspace.synchronize();
    });
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [workspace]);

  useEffect(() => workspace.workingSet.start(today), [workspace, today]);

  return (
    <WorkspaceContext value={workspace}>
      <AccountContext value={account}>
        <QueryClientProvider client={workspace.cache.queryClient}>
          <TodayContext value={today}>
            <FormatterContext value={formatter}>
              <NowContext value={now}>{children}</NowContext>
            </FormatterContext>
          </TodayContext>
        </QueryClientProvider>
      </AccountContext>
    </WorkspaceContext>
  );
}
