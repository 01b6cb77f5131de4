import { useNavigation, usePreventRemove } from "@react-navigation/native";
import IconShare from "@tabler/icons-react-native/IconShare";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UnsentInvitationsNotice } from "@/components/accounts/unsent-invitations-notice";
import { Screen } from "@/components/templates/screen";
import { ActionBar } from "@/components/templates/scroll-content";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { Tone } from "@/constants/colors";
import { useServices } from "@/contexts/services-context";
import type { ImportFile } from "@/hooks/imports/use-import-file";
import type { ImportReview } from "@/hooks/imports/use-import-run";
import { getDeviceDecimalSeparator } from "@/lib/i18n";
import { describeImportProblem } from "@/lib/import-problem";
import { buildImportReport, buildProblemsCsv, isWriteOutcome } from "@domain";
import { ReportList } from "./report-list";

const STAGE_TONES = {
  ready: "info",
  empty: "info",
  interrupted: "warning",
  finished: "success",
} satisfies Record<string, Tone>;
type Stage = keyof typeof STAGE_TONES;

function getStage(writeCount: number, writtenCount: number | undefined): Stage {
  if (writtenCount === undefined) return writeCount > 0 ? "ready" : "empty";
  return writtenCount < writeCount ? "interrupted" : "finished";
}

interface ReviewStepProps {
  file: ImportFile;
  review: ImportReview;
  onRun: () => Promise<void>;
  onBack: () => void;
  onClearFile: () => void;
}

/** The preview before the import, and the result after it. */
export function ReviewStep({
  file: { kind, table },
  review,
  onRun,
  onBack,
  onClearFile,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { job, readingProblems, previewOutcomes, runOutcomes } = review;
  const report = useMemo(
    () => buildImportReport(table, readingProblems, previewOutcomes.concat(runOutcomes ?? [])),
    [table, readingProblems, previewOutcomes, runOutcomes],
  );
  const writeCount = previewOutcomes.filter(isWriteOutcome).length;
  const stage = getStage(writeCount, runOutcomes?.length);
  usePreventRemove(stage !== "finished", onBack);

  function shareProblems(): Promise<void> {
    return files.shareCsv(
      t("imports.problemsFileName", { kind: t(`imports.${kind}.label`) }),
      buildProblemsCsv(
        table.header,
        report.skipped,
        {
          lineHeader: t("imports.lineHeader"),
          problemHeader: t("imports.problemHeader"),
          describeProblem: describeImportProblem,
        },
        getDeviceDecimalSeparator(),
      ),
    );
  }

  const mainButtons: Record<Stage, ButtonProps> = {
    ready: { label: t("imports.run", { count: writeCount }), onPress: onRun },
    empty: { label: t("imports.anotherFile"), onPress: onClearFile },
    interrupted: { label: t("imports.resume"), onPress: onRun },
    finished: { label: t("common.done"), onPress: () => navigation.goBack() },
  };
  const unchangedCount = report.unchanged.length;
  const unchangedMessage = unchangedCount > 0 ? t("imports.unchanged", { count: unchangedCount }) : undefined;

  return (
    <Screen title={t(`imports.${kind}.title`)}>
      <View className="flex-1 gap-3 px-4 pb-1 pt-4">
        <Notice
          tone={STAGE_TONES[stage]}
          title={t(`imports.stages.${stage}`, { done: runOutcomes?.length, total: writeCount })}
          message={stage === "interrupted" ? t("imports.interruptedHint") : unchangedMessage}
        />
        {kind === "users" && stage === "finished" && <UnsentInvitationsNotice />}
        <ReportList report={report} job={job} isFinished={stage === "finished"} />
      </View>
      <ActionBar>
        {report.skipped.length > 0 && (
          <Button
            variant="outline"
            icon={IconShare}
            label={t("imports.shareProblems")}
            onPress={shareProblems}
          />
        )}
        <Button {...mainButtons[stage]} />
      </ActionBar>
    </Screen>
  );
}
