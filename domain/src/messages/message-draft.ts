import type { Message } from "../records/message";

type SendAttempt = Pick<Message, "id" | "body">;

interface MessageDraft {
  text: string;
  /** The last attempt to send, until it is known to have been stored. */
  attempt: SendAttempt | null;
}

export const EMPTY_MESSAGE_DRAFT: MessageDraft = { text: "", attempt: null };

/** Counts as `messageBodySchema` does: code points, without the surrounding whitespace. */
export function countMessageCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** A retry of the same text reuses the id, so it cannot store a second message. */
export function getSendAttempt({ text, attempt }: MessageDraft, generateId: () => string): SendAttempt {
  const body = text.trim();
  return attempt?.body === body ? attempt : { id: generateId(), body };
}

/** Removes the stored message `messageId` from `draft`, keeping any text that was typed after it. */
export function removeSentText(draft: MessageDraft, messageId: string): MessageDraft {
  if (draft.attempt?.id !== messageId) return draft;

  const { body } = draft.attempt;
  const text = draft.text.trimStart();
  return { text: text.startsWith(body) ? text.slice(body.length).trimStart() : text, attempt: null };
}
