import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/templates/screen";
import { ActionBar, ScrollContent } from "@/components/templates/scroll-content";
import { Button } from "@/components/ui/button";
import { HeaderCard } from "@/components/ui/header-card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { ImportFile } from "@/hooks/imports/use-import-file";
import type { ImportTransfer } from "@/hooks/imports/use-import-run";

export function ProgressStep({
  file,
  transfer,
}: {
  file: ImportFile;
  transfer: ImportTransfer;
}): ReactElement {
  const { t } = useTranslation();
  const [isStopping, setIsStopping] = useState(false);
  const { phase, doneCount, rowCount, controller } = transfer;

  function stopTransfer(): void {
    controller.abort();
    setIsStopping(true);
  }
  usePreventRemove(!isStopping, stopTransfer);

  return (
    <Screen title={t(`imports.${file.kind}.title`)}>
      <ScrollContent>
        <HeaderCard title={t(`imports.${phase}`)} subtitle={file.name} trailing={<Spinner />}>
          <ProgressBar
            label={t(`imports.${phase}`)}
            segments={[{ fraction: doneCount / Math.max(rowCount, 1) }]}
          />
          <Text variant="label">{t("imports.progress", { done: doneCount, total: rowCount })}</Text>
          <Text variant="small" color="neutral">
            {t("imports.keepOpen")}
          </Text>
        </HeaderCard>
      </ScrollContent>
      <ActionBar>
        <Button
          variant="outline"
          label={t(isStopping ? "imports.stopping" : "imports.stop")}
          isDisabled={isStopping}
          onPress={stopTransfer}
        />
      </ActionBar>
    </Screen>
  );
}
