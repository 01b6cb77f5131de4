import { useRef, useState } from "react";
import { useServices } from "@/contexts/services-context";
import { getErrorMessage } from "@/lib/error-message";
import { isExpectedError } from "@/lib/errors";
import { showToast } from "@/lib/toast";

/** A press handler, which may be asynchronous. */
export type Action = () => unknown;

/** Wraps `action` so that it cannot run twice at once, and so that its failure is shown to the user. */
export function useAction(action: Action | undefined): [runAction: () => Promise<void>, isPending: boolean] {
  const { crashReporter, playHaptic } = useServices();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update has been rendered.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = action?.();
      if (result !== undefined) setIsPending(true);
      await result;
    } catch (error) {
      if (!isExpectedError(error)) crashReporter.reportError(error);
      playHaptic("error");
      showToast(getErrorMessage(error), "danger");
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }
  return [runAction, isPending];
}
