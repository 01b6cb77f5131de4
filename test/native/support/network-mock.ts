import { DeviceEventEmitter } from "react-native";

export const WIFI = { type: "wifi", isConnected: true, details: { ipAddress: "192.0.2.10", strength: 80 } };
export const CELLULAR = { type: "cellular", isConnected: true, details: {} };
export const NO_CONNECTION = { type: "none", isConnected: false, details: null };

let currentConnection = WIFI;

export const netInfoModule = {
  configure: jest.fn(),
  getCurrentState: async () => currentConnection,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const pinningModule = {
  initialize: jest.fn(async () => undefined),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export function setConnection(connection) {
  currentConnection = connection;
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", connection);
}

export function emitPinFailure() {
  DeviceEventEmitter.emit("pinning-error", { serverHostname: "firestore.googleapis.com" });
}

export function resetNetwork() {
  DeviceEventEmitter.removeAllListeners("pinning-error");
  currentConnection = WIFI;
}
