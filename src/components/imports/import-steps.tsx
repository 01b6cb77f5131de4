import type { ReactElement } from "react";
import type { ImportFile } from "@/hooks/imports/use-import-file";
import { useImportRun } from "@/hooks/imports/use-import-run";
import { ColumnsStep } from "./columns-step";
import { ProgressStep } from "./progress-step";
import { ReviewStep } from "./review-step";

/** The steps after a file has been picked. They share one route, and going back returns to the previous step. */
export function ImportSteps({
  file,
  onClearFile,
}: {
  file: ImportFile;
  onClearFile: () => void;
}): ReactElement {
  const { settings, review, transfer, previewRows, writeRows, clearReview } = useImportRun(file);
  if (transfer) return <ProgressStep file={file} transfer={transfer} />;
  if (!review)
    return <ColumnsStep file={file} settings={settings} onSubmit={previewRows} onBack={onClearFile} />;
  return (
    <ReviewStep
      file={file}
      review={review}
      onRun={() => writeRows(review)}
      onBack={clearReview}
      onClearFile={onClearFile}
    />
  );
}
