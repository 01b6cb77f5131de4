import type { ReactElement } from "react";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { ListRow } from "@/components/ui/list-row";
import { VisitStatusBadge } from "@/components/visits/visit-badges";
import { useFormatter } from "@/contexts/formatter-context";
import { useLastOrderText } from "@/hooks/plans/use-last-order-text";
import { useShowVisit } from "@/hooks/visits/use-show-visit";
import { useVisitCustomer } from "@/hooks/visits/use-visit-customer";
import { joinDetails } from "@/lib/format";
import { getVisitDuration, isPlanned, type Customer, type Visit } from "@domain";

interface RoundRowProps {
  visit: Visit;
  /** Called for a shop that is still to visit. Any other row shows its visit. */
  onPickCustomer: (customer: Customer) => unknown;
}

/** One shop of the user's round. */
export function RoundRow({ visit, onPickCustomer }: RoundRowProps): ReactElement {
  const { formatDuration } = useFormatter();
  const showVisit = useShowVisit();
  const customer = useVisitCustomer(visit);
  const lastOrderText = useLastOrderText(customer);
  const durationMs = getVisitDuration(visit);
  return (
    <ListRow
      title={customer?.name ?? visit.customer_name}
      subtitle={joinDetails(customer?.area, durationMs === null ? lastOrderText : formatDuration(durationMs))}
      trailing={!isPlanned(visit) && <VisitStatusBadge visit={visit} />}
      onPress={() => (customer && isPlanned(visit) ? onPickCustomer(customer) : showVisit(visit))}
    >
      <UnsentMark recordId={visit.id} />
    </ListRow>
  );
}
