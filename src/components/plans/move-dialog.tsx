import { zodResolver } from "@hookform/resolvers/zod";
import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { DateField } from "@/components/forms/date-field";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useExistingVisits } from "@/hooks/plans/use-visit-calendar";
import { showToast } from "@/lib/toast";
import { addDays, createPlanDaySchema, schedulePlans, type Visit } from "@domain";

interface MoveDialogProps {
  /** Visits of one day, in calling order. */
  visits: Visit[];
  onClose: (hasMoved: boolean) => void;
}

export function MoveDialog({ visits, onClose }: MoveDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatLongDay } = useFormatter();
  const { editor } = useWorkspace();
  const today = useToday();
  const nextDay = addDays(visits[0]?.day ?? today, 1);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ day: createPlanDaySchema(today) })),
    defaultValues: { day: nextDay < today ? today : nextDay },
    mode: "onChange",
  });
  const day = useWatch({ control, name: "day" });
  const repIds = uniq(visits.map(({ rep_id }) => rep_id));
  const existing = useExistingVisits(repIds.length === 1 ? repIds[0] : undefined, day);
  const moves = schedulePlans(
    visits.map((visit) => ({ customer_id: visit.customer_id, rep_id: visit.rep_id, day, visit })),
    existing.visits,
  );
  const skippedCount = visits.length - moves.length;

  async function moveVisits(): Promise<void> {
    onClose(true);
    await Promise.all(moves.map(({ request, slot }) => editor.updateRecord("visits", request.visit, slot)));
    showToast(t("plans.moved", { count: moves.length, date: formatDay(day) }));
  }

  return (
    <Dialog
      title={t("plans.moveTitle", { count: visits.length })}
      onClose={() => onClose(false)}
      buttons={[
        { label: t("common.cancel"), variant: "outline", onPress: () => onClose(false) },
        {
          label: t("plans.move"),
          isDisabled: moves.length === 0 || existing.status === "loading",
          onPress: handleSubmit(moveVisits),
        },
      ]}
    >
      <DateField
        control={control}
        name="day"
        mode="date"
        label={t("plans.newDate")}
        hint={formatLongDay(day)}
      />
      {skippedCount > 0 && <Notice tone="warning" title={t("plans.notMoved", { count: skippedCount })} />}
      {existing.status === "offline" && <Notice tone="info" title={t("plans.unchecked")} />}
    </Dialog>
  );
}
