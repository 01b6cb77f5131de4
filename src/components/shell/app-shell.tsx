import "../../../global.css";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "@/components/ui/toast-host";
import { ServicesContext } from "@/contexts/services-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { i18n } from "@/lib/i18n";
import { loadPersistedStore } from "@/lib/persisted-store";
import type { Services } from "@/services/types";
import { ErrorBoundary } from "./error-boundary";
import { ThemeProvider, type ThemeSetting } from "./theme-provider";

/** Everything that a screen needs apart from Firebase: services, theme, language, insets and toasts. */
export function AppShell({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement | null {
  const themeStore = useAsyncValue(() =>
    loadPersistedStore<ThemeSetting>(services, "theme", { preference: "system" }),
  );
  if (!themeStore) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider store={themeStore}>
                <ErrorBoundary crashReporter={services.crashReporter}>{children}</ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
