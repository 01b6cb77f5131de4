import IconReceiptOff from "@tabler/icons-react-native/IconReceiptOff";
import { partition } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OrderRow } from "@/components/orders/order-row";
import { QueryRows } from "@/components/templates/query-rows";
import { useActor, useCompany } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { buildRejectedOrdersQuery } from "@/hooks/approvals/queries";
import { useRecords } from "@/hooks/data/use-records";
import { addDays, getDayStart } from "@domain";
import { Tile } from "../tile";

const VISIBLE_DAY_COUNT = 7;
const FIRST_PAGE_SIZE = 3;

export function RejectedOrdersTile(): ReactElement | null {
  const { t } = useTranslation();
  const actor = useActor();
  const decidedSince = getDayStart(addDays(useToday(), -VISIBLE_DAY_COUNT), useCompany().time_zone);
  // Filtered here: a query that named the date would have no cached result on the next day.
  const orders = useRecords(buildRejectedOrdersQuery(actor, FIRST_PAGE_SIZE));
  const [recentOrders, olderOrders] = partition(
    orders.data ?? [],
    ({ decided_at }) => (decided_at ?? 0) >= decidedSince,
  );
  if (recentOrders.length === 0) return null;

  return (
    <Tile title={t("orders.recentlyRejected")} icon={IconReceiptOff} tone="danger">
      <QueryRows
        query={{
          ...orders,
          data: recentOrders,
          loadMore: olderOrders.length > 0 ? undefined : orders.loadMore,
        }}
        emptyText={t("orders.noneYet")}
        renderRow={(order) => <OrderRow order={order} />}
      />
    </Tile>
  );
}
