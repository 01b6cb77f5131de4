import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import type { Action } from "@/hooks/use-action";
import { usePersonName } from "@/hooks/use-people";
import { joinDetails } from "@/lib/format";
import type { Customer } from "@domain";

export function CustomerRow({ customer, onPress }: { customer: Customer; onPress?: Action }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const actor = useActor();
  const getPersonName = usePersonName();
  const history = joinDetails(
    customer.last_visit_at !== null && t("customers.lastVisit", { date: formatDate(customer.last_visit_at) }),
    customer.last_order && t("customers.lastOrder", { date: formatDate(customer.last_order.submitted_at) }),
  );
  return (
    <ListRow
      title={customer.name}
      subtitle={joinDetails(
        customer.area,
        t(`customers.types.${customer.type}`),
        customer.owner_id !== actor.id && getPersonName(customer.owner_id),
      )}
      leading={<Avatar name={customer.name} />}
      onPress={onPress}
    >
      {history !== "" && (
        <Text variant="caption" color="neutral">
          {history}
        </Text>
      )}
      <UnsentMark recordId={customer.id} />
    </ListRow>
  );
}
