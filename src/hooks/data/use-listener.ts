import { useEffect, useReducer, useState } from "react";
import { CONNECTING, type ListenerState } from "@/offline/listen-with-retry";
import type { Unsubscribe } from "@/services/types";

type StartListener = (onStateChange: (state: ListenerState) => void) => Unsubscribe | undefined;

/** Runs a listener while the component is mounted. `startListener` must be memoized. */
export function useListener(startListener: StartListener): [state: ListenerState, restart: () => void] {
  const [restartCount, restart] = useReducer((count: number) => count + 1, 0);
  const [report, setReport] = useState<{ source: StartListener; state: ListenerState }>();

  useEffect(
    () => startListener((state) => setReport({ source: startListener, state })),
    [startListener, restartCount],
  );

  function restartListener(): void {
    setReport(undefined);
    restart();
  }
  return [report?.source === startListener ? report.state : CONNECTING, restartListener];
}
