import IconPlugConnected from "@tabler/icons-react-native/IconPlugConnected";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IntegrationNotices } from "@/components/integration/integration-notices";
import { SyncEventRow } from "@/components/integration/sync-event-row";
import { SyncOrderRow } from "@/components/integration/sync-order-row";
import { ListTemplate } from "@/components/templates/list-template";
import { useTotalCount } from "@/hooks/data/use-record-count";
import { useRecords } from "@/hooks/data/use-records";
import {
  BLOCKED_ORDERS_PAGE_QUERY,
  QUEUED_ORDERS_PAGE_QUERY,
  RECENT_SYNC_EVENTS_QUERY,
} from "@/hooks/integration/queries";
import { useBlockedOrderCounts } from "@/hooks/integration/use-blocked-order-counts";
import type { Order, SyncEvent } from "@domain";

const GROUPS = ["blocked", "queued", "events"] as const;
type Group = (typeof GROUPS)[number];

export function IntegrationLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<Group>("blocked");
  const lists = {
    blocked: useRecords(BLOCKED_ORDERS_PAGE_QUERY),
    queued: useRecords(QUEUED_ORDERS_PAGE_QUERY, { isEnabled: group === "queued" }),
    events: useRecords(RECENT_SYNC_EVENTS_QUERY, { isEnabled: group === "events" }),
  };
  const { data: counts, refetch: refetchCounts } = useBlockedOrderCounts();
  const totalCounts = {
    blocked: counts && counts.failedCount + counts.heldCount,
    queued: useTotalCount(QUEUED_ORDERS_PAGE_QUERY, lists.queued),
    events: undefined,
  };
  const groupOptions = GROUPS.map((value) => ({ value, label: t(`integration.groups.${value}`) }));

  // Counts cannot be listened to, so they follow the live list.
  const recountOrders = useEffectEvent(refetchCounts);
  useEffect(() => recountOrders(), [lists.blocked.data]);

  return (
    <ListTemplate<Order | SyncEvent, Group>
      title={t("admin.entries.IntegrationLog.title")}
      query={lists[group]}
      mainFilter={{ label: t("common.show"), options: groupOptions, value: group, onChange: setGroup }}
      banner={group === "blocked" && counts && <IntegrationNotices {...counts} />}
      renderRow={(item) =>
        "attempt" in item ? <SyncEventRow event={item} /> : <SyncOrderRow order={item} />
      }
      totalCount={totalCounts[group]}
      formatCount={(count) => t(group === "events" ? "integration.attemptCount" : "orders.count", { count })}
      empty={{
        icon: IconPlugConnected,
        title: t(`integration.empty.${group}.title`),
        description: t(`integration.empty.${group}.description`),
      }}
    />
  );
}
