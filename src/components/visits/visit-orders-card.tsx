import { useNavigation } from "@react-navigation/native";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OrderRow } from "@/components/orders/order-row";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import type { Customer, Order } from "@domain";

interface VisitOrdersCardProps {
  orders: Order[];
  /** When set, the card offers new orders for this customer. */
  customer?: Customer | null;
}

export function VisitOrdersCard({ orders, customer }: VisitOrdersCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!customer && orders.length === 0) return null;

  const repeatButton = customer?.last_order && (
    <Button
      variant="link"
      size="small"
      label={t("orders.repeatLast")}
      onPress={() => navigation.navigate("OrderForm", { repeatCustomerId: customer.id })}
    />
  );
  return (
    <SectionCard icon={IconReceipt} title={t("tabs.Orders")} action={repeatButton}>
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} omitsCustomer />
      ))}
      {customer && (
        <CardBody>
          <Button
            variant="outline"
            icon={IconPlus}
            label={t("visits.createOrder")}
            onPress={() => navigation.navigate("OrderForm", { customerId: customer.id })}
          />
        </CardBody>
      )}
    </SectionCard>
  );
}
