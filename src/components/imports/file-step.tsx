import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconFileSpreadsheet from "@tabler/icons-react-native/IconFileSpreadsheet";
import IconShare from "@tabler/icons-react-native/IconShare";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/templates/screen";
import { ActionBar, ScrollContent } from "@/components/templates/scroll-content";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import { ChoiceGroup } from "@/components/ui/choice-group";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import type { RefusedFile } from "@/hooks/imports/use-import-file";
import { getDeviceDecimalSeparator } from "@/lib/i18n";
import { describeImportProblem } from "@/lib/import-problem";
import { buildTemplateCsv, IMPORT_KINDS, LIMITS, type ImportKind } from "@domain";

interface FileStepProps {
  kind: ImportKind;
  refusedFile: RefusedFile | null;
  onChangeKind: (kind: ImportKind) => void;
  onPickFile: () => Promise<void>;
}

export function FileStep({ kind, refusedFile, onChangeKind, onPickFile }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const kindOptions = IMPORT_KINDS.map((value) => ({ value, label: t(`imports.${value}.label`) }));

  function shareTemplate(): Promise<void> {
    return files.shareCsv(
      t("imports.templateFileName", { kind: t(`imports.${kind}.label`) }),
      buildTemplateCsv(kind, (field) => t(`imports.fields.${field}`), getDeviceDecimalSeparator()),
    );
  }

  return (
    <Screen title={t(`imports.${kind}.title`)}>
      <ScrollContent>
        <ChoiceGroup label={t("imports.kind")} options={kindOptions} value={kind} onChange={onChangeKind} />
        {refusedFile && (
          <Notice
            tone="danger"
            title={t("imports.fileRefused", { name: refusedFile.name })}
            message={describeImportProblem(refusedFile.problem)}
          />
        )}
        <SectionCard icon={IconFileSpreadsheet} title={t("imports.yourFile")}>
          <CardBody>
            <Text variant="small">{t(`imports.${kind}.columns`)}</Text>
            <Text variant="small">{t(`imports.${kind}.matching`)}</Text>
            <Text variant="small">{t("imports.fileHint", LIMITS)}</Text>
            <Button
              variant="outline"
              icon={IconShare}
              label={t("imports.shareTemplate")}
              onPress={shareTemplate}
            />
          </CardBody>
        </SectionCard>
      </ScrollContent>
      <ActionBar>
        <Button icon={IconFileImport} label={t("imports.chooseFile")} onPress={onPickFile} />
      </ActionBar>
    </Screen>
  );
}
