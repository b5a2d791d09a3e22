import { useState, type ReactElement } from 'react';

import { QuestionScreen } from '@/components/quiz/QuestionScreen';
import { QuestionsLoadingScreen } from '@/components/quiz/QuestionsLoadingScreen';
import { useQuiz } from '@/components/quiz/useQuiz';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePracticeQuestions } from '@/data/practiceTests';
import type { QuizQuestion } from '@/data/types';
import { usePracticeLessonIds } from '@/hooks/useStudyProgress';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useStudyLoadState } from '@/hooks/useStudyLoadState';
import { createUuid } from '@/utils/createUuid';
import { navigateHome } from '@/utils/navigation';

import { PracticeTestSummary } from './PracticeTestSummary';

const TITLE = 'Practice test';

export function PracticeTestScreen(): ReactElement {
  const { isLoaded, error: loadError, retryLoad } = useStudyLoadState();
  const lessonIds = usePracticeLessonIds();
  const cards = useReviewCards();
  const [testId, setTestId] = useState(createUuid);
  const { data: questions, error } = usePracticeQuestions(testId, lessonIds, cards);

  const header = <ScreenHeader leading="close" title={TITLE} />;
  const startNewTest = (): void => setTestId(createUuid());

  if (lessonIds.length === 0 && !isLoaded) {
    return <QuestionsLoadingScreen title={TITLE} error={loadError} onRetry={retryLoad} />;
  }
  if (lessonIds.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Finish a lesson first"
          message="A practice test mixes the questions of the lessons that you’ve finished."
          action={{ label: 'Go to your courses', onPress: navigateHome }}
        />
      </Screen>
    );
  }
  if (questions === undefined) {
    return <QuestionsLoadingScreen title={TITLE} error={error} onRetry={startNewTest} />;
  }
  if (questions.length === 0) {
    return (
      <Screen header={header}>
        <ErrorState
          offline
          title="No questions on this phone"
          message="Connect once to get the questions of your finished lessons."
          onRetry={startNewTest}
        />
      </Screen>
    );
  }
  return <PracticeTest key={testId} questions={questions} onNewTest={startNewTest} />;
}

interface PracticeTestProps {
  questions: QuizQuestion[];
  onNewTest: () => void;
}

function PracticeTest({ questions, onNewTest }: PracticeTestProps): ReactElement {
  const quiz = useQuiz(questions);

  return quiz.question ? (
    <QuestionScreen quiz={quiz} question={quiz.question} />
  ) : (
    <PracticeTestSummary quiz={quiz} onNewTest={onNewTest} />
  );
}
