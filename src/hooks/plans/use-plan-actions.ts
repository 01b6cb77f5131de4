import { useTranslation } from "react-i18next";
import { useWorkspace } from "@/contexts/workspace-context";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import type { ScheduledPlan, Visit } from "@domain";

interface PlanActions {
  createPlans: (plans: ScheduledPlan[]) => Promise<void>;
  /** Asks first, and resolves to false if the user declines. */
  removePlans: (visits: Visit[]) => Promise<boolean>;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  return {
    async createPlans(plans) {
      await Promise.all(
        plans.map(({ request: { customer_id, rep_id }, slot }) =>
          editor.createRecord("visits", { customer_id, rep_id, ...slot }),
        ),
      );
      showToast(t("plans.planned", { count: plans.length }));
    },

    async removePlans(visits) {
      const isConfirmed = await askConfirmation({
        title: t("plans.removeTitle", { count: visits.length }),
        confirmLabel: t("plans.remove"),
        isDestructive: true,
      });
      if (!isConfirmed) return false;

      await Promise.all(visits.map((visit) => editor.deleteRecord("visits", visit)));
      showToast(t("plans.removed", { count: visits.length }));
      return true;
    },
  };
}
