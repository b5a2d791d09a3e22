import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getNextDueDate } from '@/domain/reviewCards';
import { usePracticeLessonIds } from '@/hooks/useStudyProgress';
import { useContinueLesson } from '@/hooks/usePlayback';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useFinalReviewCards } from '@/hooks/useStudyPlan';
import { GREEN_PALETTE_INDEX } from '@/theme/palettes';
import { formatRelativeDay, formatTime } from '@/utils/formatDate';

function useNextAction(): ButtonProps {
  const resumeLesson = useContinueLesson()?.lesson;
  const playLesson = usePlayLesson();
  const hasFinalReview = useFinalReviewCards().length > 0;
  const hasPracticeTest = usePracticeLessonIds().length > 0;

  if (hasFinalReview) {
    return { label: 'Start final review', onPress: () => router.push('/final-review') };
  }
  if (resumeLesson) {
    return { label: 'Continue listening', onPress: () => playLesson(resumeLesson.id) };
  }
  if (hasPracticeTest) {
    return { label: 'Take a practice test', onPress: () => router.push('/practice-test') };
  }
  return { label: 'Go to your courses', onPress: () => router.navigate('/') };
}

export function NothingDue(): ReactElement {
  const nextDueDate = getNextDueDate(useReviewCards());
  const action: ButtonProps = { ...useNextAction(), variant: 'outlined' };

  if (nextDueDate === undefined) {
    return (
      <EmptyState
        title="No review cards yet"
        message="Questions that you miss in a quiz come back here until you know them."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      paletteIndex={GREEN_PALETTE_INDEX}
      title="You’re caught up"
      message={`Nothing due, next review at ${formatTime(nextDueDate)} ${formatRelativeDay(nextDueDate, new Date())}.`}
      action={action}
    />
  );
}
