import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Conversation } from "@/components/messages/conversation";
import { RecordGuard } from "@/components/templates/record-guard";
import { useChannels } from "@/hooks/messages/use-channels";
import { mapQueryState } from "@/lib/query-state";
import type { RouteProps } from "@/navigation/types";

export function ChannelScreen({ route }: RouteProps<"Channel">): ReactElement {
  const { t } = useTranslation();
  const query = mapQueryState(
    useChannels(),
    (channels) => channels.find(({ id }) => id === route.params.id) ?? null,
  );
  return (
    <RecordGuard title={t("messages.channel")} query={query}>
      {(channel) => <Conversation key={channel.id} channel={channel} />}
    </RecordGuard>
  );
}
