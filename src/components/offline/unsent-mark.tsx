import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconClock from "@tabler/icons-react-native/IconClock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useNetworkStatus } from "@/hooks/data/use-network-status";
import { useOutboxEntry } from "@/hooks/data/use-outbox";
import { useDelayedFlag } from "@/hooks/use-delayed-flag";
import { SLOW_SYNC_DELAY_MS } from "./connection-strip";

/** "Not sent yet", while the record has changes in the outbox. Pass it as the child of a `ListRow`. */
export function UnsentMark({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const entry = useOutboxEntry(recordId);
  const isOnline = useNetworkStatus() === "online";
  const isSlow = useDelayedFlag(entry !== undefined, SLOW_SYNC_DELAY_MS);
  if (!entry || (isOnline && !isSlow && !entry.refusal)) return null;

  const color = entry.refusal ? "danger" : "neutral";
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={entry.refusal ? IconAlertTriangle : IconClock} size={14} color={color} />
      <Text variant="caption" color={color}>
        {t("offline.notSent")}
      </Text>
    </View>
  );
}
