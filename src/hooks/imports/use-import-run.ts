import { differenceBy } from "es-toolkit";
import { useEffect, useState } from "react";
import { BULK_REQUEST_TIMEOUT_MS } from "@/api/request";
import { useWorkspace } from "@/contexts/workspace-context";
import {
  guessColumns,
  previewImport,
  readImport,
  runImport,
  type ColumnMapping,
  type ImportDefaults,
  type ImportJob,
  type ImportKind,
  type ImportProblem,
  type ImportTransport,
  type RowOutcome,
} from "@domain";
import type { ImportFile } from "./use-import-file";

const INITIAL_DEFAULTS: Record<ImportKind, ImportDefaults> = {
  products: {},
  customers: { type: "retailer" },
  users: { role: "rep" },
};

export interface ImportSettings {
  columns: ColumnMapping;
  defaults: ImportDefaults;
}

export interface ImportReview {
  job: ImportJob;
  readingProblems: ImportProblem[];
  previewOutcomes: RowOutcome[];
  /** The rows that the server has written; null until the import has been started. */
  runOutcomes: RowOutcome[] | null;
}

export interface ImportTransfer {
  phase: "checking" | "importing";
  doneCount: number;
  rowCount: number;
  controller: AbortController;
}

interface ImportRun {
  settings: ImportSettings;
  review: ImportReview | null;
  /** Present while chunks are being sent. */
  transfer: ImportTransfer | null;
  previewRows: (settings: ImportSettings) => Promise<void>;
  /** Starts the import, or continues an interrupted one. */
  writeRows: (review: ImportReview) => Promise<void>;
  clearReview: () => void;
}

export function useImportRun({ kind, text, table }: ImportFile): ImportRun {
  const { callFunction } = useWorkspace();
  const [settings, setSettings] = useState<ImportSettings>(() => ({
    columns: guessColumns(kind, table.header.cells),
    defaults: INITIAL_DEFAULTS[kind],
  }));
  const [review, setReview] = useState<ImportReview | null>(null);
  const [transfer, setTransfer] = useState<ImportTransfer | null>(null);

  const activeController = transfer?.controller;
  useEffect(() => () => activeController?.abort(), [activeController]);

  function createTransport(
    phase: ImportTransfer["phase"],
    onOutcomes?: (outcomes: readonly RowOutcome[]) => void,
  ): ImportTransport {
    const controller = new AbortController();
    return {
      callFunction: (name, input) => callFunction(name, input, BULK_REQUEST_TIMEOUT_MS),
      signal: controller.signal,
      onProgress({ outcomes, rowCount }) {
        setTransfer({ phase, doneCount: outcomes.length, rowCount, controller });
        onOutcomes?.(outcomes);
      },
    };
  }

  async function previewRows({ columns, defaults }: ImportSettings): Promise<void> {
    setSettings({ columns, defaults });
    const { rows, problems: readingProblems } = readImport(kind, text, { columns });
    const job = { kind, rows, defaults };
    const transport = createTransport("checking");
    try {
      const previewOutcomes = await previewImport(job, transport);
      if (!transport.signal?.aborted) setReview({ job, readingProblems, previewOutcomes, runOutcomes: null });
    } finally {
      setTransfer(null);
    }
  }

  async function writeRows(current: ImportReview): Promise<void> {
    const writtenOutcomes = current.runOutcomes ?? [];
    const remainingOutcomes = differenceBy(current.previewOutcomes, writtenOutcomes, ({ line }) => line);
    const transport = createTransport("importing", (outcomes) =>
      setReview({ ...current, runOutcomes: [...writtenOutcomes, ...outcomes] }),
    );
    await runImport(current.job, remainingOutcomes, transport).finally(() => setTransfer(null));
  }

  return { settings, review, transfer, previewRows, writeRows, clearReview: () => setReview(null) };
}
