import IconPlugConnected from "@tabler/icons-react-native/IconPlugConnected";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryRows } from "@/components/templates/query-rows";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { Text } from "@/components/ui/text";
import { useActor } from "@/contexts/account-context";
import { useRecords } from "@/hooks/data/use-records";
import { buildOrderSyncEventsQuery } from "@/hooks/integration/queries";
import { getSyncPhase, isSyncBlocked, type Order } from "@domain";
import { RetryButton } from "./retry-button";
import { SyncBadge } from "./sync-badge";
import { SyncEventRow } from "./sync-event-row";
import { SyncSummary } from "./sync-summary";

function AttemptRows({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const events = useRecords(buildOrderSyncEventsQuery(orderId));
  return (
    <View className="border-t border-border">
      <QueryRows
        query={events}
        emptyText={t("integration.empty.events.title")}
        renderRow={(event) => <SyncEventRow event={event} omitsOrder />}
      />
    </View>
  );
}

/** Whether an approved order has reached the internal system. An admin also sees the attempts, and can retry. */
export function OrderSyncCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useActor().role === "admin";
  const phase = getSyncPhase(order);
  if (phase === null) return null;
  return (
    <SectionCard
      icon={IconPlugConnected}
      title={t("integration.internalSystem")}
      action={
        <View className="pr-3">
          <SyncBadge phase={phase} />
        </View>
      }
    >
      <CardBody>
        <SyncSummary order={order} variant="small" />
        <DetailField label={t("integration.reference")} value={order.external_ref} />
        {isAdmin && isSyncBlocked(order) && <RetryButton order={order} />}
        {!isAdmin && phase === "failed" && (
          <Text variant="small" color="neutral">
            {t("integration.adminRetries")}
          </Text>
        )}
      </CardBody>
      {isAdmin && order.sync_attempt_count > 0 && <AttemptRows orderId={order.id} />}
    </SectionCard>
  );
}
