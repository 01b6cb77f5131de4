import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { AppShell } from "@/components/shell/app-shell";
import { useAsyncValue } from "@/hooks/use-async-value";
import { Root } from "@/root";
import type { StartupResult } from "./start-app";
import { StartupFailureScreen } from "./startup-failure-screen";

export function PhoneApp({ startup }: { startup: Promise<StartupResult> }): ReactElement | null {
  const result = useAsyncValue(() => startup);

  useEffect(() => {
    if (result) SplashScreen.hide();
  }, [result]);

  if (!result) return null;
  if (result.status === "ready") return <Root services={result.services} firebase={result.firebase} />;
  return (
    <AppShell services={result.services}>
      <StartupFailureScreen failure={result} />
    </AppShell>
  );
}
