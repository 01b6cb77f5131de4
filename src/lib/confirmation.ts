import type { ReactNode } from "react";
import { createStore } from "zustand";

interface ConfirmationRequest {
  title: string;
  message?: string;
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

export const confirmationStore = createStore<{ confirmation: OpenConfirmation | null }>(() => ({
  confirmation: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  const { confirmation } = confirmationStore.getState();
  confirmationStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/** Shows a dialog and resolves to the user's answer. */
export function askConfirmation(request: ConfirmationRequest): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => confirmationStore.setState({ confirmation: { ...request, resolve } }));
}
