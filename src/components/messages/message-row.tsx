import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import { useRelativeDay } from "@/hooks/use-relative-day";
import { mergeClasses } from "@/lib/merge-classes";
import type { DayKey, TimelineMessage } from "@domain";

function DayHeading({ day }: { day: DayKey }): ReactElement {
  const formatRelativeDay = useRelativeDay();
  return (
    <View className="flex-row items-center gap-3 pt-4">
      <View className="h-px flex-1 bg-border" />
      <Text role="heading" variant="caption" color="neutral" className="font-semibold">
        {formatRelativeDay(day)}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

export function MessageRow({ message }: { message: TimelineMessage }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const getPersonName = usePersonName();
  const { body, startsGroup } = message;
  const senderName = getPersonName(message.sender_id);
  const isOwn = message.sender_id === useActor().id;
  const isRemoved = body === "";
  const bodyColor = isRemoved ? "neutral" : "foreground";

  return (
    <View className="px-4">
      {message.startsDay && <DayHeading day={message.day} />}
      <View
        className={mergeClasses(
          "flex-row gap-2",
          startsGroup ? "pt-3" : "pt-1",
          isOwn ? "justify-end pl-11" : "pr-6",
        )}
      >
        {!isOwn && <View className="w-9">{startsGroup && <Avatar name={senderName} variant="user" />}</View>}
        <View
          className={mergeClasses(
            "shrink rounded-lg px-3 py-1.5",
            isOwn ? "bg-success-fill" : "border border-border bg-card",
          )}
        >
          {startsGroup && !isOwn && (
            <Text variant="label" color="success" numberOfLines={1} className="font-semibold">
              {senderName}
            </Text>
          )}
          <Text
            selectable
            color={isOwn ? "on-fill" : bodyColor}
            className={mergeClasses(isRemoved && "italic")}
          >
            {isRemoved ? t("messages.removed") : body}
          </Text>
          <Text variant="caption" color={isOwn ? "on-fill" : "neutral"} className="self-end">
            {formatTime(message.sent_at)}
          </Text>
        </View>
      </View>
    </View>
  );
}
