import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useCustomer } from "@/hooks/customers/use-customer";
import { joinDetails } from "@/lib/format";

/** The customer of an order, visit or task. `name` is shown when the customer can no longer be opened. */
export function CustomerLinkCard({ id, name }: { id: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customer = useCustomer(id).data;
  const currentName = customer?.name ?? name;
  return (
    <Card className="border-b-0">
      <ListRow
        title={currentName}
        subtitle={joinDetails(customer?.code, customer?.area) || t("customers.one")}
        leading={<Avatar name={currentName} />}
        onPress={customer ? () => navigation.navigate("Customer", { id }) : undefined}
      />
    </Card>
  );
}
