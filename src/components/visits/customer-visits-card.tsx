import { useNavigation } from "@react-navigation/native";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryRows } from "@/components/templates/query-rows";
import { Button } from "@/components/ui/button";
import { SectionCard } from "@/components/ui/card";
import { EmptyNote } from "@/components/ui/empty-state";
import { useCustomerVisits } from "@/hooks/visits/use-customer-visits";
import type { Customer } from "@domain";
import { VisitRow } from "./visit-row";

export function CustomerVisitsCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visits, isUpcomingOnly } = useCustomerVisits(customer.id);
  const planButton = (
    <Button
      variant="link"
      size="small"
      label={t("customers.planVisit")}
      onPress={() => navigation.navigate("VisitPlanForm", { customerId: customer.id })}
    />
  );
  return (
    <SectionCard icon={IconRoute} title={t("visits.title")} action={planButton}>
      <QueryRows
        query={visits}
        emptyText={t("visits.noneYet")}
        renderRow={(visit) => <VisitRow visit={visit} omitsCustomer />}
      />
      {isUpcomingOnly && <EmptyNote text={t("visits.upcomingOnly")} />}
    </SectionCard>
  );
}
