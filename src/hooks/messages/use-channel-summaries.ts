import { queryOptions, useQueries } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { useStore } from "zustand";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { combineQueryStates, type QueryState } from "@/lib/query-state";
import { buildUnreadQuery, hasUnreadMessages, MINUTE_MS, type Message } from "@domain";
import { useChannels, type Channel } from "./use-channels";
import { useLastMessages, type LastMessage } from "./use-last-messages";

export interface ChannelSummary extends Channel {
  lastMessage: LastMessage;
  unreadCount: number;
}

/** The unread count by channel. The server counts only channels whose last message is unread. */
function useUnreadCounts(lastMessages: Message[], isConnected: boolean): Map<string, number> {
  const actor = useActor();
  const { backend, cache, stores } = useWorkspace();
  const readMarks = useStore(stores.readMarks);
  const getReadMark = (channelId: string) => readMarks[channelId] ?? 0;
  const unreadMessages = lastMessages.filter((message) =>
    hasUnreadMessages(message, getReadMark(message.channel), actor.id),
  );

  const counts = useQueries({
    queries: unreadMessages.map(({ id, channel }) => {
      const query = buildUnreadQuery(channel, getReadMark(channel));
      const keyPrefix = ["unread", query];
      return queryOptions({
        queryKey: [...keyPrefix, id],
        queryFn: () => backend.countRecords(query),
        enabled: isConnected,
        staleTime: "static",
        gcTime: MINUTE_MS,
        // The count before the latest message keeps the badge steady until the server answers.
        placeholderData: () =>
          cache.queryClient
            .getQueriesData<number>({ queryKey: keyPrefix })
            .reduce((maximum, [, count = 0]) => Math.max(maximum, count), 1),
      });
    }),
  });
  return new Map(unreadMessages.map(({ channel }, index) => [channel, counts[index]?.data ?? 1]));
}

export function useChannelSummaries(): QueryState<ChannelSummary[]> {
  const channels = useChannels();
  const lastMessages = useLastMessages(channels.data?.map(({ id }) => id) ?? []);
  const unreadCounts = useUnreadCounts(compact(lastMessages.data ?? []), !lastMessages.isReconnecting);
  return combineQueryStates(
    [channels, lastMessages],
    channels.data?.map((channel, index) => ({
      ...channel,
      lastMessage: lastMessages.data?.[index],
      unreadCount: unreadCounts.get(channel.id) ?? 0,
    })),
  );
}
