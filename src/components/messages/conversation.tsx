import { useRef, type ReactElement } from "react";
import type { FlatList } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Screen } from "@/components/templates/screen";
import { useChannelMessages } from "@/hooks/messages/use-channel-messages";
import type { Channel } from "@/hooks/messages/use-channels";
import type { TimelineMessage } from "@domain";
import { Composer } from "./composer";
import { MessageList } from "./message-list";

export function Conversation({ channel }: { channel: Channel }): ReactElement {
  const messages = useChannelMessages(channel.id);
  const listRef = useRef<FlatList<TimelineMessage>>(null);
  const scrollToLatest = () => listRef.current?.scrollToOffset({ offset: 0 });
  return (
    <Screen title={channel.name} query={messages}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <MessageList query={messages} listRef={listRef} onShowLatest={scrollToLatest} />
        <Composer channelId={channel.id} messages={messages.data ?? []} onSend={scrollToLatest} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
