import IconChecks from "@tabler/icons-react-native/IconChecks";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChannelRow } from "@/components/messages/channel-row";
import { DetailTemplate } from "@/components/templates/detail-template";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { useChannelSummaries, type ChannelSummary } from "@/hooks/messages/use-channel-summaries";
import { useMarkRead } from "@/hooks/messages/use-mark-read";

function MarkAllReadButton({ channels }: { channels: ChannelSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  const markRead = useMarkRead();
  if (channels.every(({ unreadCount }) => unreadCount === 0)) return null;

  const lastMessages = compact(channels.map(({ lastMessage }) => lastMessage));
  return (
    <IconButton
      icon={IconChecks}
      label={t("messages.markAllRead")}
      onPress={() => lastMessages.forEach(markRead)}
    />
  );
}

export function ChannelListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useChannelSummaries();
  return (
    <DetailTemplate
      title={t("tabs.Team")}
      query={query}
      renderHeaderActions={(channels) => <MarkAllReadButton channels={channels} />}
    >
      {(channels) => (
        <Card className="border-b-0">
          {channels.map((channel) => (
            <ChannelRow key={channel.id} channel={channel} />
          ))}
        </Card>
      )}
    </DetailTemplate>
  );
}
