import { act, screen, userEvent } from "@testing-library/react-native";
import Constants from "expo-constants";
import { getApps } from "firebase/app";
import { getAuth } from "firebase/auth";
import { startApp } from "@/startup/start-app";
import pinnedKeys from "../../pinned-keys.json";
import { buildProfile } from "../support/records";
import { File, resetFileSystem } from "./support/file-system-mock";
import { emitPinFailure, NO_CONNECTION, pinningModule, setConnection } from "./support/network-mock";
import { renderApp, SETTINGS, setUpPhoneApp, storeSession } from "./support/phone-app";
import { keychain } from "./support/secure-store-mock";

jest.mock("@react-native-community/datetimepicker", () => ({}));

function findSignInButton() {
  return screen.findByRole("button", { name: "Sign in" });
}

setUpPhoneApp();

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
    await storeSession(buildProfile({ role }));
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
    const profile = buildProfile();
    await storeSession(profile);
    await startApp();
    await getAuth().authStateReady();
    expect(getAuth().currentUser.uid).toBe(profile.id);
  });

  test("shows a pin failure in place of the offline banner", async () => {
    await storeSession(buildProfile());
    renderApp();
    await screen.findByRole("tab", { name: "Home" });

    act(emitPinFailure);

    expect(await screen.findByText("Secure connection failed")).toBeOnTheScreen();
    expect(screen.queryByText("Offline – changes will sync")).toBeNull();
  });

  test("is cleared from the keychain after a reinstall", async () => {
    await storeSession(buildProfile());
    resetFileSystem();

    await startApp();
    await getAuth().authStateReady();

    expect(getAuth().currentUser).toBeNull();
    expect(keychain.size).toBe(0);
  });
});
