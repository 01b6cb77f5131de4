import { withInfoPlist, type ConfigPlugin } from "expo/config-plugins";
import { withBuildProperties } from "expo-build-properties";
import pinnedKeys from "../pinned-keys.json";

interface KeyPinningOptions {
  /** Permits cleartext on the local network, from which a debug build on iOS loads its bundle. */
  allowsLocalNetworking: boolean;
}

/**
 * Embeds the pins that the app hands to the native module, and closes the routes around them. They are not
 * written to the platforms' own pin lists, which would fail a connection without telling the app why.
 */
const withKeyPinning: ConfigPlugin<KeyPinningOptions> = (config, { allowsLocalNetworking }) => {
  config.extra = { ...config.extra, "pinned-keys.json": Object.values(pinnedKeys) };

  config = withBuildProperties(config, {
    android: { usesCleartextTraffic: false },
    // The inspector replaces the URL session delegate that checks the pins.
    ios: { networkInspector: false },
  });

  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: allowsLocalNetworking,
    };
    return plistConfig;
  });
};

export default withKeyPinning;
