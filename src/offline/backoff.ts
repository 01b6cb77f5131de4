import { SECOND_MS } from "@domain";

const FIRST_DELAY_MS = SECOND_MS / 2;
const MAX_DELAY_MS = 30 * SECOND_MS;

/** The delay before the next attempt after `failureCount` consecutive failures, which is at least 1. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
