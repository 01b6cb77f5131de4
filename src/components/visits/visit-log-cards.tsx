import IconClipboardText from "@tabler/icons-react-native/IconClipboardText";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { useFormatter } from "@/contexts/formatter-context";
import { useDistanceText } from "@/hooks/visits/use-distance-text";
import { useVisitOrders } from "@/hooks/visits/use-visit-orders";
import { formatCoordinates, joinDetails } from "@/lib/format";
import { getVisitDuration, type Instant, type Visit } from "@domain";
import { VisitOrdersCard } from "./visit-orders-card";

function LocationCard({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const distanceText = useDistanceText(visit);
  if (visit.check_in_lat === null && visit.check_out_lat === null) return null;

  function formatPosition(lat: number | null, lng: number | null, accuracy: number | null): string {
    return joinDetails(
      formatCoordinates(lat, lng),
      accuracy !== null && t("visits.accuracy", { meters: Math.round(accuracy) }),
    );
  }

  return (
    <SectionCard icon={IconMapPin} title={t("customers.location")}>
      <CardBody>
        <DetailField label={t("visits.distance")} value={distanceText} />
        <DetailField
          label={t("visits.checkIn")}
          value={formatPosition(visit.check_in_lat, visit.check_in_lng, visit.check_in_accuracy)}
        />
        <DetailField
          label={t("visits.checkOut")}
          value={formatPosition(visit.check_out_lat, visit.check_out_lng, visit.check_out_accuracy)}
        />
      </CardBody>
    </SectionCard>
  );
}

/** What was recorded during a visit that has been started. */
export function VisitLogCards({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatter();
  const orders = useVisitOrders(visit);
  const durationMs = getVisitDuration(visit);
  const formatInstant = (instant: Instant | null) => (instant === null ? null : formatDateTime(instant));
  return (
    <>
      <SectionCard icon={IconClipboardText} title={t("common.details")}>
        <CardBody>
          <DetailField
            label={t("visits.outcome")}
            value={visit.outcome && t(`visits.outcomes.${visit.outcome}`)}
          />
          <DetailField label={t("common.notes")} value={visit.notes} />
          <DetailField label={t("visits.checkIn")} value={formatInstant(visit.check_in_at)} />
          <DetailField label={t("visits.checkOut")} value={formatInstant(visit.check_out_at)} />
          <DetailField
            label={t("visits.duration")}
            value={durationMs === null ? null : formatDuration(durationMs)}
          />
        </CardBody>
      </SectionCard>
      <VisitOrdersCard orders={orders} />
      <LocationCard visit={visit} />
    </>
  );
}
