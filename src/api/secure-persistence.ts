import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";
import { getInstallationId } from "@/services/ids";
import { createSecureStorage } from "@/services/secure-storage";

// The package's React Native build exports this function, but its published types omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the Firebase Auth session in the keychain or keystore until sign-out or a reinstall. */
export function createSecurePersistence(): Persistence {
  return getReactNativePersistence(createSecureStorage(getInstallationId()));
}
