import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { LessonSummary } from '@/data/types';
import { useLessonsById } from '@/hooks/useLessonsById';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { joinDetails } from '@/utils/format';

import { MissedConceptList } from './MissedConceptList';
import { ScoreSummary } from './ScoreSummary';
import type { Quiz } from './useQuiz';

interface QuizSummaryProps {
  lesson: LessonSummary;
  quiz: Quiz;
}

export function QuizSummary({ lesson, quiz }: QuizSummaryProps): ReactElement {
  const playLesson = usePlayLesson();
  const course = useLessonsById().get(lesson.id)?.course;
  const nextLesson = course?.lessons.find(({ index, state }) => index > lesson.index && state === 'ready');

  function openCourse(): void {
    router.dismissTo(`/courses/${lesson.courseId}`);
  }

  /** The Player opens above the course, so that closing it does not return to this summary. */
  function continueWithLesson(lessonId: string): void {
    openCourse();
    playLesson(lessonId);
  }

  const retakeButton = <Button variant="text" label="Retake" onPress={quiz.restartQuiz} />;
  const footer = (
    <>
      {nextLesson && (
        <Button
          label={`Play lesson ${nextLesson.index + 1}`}
          onPress={() => continueWithLesson(nextLesson.id)}
        />
      )}
      <Button variant={nextLesson ? 'outlined' : 'filled'} label="Back to course" onPress={openCourse} />
    </>
  );

  return (
    <Screen header={<ScreenHeader leading="close" trailing={retakeButton} />} footer={footer}>
      <ScoreSummary
        answers={quiz.answers}
        subtitle={joinDetails([lesson.title, `Lesson ${lesson.index + 1}`])}
      />
      <MissedConceptList concepts={quiz.missedConcepts} />
    </Screen>
  );
}
