import IconReceiptOff from "@tabler/icons-react-native/IconReceiptOff";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Tile } from "../tile";
import { OrderRow } from "@/components/orders/order-row";
import { QueryRows } from "@/components/templates/query-rows";
import { useActor, useCompany } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { useRecords } from "@/hooks/data/use-records";
import { addDays, getDayStart, getScopeFilters } from "@domain";

const VISIBLE_DAY_COUNT = 7;
const FIRST_PAGE_SIZE = 3;

export function RejectedOrdersTile(): ReactElement | null {
  const { t } = useTranslation();
  const actor = useActor();
  const decidedSince = getDayStart(addDays(useToday(), -VISIBLE_DAY_COUNT), useCompany().time_zone);
  const orders = useRecords({
    collection: "orders",
    filters: [
      ...getScopeFilters("orders", actor, { ownerId: actor.id }),
      ["status", "==", "rejected"],
      ["decided_at", ">=", decidedSince],
    ],
    sort: ["decided_at", "desc"],
    limit: FIRST_PAGE_SIZE,
  });
  if (!orders.data?.length) return null;

  return (
    <Tile title={t("orders.recentlyRejected")} icon={IconReceiptOff} tone="danger">
      <QueryRows
        query={orders}
        emptyText={t("orders.noneYet")}
        renderRow={(order) => <OrderRow order={order} />}
      />
    </Tile>
  );
}
