import type { ReactElement } from "react";
import { FileStep } from "@/components/imports/file-step";
import { ImportSteps } from "@/components/imports/import-steps";
import { useImportFile } from "@/hooks/imports/use-import-file";
import type { RouteProps } from "@/navigation/types";
import { NotFoundScreen } from "@/screens/not-found-screen";
import { IMPORT_KINDS } from "@domain";

export function ImportScreen({ route, navigation }: RouteProps<"Import">): ReactElement {
  const { kind } = route.params;
  const { file, pickFile, clearFile } = useImportFile(kind);
  if (!IMPORT_KINDS.includes(kind)) return <NotFoundScreen />;
  if (file && "table" in file) return <ImportSteps file={file} onClearFile={clearFile} />;
  return (
    <FileStep
      kind={kind}
      refusedFile={file}
      onChangeKind={(nextKind) => navigation.setParams({ kind: nextKind })}
      onPickFile={pickFile}
    />
  );
}
