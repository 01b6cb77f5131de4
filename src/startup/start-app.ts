import Constants from "expo-constants";
import { connectFirebase, type FirebaseConnection, type FirebaseSettings } from "@/api/connection";
import { createSecurePersistence } from "@/api/secure-persistence";
import { NativeDatePicker } from "@/components/ui/native-date-picker";
import { startCrashReporter } from "@/services/crash-reporter";
import { files } from "@/services/files";
import { playHaptic } from "@/services/haptics";
import { generateId } from "@/services/ids";
import { location } from "@/services/location";
import { startNetworkMonitor } from "@/services/network";
import { startPinning } from "@/services/pinning";
import { storage } from "@/services/storage";
import type { Services } from "@/services/types";
import { parseSettings, type Settings } from "./settings";

export type StartupFailure =
  { status: "invalid_settings"; invalidNames: string[] } | { status: "pinning_failed" | "firebase_failed" };

type ConnectionResult = { status: "ready"; firebase: FirebaseConnection } | StartupFailure;

export type StartupResult = ConnectionResult & { services: Services };

function startServices(sentryDsn?: string): Services {
  return {
    crashReporter: startCrashReporter(sentryDsn),
    network: startNetworkMonitor(),
    storage,
    location,
    files,
    DatePicker: NativeDatePicker,
    playHaptic,
    generateId,
  };
}

function listFirebaseHosts({ projectId, functionsRegion }: FirebaseSettings): string[] {
  return [
    "identitytoolkit.googleapis.com",
    "securetoken.googleapis.com",
    "firestore.googleapis.com",
    `${functionsRegion}-${projectId}.cloudfunctions.net`,
  ];
}

/** Firebase is not initialized unless its hosts are pinned. */
async function connectSecurely(settings: Settings, { crashReporter }: Services): Promise<ConnectionResult> {
  try {
    await startPinning(listFirebaseHosts(settings.firebase), settings.publicKeyHashes);
  } catch (error) {
    crashReporter.reportError(error);
    return { status: "pinning_failed" };
  }

  try {
    return { status: "ready", firebase: connectFirebase(settings.firebase, createSecurePersistence()) };
  } catch (error) {
    crashReporter.reportError(error);
    return { status: "firebase_failed" };
  }
}

export async function startApp(): Promise<StartupResult> {
  const settingsResult = parseSettings(Constants.expoConfig?.extra);
  if (!settingsResult.isValid) {
    return {
      services: startServices(),
      status: "invalid_settings",
      invalidNames: settingsResult.invalidNames,
    };
  }

  // The services start first, so that the network monitor sees a pin failure of the first request.
  const services = startServices(settingsResult.settings.sentryDsn);
  return { services, ...(await connectSecurely(settingsResult.settings, services)) };
}
