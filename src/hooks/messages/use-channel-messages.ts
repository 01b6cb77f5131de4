import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { AppState } from "react-native";
import { useCompany } from "@/contexts/account-context";
import type { QueryState } from "@/lib/query-state";
import { buildChannelQuery, buildMessageTimeline, type TimelineMessage } from "@domain";
import { PAGE_SIZE, useRecords } from "../data/use-records";
import { useMarkRead } from "./use-mark-read";

/** The live, paged messages of a channel, newest first. They are marked as read while the screen is in view. */
export function useChannelMessages(channelId: string): QueryState<TimelineMessage[]> {
  const timeZone = useCompany().time_zone;
  const markRead = useMarkRead();
  const query = useRecords(buildChannelQuery(channelId, PAGE_SIZE));
  const messages = query.data;
  const lastMessage = messages?.[0];

  useFocusEffect(
    useCallback(() => {
      function markReadInForeground(): void {
        if (lastMessage && AppState.currentState !== "background") markRead(lastMessage);
      }
      markReadInForeground();
      const subscription = AppState.addEventListener("change", markReadInForeground);
      return () => subscription.remove();
    }, [lastMessage, markRead]),
  );

  const timeline = useMemo(() => messages && buildMessageTimeline(messages, timeZone), [messages, timeZone]);
  return { ...query, data: timeline };
}
