import { delay } from "es-toolkit";

const POLL_INTERVAL_MS = 50;

/** Repeats `assertCondition` until it stops throwing. After `timeoutMs`, throws its last error. */
export async function waitUntil<Result>(
  assertCondition: () => Result | Promise<Result>,
  timeoutMs = 30_000,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
