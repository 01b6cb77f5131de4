import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { suggestCustomerPosition, type Coordinates, type Customer, type Visit } from "@domain";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useWorkspace } from "@/contexts/workspace-context";
import { showToast } from "@/lib/toast";

/** Offers the check-in's position to a customer that has none. */
export function PositionOffer({
  customer,
  visit,
}: {
  customer: Customer;
  visit: Visit;
}): ReactElement | null {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const suggestedPosition = suggestCustomerPosition(customer, visit);
  if (!suggestedPosition) return null;

  async function savePosition(position: Coordinates): Promise<void> {
    await editor.updateRecord("customers", customer, position);
    showToast(t("visits.positionSaved"));
  }

  return (
    <Notice tone="info" title={t("visits.positionOffer")}>
      <Button
        variant="outline"
        size="small"
        label={t("visits.savePosition")}
        onPress={() => savePosition(suggestedPosition)}
      />
    </Notice>
  );
}
