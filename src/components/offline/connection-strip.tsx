import { useNavigation, useRoute } from "@react-navigation/native";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudDownload from "@tabler/icons-react-native/IconCloudDownload";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import IconShieldX from "@tabler/icons-react-native/IconShieldX";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Strip } from "@/components/ui/strip";
import { useFormatter } from "@/contexts/formatter-context";
import { useNetworkStatus } from "@/hooks/data/use-network-status";
import { useOutboxEntries } from "@/hooks/data/use-outbox";
import { useWorkingSetProgress } from "@/hooks/data/use-working-set";
import { useDelayedFlag } from "@/hooks/use-delayed-flag";

/** On a working connection, sending and reconnecting finish within this time and are not shown. */
export const SLOW_SYNC_DELAY_MS = 3_000;

/** Shows the most important fact about the connection, the outbox and the working set, if there is one. */
export function ConnectionStrip({ isReconnecting }: { isReconnecting: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const navigation = useNavigation();
  const route = useRoute();
  const networkStatus = useNetworkStatus();
  const entries = useOutboxEntries();
  const downloadProgress = useWorkingSetProgress();
  const isSendingSlow = useDelayedFlag(entries.length > 0, SLOW_SYNC_DELAY_MS);
  const isReconnectingSlow = useDelayedFlag(isReconnecting && networkStatus === "online", SLOW_SYNC_DELAY_MS);

  const refusedCount = entries.filter(({ refusal }) => refusal !== null).length;
  const openOutbox = route.name === "Outbox" ? undefined : () => navigation.navigate("Outbox");
  const outboxLink = entries.length > 0 && {
    detail: t("offline.waitingCount", { count: entries.length }),
    onPress: openOutbox,
  };

  if (networkStatus === "insecure")
    return <Strip tone="danger" icon={IconShieldX} text={t("offline.insecure")} {...outboxLink} />;
  if (networkStatus === "offline")
    return <Strip tone="warning" icon={IconCloudOff} text={t("offline.banner")} {...outboxLink} />;
  if (refusedCount > 0)
    return (
      <Strip
        tone="danger"
        icon={IconAlertTriangle}
        text={t("offline.refusedCount", { count: refusedCount })}
        onPress={openOutbox}
      />
    );
  if (isReconnectingSlow)
    return <Strip tone="warning" icon={IconRefresh} text={t("offline.reconnecting")} {...outboxLink} />;
  if (isSendingSlow)
    return <Strip tone="warning" icon={IconCloudUpload} text={t("offline.sending")} {...outboxLink} />;
  if (downloadProgress < 1)
    return (
      <Strip
        tone="success"
        icon={IconCloudDownload}
        text={t("offline.downloading")}
        detail={formatPercent(downloadProgress)}
      />
    );
  return null;
}
