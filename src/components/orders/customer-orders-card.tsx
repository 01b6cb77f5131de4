import { useNavigation } from "@react-navigation/native";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryRows } from "@/components/templates/query-rows";
import { Button } from "@/components/ui/button";
import { SectionCard } from "@/components/ui/card";
import { EmptyNote } from "@/components/ui/empty-state";
import { useOrderList } from "@/hooks/orders/use-order-list";
import type { Customer } from "@domain";
import { OrderRow } from "./order-row";

const FIRST_PAGE_SIZE = 5;

export function CustomerOrdersCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orders, isDraftsOnly } = useOrderList({ customerId: customer.id, limit: FIRST_PAGE_SIZE });
  const repeatButton = customer.last_order && (
    <Button
      variant="link"
      size="small"
      label={t("orders.repeatLast")}
      onPress={() => navigation.navigate("OrderForm", { repeatCustomerId: customer.id })}
    />
  );
  return (
    <SectionCard icon={IconReceipt} title={t("tabs.Orders")} action={repeatButton}>
      <QueryRows
        query={orders}
        emptyText={t("orders.noneYet")}
        renderRow={(order) => <OrderRow order={order} omitsCustomer />}
      />
      {isDraftsOnly && <EmptyNote text={t("orders.draftsOnly")} />}
    </SectionCard>
  );
}
