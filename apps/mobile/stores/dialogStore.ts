import { create } from 'zustand';

export interface Question {
  title: string;
  /** What the question is about, in bold above the message. */
  subject?: string;
  message?: string;
  /** A reason to think twice. */
  caution?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useDialog = create<{ open: (Question & { answer: (confirmed: boolean) => void }) | null }>(
  () => ({ open: null }),
);

/** Closes the open question, as Cancel does. */
export const withdrawQuestion = (): void => useDialog.getState().open?.answer(false);

/** Asks in our own dialog, since `Alert` does nothing in the preview. A newer question cancels an open one. */
export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialog.setState({ open: null });
      resolve(confirmed);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}
