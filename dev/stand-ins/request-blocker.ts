import { compact } from "es-toolkit";
import type { ClientPorts } from "../../test/emulator/client";
import { getLoopbackUrl } from "../../test/emulator/suite";
import { subscribeToConditions } from "./conditions";
import { getNetworkCondition } from "./network";

/** The browser fails a request for this URL with a network error, without opening a connection. */
const UNREACHABLE_URL = "about:unreachable";

/**
 * Fails this page's requests to the emulators, open streams included, unless the network condition is "online".
 * Auth, callables and Firestore's streams use `fetch`; Firestore's other requests use `XMLHttpRequest`.
 */
export function installRequestBlocker(ports: ClientPorts): void {
  const backendOrigins = [ports.auth, ports.firestore, ports.functions].map(getLoopbackUrl);
  let connection = new AbortController();

  function updateConnection(): void {
    if (getNetworkCondition() !== "online") connection.abort(new TypeError("Failed to fetch"));
    else if (connection.signal.aborted) connection = new AbortController();
  }
  updateConnection();
  subscribeToConditions(updateConnection);

  function isBackendUrl(url: string | URL): boolean {
    return backendOrigins.includes(new URL(url, window.location.href).origin);
  }

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input: RequestInfo | URL, options?: RequestInit) => {
    if (!isBackendUrl(input instanceof Request ? input.url : input)) return browserFetch(input, options);
    const signals = compact([connection.signal, options?.signal, input instanceof Request && input.signal]);
    return browserFetch(input, { ...options, signal: AbortSignal.any(signals) });
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, connection.signal.aborted && isBackendUrl(url) ? UNREACHABLE_URL : url);
    }
  };
}
