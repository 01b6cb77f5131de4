import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconCircleX from "@tabler/icons-react-native/IconCircleX";
import IconLogin2 from "@tabler/icons-react-native/IconLogin2";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconMapPinCheck from "@tabler/icons-react-native/IconMapPinCheck";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconGlyph } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { Tone } from "@/constants/colors";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useOpenRecord } from "@/hooks/use-open-record";
import { usePersonName } from "@/hooks/use-people";
import { useTeamName } from "@/hooks/use-teams";
import { joinDetails } from "@/lib/format";
import type { ActivityEvent, EditableCollection } from "@domain";

/** An event's kind, with "order_decision" split by its decision. */
type EventType = Exclude<ActivityEvent["kind"], "order_decision"> | "order_approved" | "order_rejected";

const EVENT_STYLES: Record<EventType, { icon: IconGlyph; tone: Tone; collection?: EditableCollection }> = {
  sign_in: { icon: IconLogin2, tone: "neutral" },
  visit_start: { icon: IconMapPin, tone: "info", collection: "visits" },
  visit_end: { icon: IconMapPinCheck, tone: "info", collection: "visits" },
  order_submit: { icon: IconReceipt, tone: "warning", collection: "orders" },
  order_approved: { icon: IconCircleCheck, tone: "success", collection: "orders" },
  order_rejected: { icon: IconCircleX, tone: "danger", collection: "orders" },
  task_done: { icon: IconChecklist, tone: "success", collection: "tasks" },
  customer_add: { icon: IconBuildingStore, tone: "success", collection: "customers" },
};

function getEventType({ kind, decision }: ActivityEvent): EventType {
  if (kind !== "order_decision") return kind;
  return decision === "rejected" ? "order_rejected" : "order_approved";
}

export function ActivityRow({ event }: { event: ActivityEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { role } = useActor();
  const getPersonName = usePersonName();
  const getTeamName = useTeamName();
  const openRecord = useOpenRecord();
  const type = getEventType(event);
  const { icon, tone, collection } = EVENT_STYLES[type];
  return (
    <ListRow
      title={t(`reports.activity.sentences.${type}`, {
        name: getPersonName(event.user_id),
        subject: event.entity_label,
      })}
      subtitle={joinDetails(
        formatTime(event.at),
        role === "admin" && event.team_id !== null && getTeamName(event.team_id),
      )}
      leading={
        <View className={`h-8 w-8 items-center justify-center rounded-md bg-${tone}-tint`}>
          <Icon glyph={icon} size={18} color={tone} />
        </View>
      }
      onPress={collection && (() => openRecord(collection, event.entity_id))}
    />
  );
}
