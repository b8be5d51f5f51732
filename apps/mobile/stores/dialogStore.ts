import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useDialog = create<{ open: (Question & { answer: (confirmed: boolean) => void }) | null }>(
  () => ({ open: null }),
);

/** Asks in our own dialog, since `Alert` does nothing in the preview. A newer question cancels an open one. */
export function confirm(question: Question): Promise<boolean> {
  useDialog.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialog.setState({ open: null });
      resolve(confirmed);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}
