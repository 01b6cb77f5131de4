import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CustomerLinkCard } from "@/components/customers/customer-link-card";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { PlanActions } from "@/components/plans/plan-actions";
import { PlanContactCard } from "@/components/plans/plan-contact-card";
import { DetailTemplate } from "@/components/templates/detail-template";
import { HeaderCard } from "@/components/ui/header-card";
import { RunningVisit } from "@/components/visits/running-visit";
import { VisitFlagBadges, VisitStatusBadge } from "@/components/visits/visit-badges";
import { VisitLogCards } from "@/components/visits/visit-log-cards";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useRecord } from "@/hooks/data/use-record";
import { usePersonName } from "@/hooks/use-people";
import type { RouteProps } from "@/navigation/types";
import { isPlanEditable } from "@domain";

export function VisitScreen({ route }: RouteProps<"Visit">): ReactElement {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatter();
  const actor = useActor();
  const getPersonName = usePersonName();
  const query = useRecord("visits", route.params.id);
  if (query.data?.status === "in_progress" && query.data.rep_id === actor.id)
    return <RunningVisit key={query.data.id} visit={query.data} />;

  return (
    <DetailTemplate
      title={t("visits.one")}
      query={query}
      renderFooter={(visit) => isPlanEditable(visit) && <PlanActions visit={visit} />}
    >
      {(visit) => (
        <>
          <HeaderCard
            title={formatLongDay(visit.day)}
            subtitle={getPersonName(visit.rep_id)}
            trailing={<VisitStatusBadge visit={visit} />}
          >
            <VisitFlagBadges visit={visit} />
            <UnsentMark recordId={visit.id} />
          </HeaderCard>
          <CustomerLinkCard id={visit.customer_id} name={visit.customer_name} />
          {isPlanEditable(visit) ? <PlanContactCard visit={visit} /> : <VisitLogCards visit={visit} />}
        </>
      )}
    </DetailTemplate>
  );
}
