import AsyncStorage from "@react-native-async-storage/async-storage";
import { render } from "@testing-library/react-native";
import Constants from "expo-constants";
import { deleteApp, getApps } from "firebase/app";
import { setLogLevel } from "firebase/firestore";
import { Linking } from "react-native";
import { getInstallationId } from "@/services/ids";
import { createSecureStorage } from "@/services/secure-storage";
import { PhoneApp } from "@/startup/phone-app";
import { startApp } from "@/startup/start-app";
import pinnedKeys from "../../../pinned-keys.json";
import { COMPANY, NOW } from "./server-records";

export const SETTINGS = {
  FIREBASE_API_KEY: "api-key",
  FIREBASE_PROJECT_ID: "acme-sales",
  FIREBASE_FUNCTIONS_REGION: "europe-west1",
  "pinned-keys.json": Object.values(pinnedKeys),
};

export function renderApp() {
  render(<PhoneApp startup={startApp()} />);
}

/** Stores what the app and Firebase Auth leave on the phone after a sign-in whose token has since expired. */
export async function storeSession(profile) {
  const account = { profile, company: COMPANY, signInId: "sign-in-1" };
  await AsyncStorage.setItem("account", JSON.stringify({ version: 1, state: { account } }));

  const stsTokenManager = { refreshToken: "refresh", accessToken: "x".repeat(2500), expirationTime: 1 };
  await createSecureStorage(getInstallationId()).setItem(
    `firebase:authUser:${SETTINGS.FIREBASE_API_KEY}:[DEFAULT]`,
    JSON.stringify({ uid: profile.id, emailVerified: true, isAnonymous: false, stsTokenManager }),
  );
}

/** Launches the app from a deep link, with `profile` signed in. */
export async function openLink(profile, path) {
  await storeSession(profile);
  Linking.getInitialURL.mockResolvedValueOnce(`roundbook://${path}`);
  renderApp();
}

/** Gives each test valid settings, empty storage and fake timers. */
export function setUpPhoneApp() {
  // Firestore logs every failed connection, and these tests have no network.
  beforeAll(() => setLogLevel("silent"));

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    Constants.expoConfig = { scheme: "roundbook", extra: SETTINGS };
    process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
    await AsyncStorage.clear();
  });

  afterEach(async () => {
    await Promise.all(getApps().map(deleteApp));
    jest.clearAllTimers();
  });
}
