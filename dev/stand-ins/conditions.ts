import type { NetworkStatus, Unsubscribe } from "@/services/types";

/** "unreachable" reports a connection, but every request to the backend fails. */
export type NetworkCondition = NetworkStatus | "unreachable";
/** "browser" uses the browser's own permission and position, which Playwright controls. */
export type LocationCondition = "granted" | "denied" | "no-fix" | "browser";

/** What the stand-ins simulate. Stored in sessionStorage, which the panel shares with the phone's frame. */
export interface Conditions {
  network: NetworkCondition;
  location: LocationCondition;
}

const DEFAULT_CONDITIONS: Conditions = {
  network: "online",
  location: navigator.webdriver ? "browser" : "granted",
};

export function getCondition<Name extends keyof Conditions>(name: Name): Conditions[Name] {
  return (sessionStorage.getItem(name) as Conditions[Name] | null) ?? DEFAULT_CONDITIONS[name];
}

export function setCondition<Name extends keyof Conditions>(name: Name, value: Conditions[Name]): void {
  sessionStorage.setItem(name, value);
  // The browser notifies only the other documents that share the storage.
  window.dispatchEvent(new Event("storage"));
}

export function subscribeToConditions(listener: () => void): Unsubscribe {
  const subscription = new AbortController();
  for (const eventName of ["storage", "online", "offline"]) {
    window.addEventListener(eventName, listener, { signal: subscription.signal });
  }
  return () => subscription.abort();
}
