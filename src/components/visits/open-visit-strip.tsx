import { useRoute } from "@react-navigation/native";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Strip } from "@/components/ui/strip";
import { useFormatter } from "@/contexts/formatter-context";
import { useNow } from "@/contexts/time-context";
import { useRunningVisit } from "@/hooks/visits/use-running-visit";
import { useShowVisit } from "@/hooks/visits/use-show-visit";
import { isRecordRoute } from "@/lib/record-route";

/** The visit in progress, on every screen but its own. */
export function OpenVisitStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const route = useRoute();
  const now = useNow();
  const visit = useRunningVisit();
  const showVisit = useShowVisit();
  if (!visit || isRecordRoute(route, "Visit", visit.id)) return null;

  return (
    <Strip
      tone="info"
      icon={IconMapPin}
      text={t("visits.visiting", { name: visit.customer_name })}
      detail={formatDuration(now - (visit.check_in_at ?? now))}
      onPress={() => showVisit(visit)}
    />
  );
}
