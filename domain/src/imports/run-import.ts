import { chunk, sortBy } from "es-toolkit";
import { MAX_IMPORT_CHUNK_SIZE, type ImportJob } from "../callables/imports";
import { getPrimaryKey } from "./match-keys";
import { isWriteOutcome } from "./report";
import type { ImportKind, ImportRow, RowOutcome } from "./rows";

interface ImportProgress {
  /** The outcomes of the rows that the server has confirmed so far. */
  outcomes: readonly RowOutcome[];
  rowCount: number;
}

export interface ImportTransport {
  callFunction: (name: "previewImportRows" | "importRows", input: ImportJob) => Promise<RowOutcome[]>;
  /** Called before the first chunk and after each one. */
  onProgress?: (progress: ImportProgress) => void;
  /** Stops after the chunk in flight. The result then covers only the rows that were sent. */
  signal?: AbortSignal;
}

/** Each user takes several requests to Firebase Authentication. */
const WRITE_CHUNK_SIZES: Record<ImportKind, number> = {
  products: MAX_IMPORT_CHUNK_SIZE,
  customers: MAX_IMPORT_CHUNK_SIZE,
  users: 10,
};

async function sendChunks(
  chunks: ImportRow[][],
  sendChunk: (rows: ImportRow[]) => Promise<RowOutcome[]>,
  { onProgress, signal }: ImportTransport,
): Promise<RowOutcome[]> {
  const rowCount = chunks.flat().length;
  const outcomes: RowOutcome[] = [];
  onProgress?.({ outcomes, rowCount });
  for (const rows of chunks) {
    if (signal?.aborted) break;
    outcomes.push(...(await sendChunk(rows)));
    onProgress?.({ outcomes, rowCount });
  }
  return sortBy(outcomes, ["line"]);
}

/** Asks the server what each row of `job` would do, without writing. */
export function previewImport(job: ImportJob, transport: ImportTransport): Promise<RowOutcome[]> {
  // Sorted by key, a chunk's records lie in one narrow index range, which the server reads in one query.
  const keyedRows = job.rows.map((row) => ({ row, key: getPrimaryKey(job.kind, row) }));
  const sortedRows = sortBy(keyedRows, ["key"]).map(({ row }) => row);
  return sendChunks(
    chunk(sortedRows, MAX_IMPORT_CHUNK_SIZE),
    (rows) => transport.callFunction("previewImportRows", { ...job, rows }),
    transport,
  );
}

/** Writes the rows that `preview` adds or changes, and returns their outcomes. Safe to repeat. */
export function runImport(
  job: ImportJob,
  preview: readonly RowOutcome[],
  transport: ImportTransport,
): Promise<RowOutcome[]> {
  const rowByLine = new Map(job.rows.map((row) => [row.line, row]));
  // A handover reads all the customers of the former owner, so that owner's rows go in as few chunks as possible.
  const writes = sortBy(preview.filter(isWriteOutcome), [
    ({ changes }) => changes.find(({ field }) => field === "owner")?.from ?? "",
  ]);
  const rowsToWrite = writes.map(({ line, record_id }) => ({
    ...rowByLine.get(line),
    ...(record_id !== null && { record_id }),
    line,
  }));
  return sendChunks(
    chunk(rowsToWrite, WRITE_CHUNK_SIZES[job.kind]),
    (rows) => transport.callFunction("importRows", { ...job, rows }),
    transport,
  );
}
