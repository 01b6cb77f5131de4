// Expo compiles only this file and the plugins. The hook compiles the TypeScript files that the plugins import.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import englishTexts from "./assets/locales/en.json";
import { version } from "./package.json";

const BRAND_COLOR = "#15803d";
const LOCALE_FILES = { en: "./assets/locales/en.json", es: "./assets/locales/es.json" };

/** A variable that is left blank in .env counts as unset. */
function normalizeVariable(value: string | undefined): string | undefined {
  return value?.trim() || undefined;
}

export default function buildConfig(): ExpoConfig {
  const appId = normalizeVariable(process.env.APP_ID) ?? "com.roundbook.app";
  const sentryDsn = normalizeVariable(process.env.SENTRY_DSN);

  return {
    name: "Roundbook",
    slug: "roundbook",
    scheme: "roundbook",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: "./assets/icon.png",
    locales: LOCALE_FILES,
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
      ],
    },
    plugins: [
      [
        "expo-location",
        {
          locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // App Store Connect rejects a build without this text, because expo-location links Core Motion.
          motionUsagePermission: englishTexts.ios.NSMotionUsageDescription,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-localization", { supportedLocales: Object.keys(LOCALE_FILES) }],
      [
        "expo-splash-screen",
        {
          image: "./assets/logo.png",
          imageWidth: 112,
          backgroundColor: "#e8e8e8",
          dark: { image: "./assets/logo.png", backgroundColor: "#1c1c1c" },
        },
      ],
      // This plugin uploads source maps, and fails a build that has no Sentry account.
      ...(sentryDsn ? ["@sentry/react-native/expo"] : []),
      [
        "./plugins/with-key-pinning",
        { allowsLocalNetworking: normalizeVariable(process.env.APP_VARIANT) === "development" },
      ],
      "./plugins/with-storage-capacity",
      "./plugins/with-android-accent-color",
      "./plugins/with-release-check",
    ],
    extra: {
      FIREBASE_API_KEY: normalizeVariable(process.env.FIREBASE_API_KEY),
      FIREBASE_PROJECT_ID: normalizeVariable(process.env.FIREBASE_PROJECT_ID),
      FIREBASE_FUNCTIONS_REGION: normalizeVariable(process.env.FIREBASE_FUNCTIONS_REGION),
      SENTRY_DSN: sentryDsn,
      eas: { projectId: normalizeVariable(process.env.EAS_PROJECT_ID) },
    },
  };
}
