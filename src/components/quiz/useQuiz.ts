import { useState } from 'react';

import type { QuizQuestion } from '@/data/types';
import { createMissedConcept, isCorrect, type Answer, type MissedConcept } from '@/domain/quiz';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useServices } from '@/services/ServicesContext';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

export interface Quiz {
  questionIndex: number;
  questionCount: number;
  /** Undefined once the learner has moved past the last question. */
  question: QuizQuestion | undefined;
  answers: Answer[];
  /** Empty until the last question is answered. */
  missedConcepts: MissedConcept[];
  submitAnswer: (answer: Answer) => void;
  showNextQuestion: () => void;
  restartQuiz: () => void;
}

/**
 * Steps through `questions`. The last answer saves a card for each missed concept and, when `lessonId` is given, a
 * quiz attempt.
 */
export function useQuiz(questions: QuizQuestion[], lessonId?: string): Quiz {
  const { study } = useServices();
  const handleSaveError = useSaveErrorHandler();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [missedConcepts, setMissedConcepts] = useState<MissedConcept[]>([]);

  function saveResults(allAnswers: Answer[]): void {
    const now = new Date();
    const concepts = allAnswers
      .filter((answer) => !isCorrect(answer))
      .map(({ question }) =>
        createMissedConcept(question, study.reviewCards.getRecord(question.conceptId), now),
      );
    setMissedConcepts(concepts);

    const writes = [study.saveCards(concepts.map(({ card }) => card))];
    if (lessonId !== undefined) {
      writes.push(study.saveQuizAttempt(lessonId, allAnswers));
    }
    Promise.all(writes).catch(handleSaveError);
  }

  function submitAnswer(answer: Answer): void {
    if (isCorrect(answer)) {
      playSuccessHaptic();
    } else {
      playErrorHaptic();
    }
    const allAnswers = [...answers, answer];
    setAnswers(allAnswers);
    if (allAnswers.length === questions.length) {
      saveResults(allAnswers);
    }
  }

  function restartQuiz(): void {
    setQuestionIndex(0);
    setAnswers([]);
    setMissedConcepts([]);
  }

  return {
    questionIndex,
    questionCount: questions.length,
    question: questions[questionIndex],
    answers,
    missedConcepts,
    submitAnswer,
    showNextQuestion: () => setQuestionIndex(answers.length),
    restartQuiz,
  };
}
