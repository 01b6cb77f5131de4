import IconCopy from "@tabler/icons-react-native/IconCopy";
import { countBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryFallback } from "@/components/templates/query-fallback";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useWeekCopy } from "@/hooks/plans/use-week-copy";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { DayRange, ScheduledPlan } from "@domain";

interface CopyWeekProps {
  /** Undefined for the user's whole team. */
  repId: string | undefined;
  /** The week that receives the copy. */
  week: DayRange;
}

function CopySummary({ plans }: { plans: ScheduledPlan[] }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatter();
  const countsByDay = countBy(plans, ({ slot }) => slot.planned_for);
  return (
    <>
      <Text color="neutral">{t(plans.length === 0 ? "plans.nothingToCopy" : "plans.copyMessage")}</Text>
      {Object.entries(countsByDay).map(([day, count]) => (
        <View key={day} className="flex-row gap-3">
          <Text variant="small" className="flex-1">
            {formatLongDay(day)}
          </Text>
          <Text variant="label">{t("visits.count", { count })}</Text>
        </View>
      ))}
    </>
  );
}

function CopyWeekDialog({ repId, week, onClose }: CopyWeekProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { plans, copyWeek } = useWeekCopy(repId, week);

  function closeAndCopy(): Promise<void> {
    onClose();
    return copyWeek();
  }

  return (
    <Dialog
      title={t("plans.copyLastWeek")}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), variant: "outline", onPress: onClose },
        {
          label: t("plans.copy"),
          isDisabled: !plans.data?.length || plans.isRefreshing,
          onPress: closeAndCopy,
        },
      ]}
    >
      {plans.data ? <CopySummary plans={plans.data} /> : <QueryFallback query={plans} isCompact />}
    </Dialog>
  );
}

export function CopyWeekButton(props: CopyWeekProps): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <View className="border-t border-border">
      <Button
        variant="link"
        size="small"
        icon={IconCopy}
        label={t("plans.copyLastWeek")}
        onPress={dialog.open}
      />
      {dialog.isOpen && <CopyWeekDialog {...props} onClose={dialog.close} />}
    </View>
  );
}
