import { useState } from 'react';

import { useAskQuestion } from '@/data/ask';
import { getErrorMessage } from '@/data/errorMessages';
import { hasErrorCode } from '@/data/errors';
import type { Confirmation } from '@/dependencies/Dialogs';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your question?',
  message: 'It hasn’t been sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export interface QuestionForm {
  draft: string;
  setDraft: (draft: string) => void;
  sendQuestion: (question: string) => void;
  /** The question that is waiting for its answer. */
  pendingQuestion: string | undefined;
  latestAnswer: string | undefined;
  errorMessage: string | undefined;
}

export function useQuestionForm(documentId: string): QuestionForm {
  const askQuestion = useAskQuestion(documentId);
  const [draft, setDraft] = useState('');
  useLeaveConfirmation(draft.trim() === '' ? null : DISCARD_CONFIRMATION);

  function sendQuestion(question: string): void {
    askQuestion.mutate(question, {
      // The question returns to the field, ahead of anything that was typed while it was pending.
      onError: () => setDraft((currentDraft) => `${question} ${currentDraft}`.trim()),
    });
  }

  // The free limit has its own prompt.
  const hasFailed = askQuestion.isError && !hasErrorCode(askQuestion.error, 'askLimitReached');
  return {
    draft,
    setDraft,
    sendQuestion,
    pendingQuestion: askQuestion.isPending ? askQuestion.variables : undefined,
    latestAnswer: askQuestion.data?.text,
    errorMessage: hasFailed ? getErrorMessage(askQuestion.error) : undefined,
  };
}
