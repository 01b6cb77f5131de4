import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PeriodCaption } from "@/components/figures/scope-caption";
import { OrderRow } from "@/components/orders/order-row";
import { ListTemplate } from "@/components/templates/list-template";
import { useActor, useCompany } from "@/contexts/account-context";
import { useTotalCount } from "@/hooks/data/use-record-count";
import { useRecords } from "@/hooks/data/use-records";
import { buildFigureOrdersQuery, type FigureParams } from "@/hooks/figures/figure-records";

export function FigureOrdersScreen(params: FigureParams): ReactElement {
  const { t } = useTranslation();
  const query = buildFigureOrdersQuery(useActor(), params, useCompany().time_zone);
  const orders = useRecords(query);
  const totalCount = useTotalCount(query, orders);
  const measure = params.measure ?? "booked";
  return (
    <ListTemplate
      title={t(`dashboard.orders.${measure}`)}
      query={orders}
      banner={<PeriodCaption {...params} />}
      renderRow={(order) => <OrderRow order={order} />}
      formatCount={(count) => t("orders.count", { count })}
      totalCount={totalCount}
      empty={{
        icon: IconReceipt,
        title: t("orders.empty"),
        description: t(`dashboard.orders.${measure}Hint`),
      }}
    />
  );
}
