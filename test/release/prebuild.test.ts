import { readFile } from "node:fs/promises";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";
import { STORAGE_CAPACITY_MB } from "@/constants/storage";
import { copyProject, RELEASE_SETTINGS, removeDirectory, runCommand } from "./support";

const PREBUILD_TIMEOUT_MS = 300_000;

let directory;

function readGeneratedFile(relativePath) {
  return readFile(path.join(directory, relativePath), "utf8");
}

beforeAll(async () => {
  directory = await copyProject();
  await runCommand(directory, ["npx", "expo", "prebuild", "--no-install"], {
    ...RELEASE_SETTINGS,
    APP_ID: "com.acme.roundbook",
    SENTRY_DSN: "https://key@sentry.invalid/1",
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => removeDirectory(directory));

describe("the Android project", () => {
  let manifest;

  beforeAll(async () => {
    const manifestPath = path.join(directory, "android/app/src/main/AndroidManifest.xml");
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  });

  test("requests only the permissions that the app uses", () => {
    const permissions = manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"]);
    expect(permissions.sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test("keeps app data out of backups and device transfers", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  test("refuses cleartext traffic", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
  });

  test("opens roundbook links", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(["roundbook"]);
  });

  test("takes its application id from APP_ID", async () => {
    expect(await readGeneratedFile("android/app/build.gradle")).toContain(
      "applicationId 'com.acme.roundbook'",
    );
  });

  test("raises the capacity of AsyncStorage", async () => {
    const properties = await readGeneratedFile("android/gradle.properties");
    expect(properties.split("\n")).toContain(`AsyncStorage_db_size_in_MB=${STORAGE_CAPACITY_MB}`);
  });

  test("has an adaptive icon with a monochrome layer", async () => {
    const icon = await readGeneratedFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml");
    expect(icon).toMatch(/<foreground .*<monochrome /s);
  });

  test("uses the brand colour as its accent", async () => {
    expect(await readGeneratedFile("android/app/src/main/res/values/styles.xml")).toContain(
      '<item name="colorAccent">@color/colorPrimary</item>',
    );
    expect(await readGeneratedFile("android/app/src/main/res/values/colors.xml")).toContain(
      '<color name="colorPrimary">#15803d</color>',
    );
  });

  test("uploads source maps to Sentry", async () => {
    expect(await readGeneratedFile("android/app/build.gradle")).toContain("sentry.gradle");
  });
});

describe("the iOS project", () => {
  let infoPlist;

  beforeAll(async () => {
    infoPlist = (await readGeneratedFile("ios/Roundbook/Info.plist")).replace(/>\s+</g, "><");
  });

  test("has purpose texts only for foreground location and the linked Core Motion", () => {
    expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  test("declares no background mode", () => {
    expect(infoPlist).not.toContain("UIBackgroundModes");
  });

  test.each([
    ["en", "It never tracks you in the background."],
    ["es", "Nunca te rastrea en segundo plano."],
  ])("explains the location permission in %s", async (locale, expectedText) => {
    const strings = await readGeneratedFile(`ios/Roundbook/Supporting/${locale}.lproj/InfoPlist.strings`);
    expect(strings).toContain(expectedText);
  });

  test.each(["NSAllowsArbitraryLoads", "NSAllowsLocalNetworking"])("turns %s off", (key) => {
    expect(infoPlist).toContain(`<key>${key}</key><false/>`);
  });

  test("opens roundbook links", () => {
    expect(infoPlist).toContain("<key>CFBundleURLSchemes</key><array><string>roundbook</string>");
  });
});
