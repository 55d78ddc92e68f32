import { type Question, useConfirm } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/useAction';

/** Returns a function that asks `question` and, if the member confirms, runs `action` as useAction does. */
export function useConfirmedAction(): (
  question: Question,
  action: () => Promise<unknown>,
  successText?: string,
) => void {
  const confirm = useConfirm();
  const { run } = useAction();
  return (question, action, successText) =>
    void confirm(question).then((isConfirmed) => isConfirmed && run(action, successText));
}
