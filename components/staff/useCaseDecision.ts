import { useAction } from '@/hooks/useAction';
import { getErrorCode } from '@/utils/errors';

export interface CaseProps {
  caseId: string;
  onClosed: () => void;
  onSkip: () => void;
}

/** Sends a decision and moves on, also when a colleague turns out to have decided first. */
export function useCaseDecision(onClosed: () => void): {
  sendDecision: (request: () => Promise<unknown>, doneText: string) => void;
  isBusy: boolean;
} {
  const { run, isBusy } = useAction();
  const closeIfDecided = (error: unknown): never => {
    if (getErrorCode(error) === 'already_decided') onClosed();
    throw error;
  };
  return {
    sendDecision: (request, doneText) =>
      !isBusy && run(() => request().then(onClosed, closeIfDecided), doneText),
    isBusy,
  };
}
