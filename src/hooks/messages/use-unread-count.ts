import { sumBy } from "es-toolkit";
import { useChannelSummaries } from "./use-channel-summaries";

export function useUnreadCount(): number {
  return sumBy(useChannelSummaries().data ?? [], ({ unreadCount }) => unreadCount);
}
