import type { NetworkMonitor, NetworkStatus } from "@/services/types";
import { getCondition, subscribeToConditions, type NetworkCondition } from "./conditions";

export function getNetworkCondition(): NetworkCondition {
  return navigator.onLine ? getCondition("network") : "offline";
}

function getStatus(): NetworkStatus {
  const condition = getNetworkCondition();
  return condition === "unreachable" ? "online" : condition;
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    listener(getStatus());
    return subscribeToConditions(() => listener(getStatus()));
  },
};
