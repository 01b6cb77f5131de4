import type { ConfigPlugin } from "expo/config-plugins";
import { parseSettings } from "../src/startup/settings";

/** Stops a release whose app could not start. Expo sets NODE_ENV to "production" when it bundles one. */
const withReleaseCheck: ConfigPlugin = (config) => {
  const isRelease = process.env.NODE_ENV === "production" || process.env.EAS_BUILD === "true";
  if (!isRelease) return config;

  const settingsResult = parseSettings(config.extra);
  const invalidNames = settingsResult.isValid ? [] : settingsResult.invalidNames;
  if (process.env.EXPO_PUBLIC_USE_RN_FETCH !== "1") invalidNames.push("EXPO_PUBLIC_USE_RN_FETCH");

  if (invalidNames.length > 0) {
    throw new Error(
      `Missing or invalid release settings: ${invalidNames.join(", ")}. See docs/deployment.md.`,
    );
  }
  return config;
};

export default withReleaseCheck;
