import { router } from 'expo-router';

import { useAccount } from '@/data/account';
import { getErrorMessage } from '@/data/errorMessages';
import { useCreateJobs, useRetryJob } from '@/data/jobs';
import type { Course, Lesson, LessonSummary } from '@/data/types';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { findFreeLesson, getOutlinedLessons } from '@/domain/generation';
import { useIsOffline } from '@/hooks/useIsOffline';

import type { EstimateSheetProps } from './EstimateSheet';
import { getPurchaseRoute } from './getPurchaseRoute';
import { useEstimateSelection } from './useEstimateSelection';

export interface Generation {
  /** The lesson of this course that can be generated without credits, if any. */
  freeLesson: LessonSummary | undefined;
  /** True while offline, before the account has loaded and while a request is in flight. */
  isDisabled: boolean;
  isSubmitting: boolean;
  /** Null while the sheet is closed. */
  estimateSheetProps: EstimateSheetProps | null;
  generateLesson: (lesson: LessonSummary) => void;
  generateRemainingLessons: () => void;
  retryLesson: (lesson: Lesson) => void;
}

/** The actions that start generation, which Outline and Course share. */
export function useGeneration(course: Course): Generation {
  const { dialogs } = useDependencies();
  const { data: account } = useAccount();
  const isOffline = useIsOffline();
  const createJobs = useCreateJobs(course.id);
  const retryJob = useRetryJob(course.id);
  const { selection, openEstimate } = useEstimateSelection(account?.entitlement.active ?? false);
  const freeLesson = account && findFreeLesson(course, account.user);
  const isSubmitting = createJobs.isPending || retryJob.isPending;

  function handleError(error: Error): void {
    const purchaseRoute = getPurchaseRoute(error);
    if (purchaseRoute) {
      router.push(purchaseRoute);
    } else {
      dialogs.showMessage({ title: 'Couldn’t start this lesson', message: getErrorMessage(error) });
    }
  }

  function generateLesson(lesson: LessonSummary): void {
    if (lesson.id === freeLesson?.id) {
      createJobs.mutate([{ lessonIds: [lesson.id], confirmedCredits: 0 }], { onError: handleError });
    } else {
      openEstimate([lesson]);
    }
  }

  function retryLesson({ jobId }: Lesson): void {
    if (jobId !== null) {
      retryJob.mutate(jobId, { onError: handleError });
    }
  }

  return {
    freeLesson,
    isDisabled: isOffline || account === undefined || isSubmitting,
    isSubmitting,
    estimateSheetProps: selection && { ...selection, course, freeLessonId: freeLesson?.id },
    generateLesson,
    generateRemainingLessons: () => openEstimate(getOutlinedLessons(course)),
    retryLesson,
  };
}
