import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { resetFileSystem } from "./file-system-mock";
import { netInfoModule, pinningModule, resetNetwork } from "./network-mock";
import { resetSecureStore } from "./secure-store-mock";

Object.defineProperties(NativeModules, {
  RNCNetInfo: { value: netInfoModule },
  SslPublicKeyPinning: { value: pinningModule },
});

jest.mock("expo-file-system", () => jest.requireActual("./file-system-mock"));
jest.mock("expo-secure-store", () => jest.requireActual("./secure-store-mock"));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare" },
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders no rows until it has measured itself.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 56 }),
}));

// Metro resolves this source. Jest would resolve the compiled build, whose gestures are not worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// No test in this project reaches a server.
globalThis.fetch = jest.fn(() => Promise.reject(new TypeError("Network request failed")));

// The first render compiles the modules that React Native loads lazily.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  resetFileSystem();
  resetNetwork();
  resetSecureStore();
});
