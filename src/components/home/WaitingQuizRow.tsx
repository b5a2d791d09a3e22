import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useWaitingQuizzes } from '@/hooks/useStudyProgress';
import { formatCount } from '@/utils/format';

/** Offers the quiz of the lesson that was completed last without one. */
export function WaitingQuizRow(): ReactElement | null {
  const waitingQuizzes = useWaitingQuizzes();
  const [latestQuiz] = waitingQuizzes;

  if (latestQuiz === undefined) {
    return null;
  }
  return (
    <ListRow
      icon="help-circle-outline"
      iconColor="primary"
      title={`${formatCount(waitingQuizzes.length, 'quiz', 'quizzes')} waiting`}
      value={`Lesson ${latestQuiz.lesson.index + 1}`}
      onPress={() => router.push(`/lessons/${latestQuiz.lesson.id}/quiz`)}
    />
  );
}
