import { useNavigation } from "@react-navigation/native";
import IconZzz from "@tabler/icons-react-native/IconZzz";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { useCompany } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { useLastOrderText } from "@/hooks/plans/use-last-order-text";
import { listQuietCustomers, type QuietCustomer } from "@domain";
import { Tile } from "../tile";

const FIRST_PAGE_SIZE = 3;
const NEXT_PAGE_SIZE = 10;

function QuietCustomerRow({ customer }: { customer: QuietCustomer }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const navigation = useNavigation();
  const lastOrderText = useLastOrderText(customer);
  const { id, name, plannedDay } = customer;
  return (
    <ListRow
      title={name}
      subtitle={lastOrderText ?? undefined}
      trailing={
        plannedDay !== undefined && (
          <Badge tone="neutral" label={t("plans.visitOn", { date: formatDay(plannedDay) })} />
        )
      }
      trailingControl={
        plannedDay === undefined && (
          <Button
            variant="link"
            size="small"
            label={t("plans.planVisit")}
            accessibleName={`${t("plans.planVisit")}: ${name}`}
            onPress={() => navigation.navigate("VisitPlanForm", { customerId: id })}
          />
        )
      }
      onPress={() => navigation.navigate("Customer", { id })}
    />
  );
}

export function GoingQuietTile(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { time_zone: timeZone } = useCompany();
  const today = useToday();
  const customers = useWorkingSet("customers").data;
  const upcomingVisits = useWorkingSet("upcomingVisits").data;
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  const quietCustomers = useMemo(
    () => listQuietCustomers(customers ?? [], upcomingVisits ?? [], today, timeZone),
    [customers, upcomingVisits, today, timeZone],
  );
  if (quietCustomers.length === 0) return null;

  return (
    <Tile
      title={t("plans.goingQuiet")}
      icon={IconZzz}
      tone="neutral"
      countText={formatNumber(quietCustomers.length)}
    >
      {quietCustomers.slice(0, rowCount).map((customer) => (
        <QuietCustomerRow key={customer.id} customer={customer} />
      ))}
      {quietCustomers.length > rowCount && (
        <Button
          variant="link"
          size="small"
          label={t("common.showMore")}
          onPress={() => setRowCount(rowCount + NEXT_PAGE_SIZE)}
        />
      )}
    </Tile>
  );
}
