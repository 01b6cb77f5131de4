import * as Sentry from "@sentry/react-native";
import { scrubEvent } from "./crash-scrubbing";
import type { CrashReporter } from "./types";

/** Starts Sentry, which also reports uncaught errors. Without `dsn`, nothing is started or sent. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
    // Breadcrumbs hold console output, URLs and tapped labels. The limit also applies to the native SDKs.
    maxBreadcrumbs: 0,
    // The native SDKs send these without calling beforeSend, and a native exception can quote user text.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAutoSessionTracking: false,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
