import type { Observer } from "@/api/reads";
import { isExpectedError } from "@/lib/errors";
import type { Unsubscribe } from "@/services/types";
import { SECOND_MS } from "@domain";
import { getBackoffDelay } from "./backoff";

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

export interface ListenerState {
  phase: "connecting" | "live" | "reconnecting";
  /** The error that ended the last subscription. */
  error?: unknown;
}

export const CONNECTING: ListenerState = { phase: "connecting" };
export const LIVE: ListenerState = { phase: "live" };
const RECONNECTING: ListenerState = { phase: "reconnecting" };

interface RetryOptions<Data> {
  subscribe: (observer: Observer<Data>) => Unsubscribe;
  onData: (data: Data) => void;
  onStateChange?: (state: ListenerState) => void;
  /** Called once for consecutive failures that a retry cannot resolve, such as a missing index. */
  onUnexpectedError?: (error: unknown) => void;
}

/** Keeps a listener subscribed, with backoff after each error, and reports whether it is live. */
export function listenWithRetry<Data>({
  subscribe,
  onData,
  onStateChange,
  onUnexpectedError,
}: RetryOptions<Data>): Unsubscribe {
  let state = CONNECTING;
  let failureCount = 0;
  let timer = setTimeout(() => setState(RECONNECTING), CONNECT_TIMEOUT_MS);

  function setState(nextState: ListenerState): void {
    clearTimeout(timer);
    if (nextState === state) return;
    state = nextState;
    onStateChange?.(state);
  }

  const observer: Observer<Data> = {
    onData(data) {
      failureCount = 0;
      onData(data);
      setState(LIVE);
    },
    // The SDK also reports its cache once before the first response, which is no disconnection.
    onDisconnect() {
      if (state === LIVE) setState(RECONNECTING);
    },
    onError(error) {
      failureCount += 1;
      if (failureCount === 1 && !isExpectedError(error)) onUnexpectedError?.(error);
      setState({ phase: "reconnecting", error });
      timer = setTimeout(() => (unsubscribe = subscribe(observer)), getBackoffDelay(failureCount));
    },
  };
  let unsubscribe = subscribe(observer);

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
