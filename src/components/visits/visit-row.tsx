import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { ListRow } from "@/components/ui/list-row";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import { useDistanceText } from "@/hooks/visits/use-distance-text";
import { useShowVisit } from "@/hooks/visits/use-show-visit";
import { joinDetails } from "@/lib/format";
import { getVisitDuration, type Visit } from "@domain";
import { VisitFlagBadges, VisitStatusBadge } from "./visit-badges";

/** Each `omits…` prop is for a list whose visits all share that value. */
interface VisitRowProps {
  visit: Visit;
  omitsCustomer?: boolean;
  omitsDay?: boolean;
  omitsRep?: boolean;
}

export function VisitRow({ visit, omitsCustomer, omitsDay, omitsRep }: VisitRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatTime } = useFormatter();
  const actor = useActor();
  const getPersonName = usePersonName();
  const showVisit = useShowVisit();
  const distanceText = useDistanceText(visit);
  const durationMs = visit.auto_closed ? null : getVisitDuration(visit);
  const dayText = !omitsDay && formatDay(visit.day);
  const outcomeText = visit.outcome && t(`visits.outcomes.${visit.outcome}`);
  const details = joinDetails(
    visit.check_in_at !== null && formatTime(visit.check_in_at),
    durationMs !== null && formatDuration(durationMs),
    !omitsRep && visit.rep_id !== actor.id && getPersonName(visit.rep_id),
  );

  return (
    <ListRow
      title={omitsCustomer ? joinDetails(dayText, outcomeText) : visit.customer_name}
      subtitle={
        omitsCustomer ? joinDetails(details, distanceText) : joinDetails(dayText, details, outcomeText)
      }
      trailing={!(omitsCustomer && outcomeText) && <VisitStatusBadge visit={visit} />}
      onPress={() => showVisit(visit)}
    >
      <VisitFlagBadges visit={visit} />
      <UnsentMark recordId={visit.id} />
    </ListRow>
  );
}
