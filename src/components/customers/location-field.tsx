import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { DetailField } from "@/components/ui/detail-field";
import { IconButton } from "@/components/ui/icon-button";
import { useServices } from "@/contexts/services-context";
import { formatCoordinates } from "@/lib/format";
import { readPosition } from "@/lib/read-position";
import { showToast } from "@/lib/toast";
import type { Coordinates, CustomerFields } from "@domain";

export function LocationField({ form }: { form: UseFormReturn<CustomerFields> }): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const [lat, lng] = useWatch({ control: form.control, name: ["lat", "lng"] });

  function setCoordinates(coordinates: Coordinates | null): void {
    form.setValue("lat", coordinates?.lat ?? null, { shouldDirty: true });
    form.setValue("lng", coordinates?.lng ?? null, { shouldDirty: true });
  }

  async function capturePosition(): Promise<void> {
    const position = await readPosition(location);
    if (position) setCoordinates(position);
    else showToast(t("customers.locationUnavailable"), "danger");
  }

  return (
    <>
      <DetailField
        label={t("customers.location")}
        value={formatCoordinates(lat, lng)}
        action={
          <IconButton
            icon={IconX}
            label={t("customers.removeLocation")}
            onPress={() => setCoordinates(null)}
          />
        }
      />
      <Button
        variant="outline"
        icon={IconCurrentLocation}
        label={t("customers.useLocation")}
        onPress={capturePosition}
      />
    </>
  );
}
