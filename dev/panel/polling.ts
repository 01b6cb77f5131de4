import { noop } from "es-toolkit";

const POLL_INTERVAL_MS = 2_000;

/** Polls until the returned function is called. A poll that fails, as while a server is stopped, is skipped. */
export function startPolling<Data>(fetchData: () => Promise<Data>, onData: (data: Data) => void): () => void {
  const pollData = () => fetchData().then(onData, noop);
  void pollData();
  const timer = setInterval(pollData, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
