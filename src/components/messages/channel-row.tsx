import { useNavigation } from "@react-navigation/native";
import IconBuilding from "@tabler/icons-react-native/IconBuilding";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountBadge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useActor, useCompany } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useToday } from "@/contexts/time-context";
import type { ChannelSummary } from "@/hooks/messages/use-channel-summaries";
import type { LastMessage } from "@/hooks/messages/use-last-messages";
import { usePersonName } from "@/hooks/use-people";
import { COMPANY_CHANNEL, getDayKey, type Message } from "@domain";

function usePreviewText(message: LastMessage): string | undefined {
  const { t } = useTranslation();
  const actor = useActor();
  const getPersonName = usePersonName();
  if (message === undefined) return undefined;
  if (message === null) return t("messages.empty");

  const senderName = message.sender_id === actor.id ? t("messages.you") : getPersonName(message.sender_id);
  return `${senderName}: ${message.body.replace(/\s+/g, " ") || t("messages.removed")}`;
}

function SentTime({ message: { sent_at }, isUnread }: { message: Message; isUnread: boolean }): ReactElement {
  const { formatDate, formatTime } = useFormatter();
  const isToday = getDayKey(sent_at, useCompany().time_zone) === useToday();
  return (
    <Text
      variant="caption"
      color={isUnread ? "success" : "neutral"}
      className={isUnread ? "font-bold" : undefined}
    >
      {isToday ? formatTime(sent_at) : formatDate(sent_at)}
    </Text>
  );
}

export function ChannelRow({ channel }: { channel: ChannelSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, lastMessage, unreadCount } = channel;
  const previewText = usePreviewText(lastMessage);
  const isUnread = unreadCount > 0;
  return (
    <ListRow
      title={name}
      subtitle={previewText}
      leading={
        <View
          role="img"
          aria-hidden={!isUnread}
          aria-label={isUnread ? t("messages.unreadCount", { count: unreadCount }) : undefined}
          className="mr-1 h-9 w-9 items-center justify-center rounded-md bg-success-tint"
        >
          <Icon glyph={id === COMPANY_CHANNEL ? IconBuilding : IconUsers} color="success" />
          <CountBadge count={unreadCount} />
        </View>
      }
      trailing={lastMessage && <SentTime message={lastMessage} isUnread={isUnread} />}
      onPress={() => navigation.navigate("Channel", { id })}
    />
  );
}
