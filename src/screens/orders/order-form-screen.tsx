import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OrderForm } from "@/components/orders/order-form";
import { RecordGuard } from "@/components/templates/record-guard";
import { useOrderSource } from "@/hooks/orders/use-order-source";
import { getOrderFormKey } from "@/hooks/orders/use-unfinished-orders";
import type { RouteProps } from "@/navigation/types";

export function OrderFormScreen({ route: { params = {} } }: RouteProps<"OrderForm">): ReactElement {
  const { t } = useTranslation();
  const query = useOrderSource(params);
  const title = t(query.data?.draft ? "orders.editDraft" : "customers.newOrder");
  return (
    <RecordGuard title={title} query={query}>
      {(source) => <OrderForm title={title} formKey={getOrderFormKey(params)} source={source} />}
    </RecordGuard>
  );
}
