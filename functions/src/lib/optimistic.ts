import { random, retry } from "es-toolkit";
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from "firebase-admin/firestore";

const CONFLICT_CODES: readonly unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];
const MAX_RETRY_COUNT = 60;
const BASE_DELAY_MS = 10;
const MAX_DELAY_MS = 1_000;

/** Adds a write that fails `batch` if the document was created, changed or deleted after `snapshot` was read. */
export function writeIfUnchanged(
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  data: DocumentData,
): WriteBatch {
  return snapshot.exists
    ? batch.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime })
    : batch.create(snapshot.ref, data);
}

/**
 * Repeats `readAndWrite`, with jittered backoff, while a precondition of its writes fails. For documents
 * with many concurrent writers, where the read locks of transactions would deadlock.
 */
export function retryOnConflict<Result>(readAndWrite: () => Promise<Result>): Promise<Result> {
  return retry(readAndWrite, {
    retries: MAX_RETRY_COUNT,
    delay: (attempt) => random(Math.min(BASE_DELAY_MS * 2 ** attempt, MAX_DELAY_MS)),
    shouldRetry: (error) => CONFLICT_CODES.includes((error as { code?: unknown }).code),
  });
}
