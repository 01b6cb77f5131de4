import { useNavigation } from "@react-navigation/native";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { joinDetails } from "@/lib/format";
import { getSyncOutcome, type SyncEvent } from "@domain";

interface SyncEventRowProps {
  event: SyncEvent;
  /** For a list that belongs to one order. */
  omitsOrder?: boolean;
}

export function SyncEventRow({ event, omitsOrder = false }: SyncEventRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const hasFailed = event.status === "error";
  return (
    <ListRow
      title={t(`integration.outcomes.${getSyncOutcome(event)}`)}
      subtitle={joinDetails(!omitsOrder && event.order_number, formatDateTime(event.at))}
      leading={
        hasFailed ? (
          <Icon glyph={IconAlertCircle} color="danger" />
        ) : (
          <Icon glyph={IconCircleCheck} color="success" />
        )
      }
      onPress={omitsOrder ? undefined : () => navigation.navigate("Order", { id: event.order_id })}
    >
      <Text variant="caption" color="neutral">
        {joinDetails(t("integration.attempt", { attempt: event.attempt }), hasFailed && event.message)}
      </Text>
    </ListRow>
  );
}
