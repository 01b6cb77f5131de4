import IconPackage from "@tabler/icons-react-native/IconPackage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CustomerLinkCard } from "@/components/customers/customer-link-card";
import { OrderSyncCard } from "@/components/integration/order-sync-card";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { OrderActions } from "@/components/orders/order-actions";
import { OrderHeaderActions } from "@/components/orders/order-header-actions";
import { OrderHistoryCard } from "@/components/orders/order-history-card";
import { OrderLines } from "@/components/orders/order-lines";
import { OrderStatusBadge } from "@/components/orders/order-status-badge";
import { DetailTemplate } from "@/components/templates/detail-template";
import { CardBody, SectionCard } from "@/components/ui/card";
import { HeaderCard } from "@/components/ui/header-card";
import { Notice } from "@/components/ui/notice";
import { useRecord } from "@/hooks/data/use-record";
import { usePersonName } from "@/hooks/use-people";
import type { RouteProps } from "@/navigation/types";

export function OrderScreen({ route }: RouteProps<"Order">): ReactElement {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const query = useRecord("orders", route.params.id);
  return (
    <DetailTemplate
      title={t("orders.one")}
      query={query}
      renderHeaderActions={(order) => <OrderHeaderActions order={order} />}
      renderFooter={(order) => <OrderActions order={order} />}
    >
      {(order) => (
        <>
          <HeaderCard
            title={order.number ?? t("orders.unnumbered")}
            subtitle={getPersonName(order.rep_id)}
            trailing={<OrderStatusBadge order={order} />}
          >
            <UnsentMark recordId={order.id} />
          </HeaderCard>
          {order.reject_reason !== null && (
            <Notice tone="danger" title={t("orders.rejectReason")} message={order.reject_reason} />
          )}
          {order.status === "submitted" && order.mistake_note !== null && (
            <Notice tone="warning" title={t("orders.mistakeReported")} message={order.mistake_note} />
          )}
          <CustomerLinkCard id={order.customer_id} name={order.customer_name} />
          <SectionCard icon={IconPackage} title={t("orders.products")}>
            <CardBody>
              <OrderLines lines={order.lines} />
            </CardBody>
          </SectionCard>
          <OrderSyncCard order={order} />
          <OrderHistoryCard order={order} />
        </>
      )}
    </DetailTemplate>
  );
}
