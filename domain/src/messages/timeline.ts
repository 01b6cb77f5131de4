import { getDayKey, MINUTE_MS, type DayKey } from "../calendar";
import type { Message } from "../records/message";

const MAX_GROUP_GAP_MS = 10 * MINUTE_MS;

export interface TimelineMessage extends Message {
  day: DayKey;
  startsDay: boolean;
  /** True for the first of one sender's consecutive messages. */
  startsGroup: boolean;
}

/** Groups `messages` by day and sender. Both they and the result are sorted newest first. */
export function buildMessageTimeline(messages: Message[], timeZone: string): TimelineMessage[] {
  const datedMessages = messages.map((message) => ({
    ...message,
    day: getDayKey(message.sent_at, timeZone),
  }));
  return datedMessages.map((message, index) => {
    const previous = datedMessages[index + 1];
    if (previous?.day !== message.day) return { ...message, startsDay: true, startsGroup: true };

    const startsGroup =
      previous.sender_id !== message.sender_id || message.sent_at - previous.sent_at > MAX_GROUP_GAP_MS;
    return { ...message, startsDay: false, startsGroup };
  });
}
