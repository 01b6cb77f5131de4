import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { askConfirmation } from "@/lib/confirmation";
import { isPlanned, type Customer, type Visit } from "@domain";
import { useRound } from "./use-round";
import { useRunningVisit } from "./use-running-visit";
import { useShowVisit } from "./use-show-visit";
import { useVisitActions } from "./use-visit-actions";

/** Returns a function that checks in at a customer, on today's plan if there is one, and shows the visit. */
export function useStartVisit(): (customer: Customer) => Promise<void> {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { checkIn } = useVisitActions();
  const round = useRound().data;
  const runningVisit = useRunningVisit();
  const showVisit = useShowVisit();

  function confirmReturn({ customer_name }: Visit): Promise<boolean> {
    return askConfirmation({
      title: t("refusals.visit_in_progress"),
      message: t("visits.stillVisiting", { name: customer_name }),
      confirmLabel: t("visits.open"),
    });
  }

  return async (customer) => {
    if (runningVisit) {
      if (runningVisit.customer_id === customer.id || (await confirmReturn(runningVisit)))
        showVisit(runningVisit);
      return;
    }
    const plan = round?.find((visit) => isPlanned(visit) && visit.customer_id === customer.id);
    showVisit(await checkIn(customer, plan));
    playHaptic("success");
  };
}
