import { zodResolver } from "@hookform/resolvers/zod";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import { chunk, groupBy, sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MonthStepper } from "@/components/figures/month-stepper";
import { FormTemplate } from "@/components/templates/form-template";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/contexts/workspace-context";
import type { EditableTargets } from "@/hooks/targets/use-editable-targets";
import { useTargets } from "@/hooks/targets/use-targets";
import { confirmDiscard } from "@/hooks/use-discard-guard";
import { useTeamName } from "@/hooks/use-teams";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import {
  addMonths,
  foldText,
  formatDecimalAmount,
  listTargetEdits,
  MAX_TARGETS_PER_CALL,
  parseAmount,
  targetFormSchema,
  type MonthKey,
  type Profile,
  type TargetAmounts,
  type TargetFormOutput,
  type TargetFormValues,
} from "@domain";
import { TargetsSummary, TeamTargetsCard } from "./target-fields";

function buildFormValues(reps: Profile[], amounts: TargetAmounts): TargetFormValues {
  const entries = reps.map(({ id }) => {
    const amount = amounts[id] ?? null;
    return [id, amount === null ? "" : formatDecimalAmount(amount)] as const;
  });
  return { amounts: Object.fromEntries(entries) };
}

interface TargetsFormProps extends EditableTargets {
  month: MonthKey;
  onMonthChange: (month: MonthKey) => void;
}

export function TargetsForm({ reps, storedAmounts, month, onMonthChange }: TargetsFormProps): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();
  const getTeamName = useTeamName();
  const previousTargets = useTargets(addMonths(month, -1)).data;
  const form = useForm({
    resolver: zodResolver(targetFormSchema),
    values: buildFormValues(reps, storedAmounts),
    resetOptions: { keepDirtyValues: true },
  });
  // `keepDirtyValues` works only while `dirtyFields` is read during rendering.
  const hasEdits = form.formState.dirtyFields.amounts !== undefined;
  const teams = sortBy(Object.entries(groupBy(reps, ({ team_id }) => getTeamName(team_id))), [
    ([name]) => foldText(name),
  ]);

  async function changeMonth(newMonth: MonthKey): Promise<void> {
    if (!hasEdits || (await confirmDiscard())) onMonthChange(newMonth);
  }

  async function copyPreviousMonth(): Promise<void> {
    const texts = form.getValues("amounts");
    const copiedTargets = previousTargets?.filter(({ rep_id }) => rep_id in texts) ?? [];
    if (copiedTargets.length === 0) {
      showToast(t("targets.nothingToCopy"), "warning");
      return;
    }

    const replacesText = copiedTargets.some(
      ({ rep_id, amount }) => texts[rep_id] && parseAmount(texts[rep_id]) !== amount,
    );
    const question = {
      title: t("targets.replaceTitle"),
      message: t("targets.replaceMessage"),
      confirmLabel: t("targets.replace"),
    };
    if (replacesText && !(await askConfirmation(question))) return;

    for (const { rep_id, amount } of copiedTargets) {
      form.setValue(`amounts.${rep_id}`, formatDecimalAmount(amount), { shouldDirty: true });
    }
    await form.trigger();
    showToast(t("targets.copied", { count: copiedTargets.length }));
  }

  async function saveTargets({ amounts }: TargetFormOutput): Promise<void> {
    for (const edits of chunk(listTargetEdits(storedAmounts, amounts), MAX_TARGETS_PER_CALL)) {
      await callFunction("setTargets", { month, edits });
    }
    form.reset(buildFormValues(reps, amounts), { keepDirtyValues: false });
    showToast(t("targets.saved"));
  }

  return (
    <FormTemplate
      title={t("targets.title")}
      form={form}
      summary={<TargetsSummary control={form.control} reps={reps} />}
      actions={[{ label: t("common.save"), onSubmit: saveTargets }]}
    >
      <MonthStepper month={month} onChange={changeMonth} />
      <Button
        variant="outline"
        size="small"
        icon={IconCopy}
        label={t("targets.copyLastMonth")}
        isDisabled={!previousTargets}
        onPress={copyPreviousMonth}
      />
      <Text variant="small" color="neutral">
        {t("targets.hint")}
      </Text>
      {teams.map(([teamName, teamReps]) => (
        <TeamTargetsCard key={teamName} control={form.control} teamName={teamName} reps={teamReps} />
      ))}
    </FormTemplate>
  );
}
