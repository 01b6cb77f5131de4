import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { debounce } from "es-toolkit";
import { addSslPinningErrorListener, isSslPinningAvailable } from "react-native-ssl-public-key-pinning";
import { createStore } from "zustand/vanilla";
import type { NetworkMonitor, NetworkStatus } from "./types";

/** No event reports a successful pin check, so a failure expires and the next request checks again. */
export const PIN_FAILURE_EXPIRY_MS = 60_000;

interface NetworkState {
  networkId: string | null;
  isOffline: boolean;
  hasPinFailure: boolean;
}

function getNetworkId({ type, details }: NetInfoState): string {
  return details && "ipAddress" in details ? `${type} ${String(details.ipAddress)}` : type;
}

function getStatus(state: NetworkState): NetworkStatus {
  if (state.isOffline) return "offline";
  return state.hasPinFailure ? "insecure" : "online";
}

/** Observes connectivity and pin failures for the life of the process. */
export function startNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore<NetworkState>(() => ({
    networkId: null,
    isOffline: false,
    hasPinFailure: false,
  }));

  NetInfo.addEventListener((connection) => {
    const networkId = getNetworkId(connection);
    store.setState((state) => ({
      networkId,
      // `isInternetReachable` is false without the probe, and on networks that block Android's own check.
      isOffline: connection.isConnected === false,
      hasPinFailure: state.hasPinFailure && networkId === state.networkId,
    }));
  });

  const schedulePinFailureExpiry = debounce(
    () => store.setState({ hasPinFailure: false }),
    PIN_FAILURE_EXPIRY_MS,
  );
  // Without the native module `startPinning` rejects, and the monitor only serves the failure screen.
  if (isSslPinningAvailable()) {
    addSslPinningErrorListener(() => {
      store.setState({ hasPinFailure: true });
      schedulePinFailureExpiry();
    });
  }

  return {
    subscribe(listener) {
      listener(getStatus(store.getState()));
      return store.subscribe((state, previousState) => {
        if (getStatus(state) !== getStatus(previousState)) listener(getStatus(state));
      });
    },
  };
}
