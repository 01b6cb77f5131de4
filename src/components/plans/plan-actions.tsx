import { useNavigation } from "@react-navigation/native";
import IconCalendarShare from "@tabler/icons-react-native/IconCalendarShare";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "@/components/templates/scroll-content";
import { ButtonRow } from "@/components/ui/button-row";
import { StartVisitButton } from "@/components/visits/start-visit-button";
import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { usePlanActions } from "@/hooks/plans/use-plan-actions";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useVisitCustomer } from "@/hooks/visits/use-visit-customer";
import type { Visit } from "@domain";
import { MoveDialog } from "./move-dialog";

/** The action bar of a visit that has not been started. */
export function PlanActions({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const today = useToday();
  const customer = useVisitCustomer(visit);
  const { removePlans } = usePlanActions();
  const moveDialog = useDisclosure();

  async function removeAndLeave(): Promise<void> {
    if (await removePlans([visit])) navigation.goBack();
  }

  return (
    <ActionBar>
      <ButtonRow
        buttons={[
          { label: t("plans.remove"), icon: IconTrash, variant: "outline", onPress: removeAndLeave },
          { label: t("plans.move"), icon: IconCalendarShare, variant: "outline", onPress: moveDialog.open },
        ]}
      />
      {customer && visit.rep_id === actor.id && visit.day === today && (
        <StartVisitButton customer={customer} />
      )}
      {moveDialog.isOpen && <MoveDialog visits={[visit]} onClose={moveDialog.close} />}
    </ActionBar>
  );
}
