import { useNavigation } from "@react-navigation/native";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconClockPause from "@tabler/icons-react-native/IconClockPause";
import IconEraser from "@tabler/icons-react-native/IconEraser";
import IconMailExclamation from "@tabler/icons-react-native/IconMailExclamation";
import IconPlugConnectedX from "@tabler/icons-react-native/IconPlugConnectedX";
import IconUsersGroup from "@tabler/icons-react-native/IconUsersGroup";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeletionBadge } from "@/components/accounts/deletion-badge";
import { InactiveOwnerRow } from "@/components/accounts/inactive-owner-row";
import { QueryFallback } from "@/components/templates/query-fallback";
import { SectionCard } from "@/components/ui/card";
import { EmptyNote } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useInactiveOwners } from "@/hooks/accounts/use-inactive-owners";
import { useTeamMembers } from "@/hooks/accounts/use-team-members";
import { useUnsentInvitationCount } from "@/hooks/accounts/use-unsent-invitation-count";
import { useRecords } from "@/hooks/data/use-records";
import { useBlockedOrderCounts } from "@/hooks/integration/use-blocked-order-counts";
import { useTeams } from "@/hooks/use-teams";
import { OPEN_DELETION_REQUESTS_QUERY } from "@domain";

function useUnmanagedTeamCount(): number {
  const getTeamMembers = useTeamMembers();
  return useTeams()
    .map(({ id }) => getTeamMembers(id))
    .filter(({ members, managers }) => members.length > 0 && managers.length === 0).length;
}

export function AttentionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useRecords(OPEN_DELETION_REQUESTS_QUERY);
  const blockedOrderCounts = useBlockedOrderCounts();
  const { failedCount = 0, heldCount = 0 } = blockedOrderCounts.data ?? {};
  const inactiveOwners = useInactiveOwners();
  const unsentInvitationCount = useUnsentInvitationCount();
  const unmanagedTeamCount = useUnmanagedTeamCount();

  const items = [
    { routeName: "DeletionRequests", icon: IconEraser, count: requests.data?.length ?? 0 },
    { routeName: "IntegrationLog", icon: IconPlugConnectedX, count: failedCount },
    { routeName: "Users", icon: IconMailExclamation, count: unsentInvitationCount },
    { routeName: "Teams", icon: IconUsersGroup, count: unmanagedTeamCount },
  ] as const;
  const pendingItems = items.filter(({ count }) => count > 0);
  const oldestRequest = requests.data?.[0];
  const isEmpty = pendingItems.length === 0 && heldCount === 0 && !inactiveOwners.data?.length;
  const unreadyQuery = [requests, blockedOrderCounts, inactiveOwners].find(
    ({ status }) => status !== "ready",
  );

  return (
    <SectionCard icon={IconAlertCircle} title={t("admin.attention.title")}>
      {pendingItems.map(({ routeName, icon, count }) => (
        <ListRow
          key={routeName}
          title={t(`admin.attention.${routeName}`, { count })}
          leading={<Icon glyph={icon} color="warning" />}
          trailing={
            routeName === "DeletionRequests" && oldestRequest && <DeletionBadge request={oldestRequest} />
          }
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      {heldCount > 0 && (
        <ListRow
          title={t("integration.held.title", { count: heldCount })}
          leading={<Icon glyph={IconClockPause} color="warning" />}
          onPress={() => navigation.navigate("IntegrationLog")}
        />
      )}
      {inactiveOwners.data?.map((owner) => (
        <InactiveOwnerRow
          key={owner.id}
          owner={owner}
          onPress={() => navigation.navigate("Handover", { repId: owner.id })}
        />
      ))}
      {isEmpty &&
        (unreadyQuery ? (
          <QueryFallback query={unreadyQuery} isCompact />
        ) : (
          <EmptyNote text={t("admin.attention.empty")} />
        ))}
    </SectionCard>
  );
}
