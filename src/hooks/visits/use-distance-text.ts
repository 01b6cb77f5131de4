import { round } from "es-toolkit";
import { useTranslation } from "react-i18next";
import type { Visit } from "@domain";

const METERS_PER_KILOMETER = 1_000;

/** "12 m from the shop". Null when the check-in or the customer has no position. */
export function useDistanceText({ check_in_distance: meters }: Visit): string | null {
  const { t } = useTranslation();
  if (meters === null) return null;
  return meters < METERS_PER_KILOMETER
    ? t("visits.metersAway", { distance: meters })
    : t("visits.kilometersAway", { distance: round(meters / METERS_PER_KILOMETER, 1) });
}
