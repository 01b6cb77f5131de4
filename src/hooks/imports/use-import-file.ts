import { useState } from "react";
import { useServices } from "@/contexts/services-context";
import type { PickedFile } from "@/services/types";
import {
  MAX_IMPORT_BYTES,
  readImportTable,
  type ImportKind,
  type ImportProblem,
  type ImportTable,
} from "@domain";

export interface ImportFile {
  kind: ImportKind;
  name: string;
  text: string;
  table: ImportTable;
}

export interface RefusedFile {
  name: string;
  problem: ImportProblem;
}

interface ImportFileState {
  file: ImportFile | RefusedFile | null;
  pickFile: () => Promise<void>;
  clearFile: () => void;
}

async function loadFile(
  kind: ImportKind,
  { name, byteCount, readBytes }: PickedFile,
): Promise<ImportFile | RefusedFile> {
  if (byteCount > MAX_IMPORT_BYTES) return { name, problem: { line: 1, cause: "file_too_large" } };

  const text = new TextDecoder().decode(await readBytes());
  const table = readImportTable(kind, text);
  return "cause" in table ? { name, problem: table } : { kind, name, text, table };
}

export function useImportFile(kind: ImportKind): ImportFileState {
  const { files } = useServices();
  const [file, setFile] = useState<ImportFileState["file"]>(null);

  async function pickFile(): Promise<void> {
    const pickedFile = await files.pickCsv();
    if (pickedFile) setFile(await loadFile(kind, pickedFile));
  }
  return { file, pickFile, clearFile: () => setFile(null) };
}
