import { useEffect, useState } from "react";
import { useActor } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { getErrorMessage } from "@/lib/error-message";
import { isExpectedError } from "@/lib/errors";
import { EMPTY_MESSAGE_DRAFT, getSendAttempt, removeSentText, type Message } from "@domain";
import { useUnsavedValue } from "../use-unsaved-value";

interface MessageComposer {
  text: string;
  setText: (text: string) => void;
  /** Why the draft's last attempt failed. */
  errorMessage: string | null;
  /** Makes one attempt. After a failure the text stays in the draft and nothing is queued. */
  sendDraft: () => Promise<void>;
}

/** `messages` are the channel's live messages, which reveal an attempt that was stored but lost its reply. */
export function useMessageComposer(channelId: string, messages: Message[]): MessageComposer {
  const actor = useActor();
  const { clock, runTransaction } = useWorkspace();
  const { crashReporter, generateId, playHaptic } = useServices();
  const [draft, updateDraft] = useUnsavedValue(`message:${channelId}`, EMPTY_MESSAGE_DRAFT);
  const [failure, setFailure] = useState<{ messageId: string; error: unknown } | null>(null);

  const storedAttemptId = messages.find(({ id }) => id === draft.attempt?.id)?.id;
  useEffect(() => {
    if (storedAttemptId !== undefined) updateDraft((current) => removeSentText(current, storedAttemptId));
  }, [storedAttemptId, updateDraft]);

  async function sendDraft(): Promise<void> {
    const attempt = getSendAttempt(draft, generateId);
    updateDraft((current) => ({ ...current, attempt }));
    setFailure(null);
    try {
      await runTransaction(async (transaction) => {
        if (await transaction.getRecord("messages", attempt.id)) return;
        transaction.setRecord("messages", {
          ...attempt,
          channel: channelId,
          sender_id: actor.id,
          sent_at: clock.getNow(),
        });
      });
      updateDraft((current) => removeSentText(current, attempt.id));
    } catch (error) {
      if (!isExpectedError(error)) crashReporter.reportError(error);
      playHaptic("error");
      setFailure({ messageId: attempt.id, error });
    }
  }

  const hasFailed = failure !== null && failure.messageId === draft.attempt?.id && draft.text !== "";
  return {
    text: draft.text,
    setText: (text) => updateDraft((current) => ({ ...current, text })),
    errorMessage: hasFailed ? getErrorMessage(failure.error) : null,
    sendDraft,
  };
}
