import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonDownloadButton } from '@/components/downloads/LessonDownloadButton';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import type { LessonSummary } from '@/data/types';
import { QUIZ_QUESTION_COUNT } from '@/domain/quiz';
import { useIsLessonDownloaded } from '@/hooks/useDownloads';
import { useLessonStudyState, type LessonProgress } from '@/hooks/useStudyProgress';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { formatDuration } from '@/utils/format';

import { LessonBadge } from './LessonBadge';
import { LessonListItem } from './LessonListItem';

function formatLessonTime(durationSec: number, { positionSec, isCompleted }: LessonProgress): string {
  const isPartlyPlayed = positionSec > 0 && !isCompleted;
  return isPartlyPlayed ? `${formatDuration(durationSec - positionSec)} left` : formatDuration(durationSec);
}

export function ReadyLessonListItem({ lesson }: { lesson: LessonSummary }): ReactElement {
  const progress = useLessonStudyState(lesson.id);
  const isDownloaded = useIsLessonDownloaded(lesson.id);
  const playLesson = usePlayLesson();

  function openQuiz(): void {
    router.push(`/lessons/${lesson.id}/quiz`);
  }

  const controls = (
    <>
      {progress.quizScore !== null && (
        <CaptionButton
          icon={<Icon name="refresh" color="textSecondary" />}
          caption={`Quiz ${progress.quizScore}/${QUIZ_QUESTION_COUNT}`}
          aria-label={`Retake quiz: ${lesson.title}, last score ${progress.quizScore} of ${QUIZ_QUESTION_COUNT}`}
          onPress={openQuiz}
        />
      )}
      <LessonDownloadButton lesson={lesson} />
    </>
  );

  return (
    <LessonListItem
      lesson={lesson}
      completed={progress.isCompleted}
      detail={formatLessonTime(lesson.durationSec ?? 0, progress)}
      badge={<LessonBadge status={isDownloaded ? 'downloaded' : 'ready'} />}
      trailing={controls}
      footer={
        progress.isQuizWaiting && (
          <Chip
            icon="help-circle-outline"
            label="Take the quiz"
            aria-label={`Take the quiz: ${lesson.title}`}
            onPress={openQuiz}
          />
        )
      }
      onPress={() => playLesson(lesson.id)}
    />
  );
}
