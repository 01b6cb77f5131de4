import { getInstallationId } from "@/services/ids";
import { createSecureStorage } from "@/services/secure-storage";
import { resetFileSystem } from "./support/file-system-mock";
import { getItemAsync, keychain, setItemAsync } from "./support/secure-store-mock";

const FIREBASE_KEY = "firebase:authUser:api_key-1:[DEFAULT]";
const LONG_VALUE = "token.".repeat(1000);

function openStorage() {
  return createSecureStorage(getInstallationId());
}

function reinstallApp() {
  resetFileSystem();
}

test.each([
  ["an empty value", ""],
  ["a value over 2 KB", LONG_VALUE],
  ["four-byte characters across chunk boundaries", `ñ${"🛒".repeat(2000)}`],
])("reads back %s after a restart", async (_description, value) => {
  await openStorage().setItem(FIREBASE_KEY, value);
  expect(await openStorage().getItem(FIREBASE_KEY)).toBe(value);
});

test("separates keys that differ only in characters that SecureStore refuses", async () => {
  await openStorage().setItem("user:1", "value");
  expect(await openStorage().getItem("user/1")).toBeNull();
});

test("leaves no part of a replaced value", async () => {
  await openStorage().setItem(FIREBASE_KEY, LONG_VALUE);
  await openStorage().setItem(FIREBASE_KEY, "short");
  expect([...keychain.values()].join()).not.toContain("token");
});

test("leaves the keychain empty after a removal", async () => {
  await openStorage().setItem(FIREBASE_KEY, LONG_VALUE);
  await openStorage().removeItem(FIREBASE_KEY);
  expect(keychain.size).toBe(0);
});

test("keeps the previous value when a write fails part-way", async () => {
  await openStorage().setItem(FIREBASE_KEY, LONG_VALUE);
  setItemAsync.mockRejectedValueOnce(new Error("Keychain write failed"));

  await expect(openStorage().setItem(FIREBASE_KEY, "other.".repeat(1000))).rejects.toThrow();

  expect(await openStorage().getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test("treats a value that cannot be decrypted as missing", async () => {
  await openStorage().setItem(FIREBASE_KEY, LONG_VALUE);
  getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  expect(await openStorage().getItem(FIREBASE_KEY)).toBeNull();
});

test("clears the session of a previous installation", async () => {
  await openStorage().setItem(FIREBASE_KEY, LONG_VALUE);
  reinstallApp();

  expect(await openStorage().getItem(FIREBASE_KEY)).toBeNull();
  expect(keychain.size).toBe(0);
});
