import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import Constants from "expo-constants";
import { deleteApp, getApps } from "firebase/app";
import { getAuth } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import pinnedKeys from "../../pinned-keys.json";
import { buildProfile } from "../support/records";
import { File, resetFileSystem } from "./support/file-system-mock";
import { emitPinFailure, NO_CONNECTION, pinningModule, setConnection } from "./support/network-mock";
import { keychain } from "./support/secure-store-mock";
import { getInstallationId } from "@/services/ids";
import { createSecureStorage } from "@/services/secure-storage";
import { PhoneApp } from "@/startup/phone-app";
import { startApp } from "@/startup/start-app";
import { COMPANY_ID } from "@domain";

jest.mock("@react-native-community/datetimepicker", () => ({}));

const SETTINGS = {
  FIREBASE_API_KEY: "api-key",
  FIREBASE_PROJECT_ID: "acme-sales",
  FIREBASE_FUNCTIONS_REGION: "europe-west1",
  "pinned-keys.json": Object.values(pinnedKeys),
};

function renderApp() {
  render(<PhoneApp startup={startApp()} />);
}

function findSignInButton() {
  return screen.findByRole("button", { name: "Sign in" });
}

/** Stores what the app and Firebase Auth leave on the phone after a sign-in whose token has since expired. */
async function storeSession(role) {
  const profile = buildProfile({ role });
  const company = { id: COMPANY_ID, name: "Acme", currency: "EUR", time_zone: "Europe/Madrid" };
  const account = { profile, company, signInId: "sign-in-1" };
  await AsyncStorage.setItem("account", JSON.stringify({ version: 1, state: { account } }));

  const stsTokenManager = { refreshToken: "refresh", accessToken: "x".repeat(2500), expirationTime: 1 };
  await createSecureStorage(getInstallationId()).setItem(
    `firebase:authUser:${SETTINGS.FIREBASE_API_KEY}:[DEFAULT]`,
    JSON.stringify({ uid: profile.id, emailVerified: true, isAnonymous: false, stsTokenManager }),
  );
  return profile;
}

// Firestore logs every failed connection, and these tests have no network.
beforeAll(() => setLogLevel("silent"));

beforeEach(async () => {
  jest.useFakeTimers();
  Constants.expoConfig = { scheme: "roundbook", extra: SETTINGS };
  process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
  await AsyncStorage.clear();
});

afterEach(async () => {
  await Promise.all(getApps().map(deleteApp));
  jest.clearAllTimers();
});

describe("start-up", () => {
  test("shows the sign-in screen", async () => {
    renderApp();
    expect(await findSignInButton()).toBeOnTheScreen();
  });

  test("pins the four Firebase hosts", async () => {
    await startApp();
    const pins = { publicKeyHashes: Object.values(pinnedKeys) };
    expect(pinningModule.initialize).toHaveBeenCalledWith({
      "identitytoolkit.googleapis.com": pins,
      "securetoken.googleapis.com": pins,
      "firestore.googleapis.com": pins,
      "europe-west1-acme-sales.cloudfunctions.net": pins,
    });
  });

  test("names the missing settings", async () => {
    Constants.expoConfig.extra = { ...SETTINGS, FIREBASE_API_KEY: undefined, FIREBASE_PROJECT_ID: " " };
    renderApp();
    expect(
      await screen.findByText(/settings for: FIREBASE_API_KEY, FIREBASE_PROJECT_ID\./),
    ).toBeOnTheScreen();
  });

  test.each([
    [
      "pinning fails to start",
      () => pinningModule.initialize.mockRejectedValueOnce(new Error("Invalid pin")),
    ],
    ["fetch would bypass pinning", () => (process.env.EXPO_PUBLIC_USE_RN_FETCH = "")],
  ])("does not start Firebase when %s", async (_description, causeFailure) => {
    causeFailure();
    renderApp();

    expect(await screen.findByText("Secure connection failed")).toBeOnTheScreen();
    expect(getApps()).toEqual([]);
  });

  test("explains a failure to write to the phone's storage", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("No space left on device");
    });
    renderApp();
    expect(await screen.findByText("Roundbook could not start")).toBeOnTheScreen();
  });
});

describe("a stored session", () => {
  test.each([
    ["rep", ["Home", "Tasks", "Customers", "Orders", "Team"]],
    ["manager", ["Home", "Tasks", "Customers", "Orders", "Team", "Reports"]],
  ])("opens each tab of a %s with no network", async (role, expectedTabs) => {
    await storeSession(role);
    setConnection(NO_CONNECTION);
    renderApp();

    expect(await screen.findAllByRole("tab")).toHaveLength(expectedTabs.length);
    for (const name of expectedTabs) {
      await userEvent.press(screen.getByRole("tab", { name }));
      expect(await screen.findByRole("tab", { name, selected: true })).toBeOnTheScreen();
      expect(await screen.findByText("Offline – changes will sync")).toBeOnTheScreen();
    }
  });

  test("restores the Firebase user with no network", async () => {
    const profile = await storeSession("rep");
    await startApp();
    await getAuth().authStateReady();
    expect(getAuth().currentUser.uid).toBe(profile.id);
  });

  test("shows a pin failure in place of the offline banner", async () => {
    await storeSession("rep");
    renderApp();
    await screen.findByRole("tab", { name: "Home" });

    act(emitPinFailure);

    expect(await screen.findByText("Secure connection failed")).toBeOnTheScreen();
    expect(screen.queryByText("Offline – changes will sync")).toBeNull();
  });

  test("is cleared from the keychain after a reinstall", async () => {
    await storeSession("rep");
    resetFileSystem();

    await startApp();
    await getAuth().authStateReady();

    expect(getAuth().currentUser).toBeNull();
    expect(keychain.size).toBe(0);
  });
});
