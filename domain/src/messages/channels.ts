import type { Instant } from "../calendar";
import type { Actor } from "../permissions";
import { addFilters, type RecordQuery } from "../query";
import { COMPANY_CHANNEL, type Message } from "../records/message";

/** Badges show "99+" from here on, and a count with this limit is billed as one read. */
const MAX_UNREAD_COUNT = 100;

/** The channels that `actor` may read: the company's, their own team's and, for an admin, all `teamIds`. */
export function listChannelIds(actor: Actor, teamIds: string[]): string[] {
  const ownTeamIds = actor.team_id === null ? [] : [actor.team_id];
  return [...new Set([COMPANY_CHANNEL, ...ownTeamIds, ...(actor.role === "admin" ? teamIds : [])])];
}

/** The newest first. */
export function buildChannelQuery(channelId: string, limit: number): RecordQuery<"messages"> {
  return {
    collection: "messages",
    filters: [["channel", "==", channelId]],
    sort: ["sent_at", "desc"],
    limit,
  };
}

export function buildUnreadQuery(channelId: string, readMark: Instant): RecordQuery<"messages"> {
  return addFilters(buildChannelQuery(channelId, MAX_UNREAD_COUNT), ["sent_at", ">", readMark]);
}

/** The sender of the last message has read the channel, even if that was on another phone. */
export function hasUnreadMessages(lastMessage: Message, readMark: Instant, userId: string): boolean {
  return lastMessage.sent_at > readMark && lastMessage.sender_id !== userId;
}
