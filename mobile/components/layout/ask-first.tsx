import type { ReactElement } from 'react';
import { create } from 'zustand';
import { ActionButton } from '@/components/ui/action-button';
import { Words } from '@/components/ui/words';
import { Sheet } from './sheet';

interface Question {
  title: string;
  message: string;
  /** Names the action: "Archive branch", never "OK". */
  confirmLabel: string;
  /** False for an action that destroys nothing. */
  danger?: boolean;
}

const useQuestion = create<(Question & { settle: (confirmed: boolean) => void }) | null>(() => null);

/**
 * Asks before something that is hard to undo.
 * @example if (await askFirst({ title: 'Archive Kadıköy?', message: '…', confirmLabel: 'Archive' })) …
 */
export const askFirst = (question: Question): Promise<boolean> =>
  new Promise((settle) => useQuestion.setState({ ...question, settle }, true));

export function QuestionSheet(): ReactElement | null {
  const question = useQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, danger = true, settle } = question;
  function answer(confirmed: boolean): void {
    useQuestion.setState(null, true);
    settle(confirmed);
  }
  return (
    <Sheet open onClose={() => answer(false)} title={title}>
      <Words tone="soft">{message}</Words>
      <ActionButton label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <ActionButton label="Go back" variant="secondary" onPress={() => answer(false)} />
    </Sheet>
  );
}
