import { StackActions, useNavigation } from "@react-navigation/native";
import IconCalendarPlus from "@tabler/icons-react-native/IconCalendarPlus";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconPlayerTrackNext from "@tabler/icons-react-native/IconPlayerTrackNext";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useToday } from "@/contexts/time-context";
import { useRecord } from "@/hooks/data/use-record";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { useRound } from "@/hooks/visits/use-round";
import { addDays, isPlanned, LIMITS, type Customer } from "@domain";

interface NextStepsCardProps {
  customer: Customer;
  endedVisitId: string;
}

/** What to do after a visit. Each step is offered until it has been taken. */
export function NextStepsCard({ customer, endedVisitId }: NextStepsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const visit = useRecord("visits", endedVisitId).data;
  const tasks = useWorkingSet("unfinishedTasks").data ?? [];
  const upcomingVisits = useWorkingSet("upcomingVisits").data ?? [];
  const nextVisit = useRound().data?.find(isPlanned);
  if (!visit) return null;

  const customerId = customer.id;
  const needsTask =
    visit.outcome === "follow_up" &&
    !tasks.some((task) => task.customer_id === customerId && task.created_at >= (visit.check_in_at ?? 0));
  const needsNewDate =
    visit.outcome === "closed" &&
    !upcomingVisits.some((other) => other.customer_id === customerId && isPlanned(other));
  if (!needsTask && !needsNewDate && !nextVisit) return null;

  const taskTitle = t("visits.followUpTitle", { name: customer.name }).slice(0, LIMITS.nameLength);
  return (
    <SectionCard icon={IconPlayerTrackNext} title={t("visits.nextSteps")}>
      {needsTask && (
        <ListRow
          title={t("visits.addFollowUp")}
          leading={<Icon glyph={IconChecklist} />}
          onPress={() => navigation.navigate("TaskForm", { customerId, title: taskTitle })}
        />
      )}
      {needsNewDate && (
        <ListRow
          title={t("visits.planNewDate")}
          leading={<Icon glyph={IconCalendarPlus} />}
          onPress={() =>
            navigation.navigate("VisitPlanForm", { customerId, repId: visit.rep_id, day: addDays(today, 1) })
          }
        />
      )}
      {nextVisit && (
        <ListRow
          title={nextVisit.customer_name}
          subtitle={t("visits.nextShop")}
          leading={<Icon glyph={IconRoute} />}
          onPress={() => navigation.dispatch(StackActions.replace("Customer", { id: nextVisit.customer_id }))}
        />
      )}
    </SectionCard>
  );
}
