import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLessonDetail } from '@/data/lessons';
import type { LessonDetail } from '@/data/types';
import { navigateBack } from '@/utils/navigation';

import { QuestionScreen } from './QuestionScreen';
import { QuestionsLoadingScreen } from './QuestionsLoadingScreen';
import { QuizSummary } from './QuizSummary';
import { useQuiz } from './useQuiz';

export function QuizScreen({ lessonId }: { lessonId: string }): ReactElement {
  const { data: lesson, error, refetch } = useLessonDetail(lessonId);

  if (lesson === undefined) {
    return <QuestionsLoadingScreen title="Quiz" error={error} onRetry={refetch} />;
  }
  if (lesson.questions.length === 0) {
    return (
      <Screen header={<ScreenHeader leading="close" title="Quiz" />}>
        <EmptyState
          title="No quiz yet"
          message="The quiz is made together with the lesson’s audio."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return <LessonQuiz key={lesson.id} lesson={lesson} />;
}

function LessonQuiz({ lesson }: { lesson: LessonDetail }): ReactElement {
  const quiz = useQuiz(lesson.questions, lesson.id);

  return quiz.question ? (
    <QuestionScreen quiz={quiz} question={quiz.question} />
  ) : (
    <QuizSummary lesson={lesson} quiz={quiz} />
  );
}
