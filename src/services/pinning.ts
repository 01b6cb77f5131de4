import { initializeSslPinning } from "react-native-ssl-public-key-pinning";

/** Restricts each of `hosts` to certificate chains that contain one of `publicKeyHashes`, or rejects. */
export async function startPinning(hosts: string[], publicKeyHashes: string[]): Promise<void> {
  // The native module hooks React Native's networking, which Expo's own fetch does not use.
  if (process.env.EXPO_PUBLIC_USE_RN_FETCH !== "1") {
    throw new Error("EXPO_PUBLIC_USE_RN_FETCH must be 1, or fetch requests are not pinned.");
  }
  await initializeSslPinning(Object.fromEntries(hosts.map((host) => [host, { publicKeyHashes }])));
}
