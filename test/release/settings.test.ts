import { createHash, X509Certificate } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { rootCertificates } from "node:tls";
import { parseSettings } from "@/startup/settings";
import pinnedKeys from "../../pinned-keys.json";
import { copyProject, RELEASE_SETTINGS, removeDirectory, runCommand } from "./support";

let directory;

/** Runs the command with which Gradle and Xcode bundle a release. */
function bundleRelease(settings) {
  const options = ["--platform", "android", "--dev", "false", "--bundle-output", "index.android.bundle"];
  return runCommand(directory, ["npx", "expo", "export:embed", ...options], settings);
}

async function readAppConfig(settings) {
  const { stdout } = await runCommand(
    directory,
    ["npx", "expo", "config", "--type", "public", "--json"],
    settings,
  );
  return JSON.parse(stdout);
}

beforeEach(async () => {
  directory = await copyProject();
});

afterEach(() => removeDirectory(directory));

test("a release build without settings stops and names each one", async () => {
  await expect(bundleRelease({})).rejects.toThrow(
    "settings: FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_FUNCTIONS_REGION, EXPO_PUBLIC_USE_RN_FETCH.",
  );
});

test("a release build without pins stops", async () => {
  await writeFile(path.join(directory, "pinned-keys.json"), "{}");
  await expect(bundleRelease(RELEASE_SETTINGS)).rejects.toThrow("settings: pinned-keys.json.");
});

test("the app reads back the settings that the build embeds", async () => {
  const { extra } = await readAppConfig({ ...RELEASE_SETTINGS, SENTRY_DSN: "" });
  expect(parseSettings(extra).settings).toEqual({
    firebase: { apiKey: "release-api-key", projectId: "acme-sales", functionsRegion: "us-central1" },
    publicKeyHashes: Object.values(pinnedKeys),
  });
});

// These are the roots of Google's RSA and ECDSA chains. Some Node releases omit the other pinned roots.
test.each(["GTS Root R1", "GTS Root R4"])("the pin of %s matches Node's root store", (name) => {
  const { publicKey } = rootCertificates
    .map((pem) => new X509Certificate(pem))
    .find(({ subject }) => subject.endsWith(`CN=${name}`));
  const publicKeyInfo = publicKey.export({ type: "spki", format: "der" });
  expect(pinnedKeys[name]).toBe(createHash("sha256").update(publicKeyInfo).digest("base64"));
});
