import { useCallback } from "react";
import { useWorkspace } from "@/contexts/workspace-context";
import type { Message } from "@domain";

/** Returns a function that marks a message, and all earlier ones of its channel, as read on this phone. */
export function useMarkRead(): (message: Message) => void {
  const { readMarks } = useWorkspace().stores;
  return useCallback(
    ({ channel, sent_at }) => {
      if (sent_at > (readMarks.getState()[channel] ?? 0)) readMarks.setState({ [channel]: sent_at });
    },
    [readMarks],
  );
}
