import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/contexts/workspace-context";
import { showToast } from "@/lib/toast";
import { suggestCustomerPosition, type Coordinates, type Customer, type Visit } from "@domain";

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
    <Card className="flex-row items-center gap-2 pl-3">
      <Icon glyph={IconCurrentLocation} color="info" />
      <Text variant="small" className="flex-1 py-2">
        {t("visits.positionOffer")}
      </Text>
      <Button
        variant="link"
        size="small"
        label={t("common.save")}
        accessibleName={t("visits.savePosition")}
        onPress={() => savePosition(suggestedPosition)}
      />
    </Card>
  );
}
