/**
 * Resolves at the first request to stop the process. Later ones are ignored, so that they cannot interrupt
 * the clean-up: npm forwards the terminal's Ctrl-C, which therefore arrives twice.
 */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve());
  });
}
