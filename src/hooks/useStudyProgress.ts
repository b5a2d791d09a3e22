import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { LessonSummary, QuizAttempt } from '@/data/types';
import type { CourseLesson } from '@/domain/courseLessons';
import {
  countCompletedLessons,
  getLatestQuizScores,
  getWaitingQuizLessonIds,
  selectResumeLesson,
  type CompletionTimes,
} from '@/domain/lessonProgress';
import { useServices } from '@/services/ServicesContext';

import { useLessonsById } from './useLessonsById';

export interface LessonProgress {
  positionSec: number;
  isCompleted: boolean;
  /** The score of the latest attempt, out of QUIZ_QUESTION_COUNT. */
  quizScore: number | null;
  isQuizWaiting: boolean;
}

export function useCompletionTimes(): CompletionTimes {
  return useStore(useServices().study.completionStore).completionTimes;
}

export function useQuizAttempts(): QuizAttempt[] {
  return useStore(useServices().study.quizAttempts.store).records;
}

/** The only hook in this module that re-renders when a position is saved, and only for its own lesson. */
export function useLessonStudyState(lessonId: string): LessonProgress {
  const { playbackStates } = useServices().study;
  const playbackState = useStore(playbackStates.store, () => playbackStates.getRecord(lessonId));
  const attempts = useQuizAttempts().filter((attempt) => attempt.lessonId === lessonId);

  const quizScore = getLatestQuizScores(attempts).get(lessonId) ?? null;
  const isCompleted = Boolean(playbackState?.completedAt);
  return {
    positionSec: playbackState?.positionSec ?? 0,
    isCompleted,
    quizScore,
    isQuizWaiting: isCompleted && quizScore === null,
  };
}

export function useCompletedLessonCount(lessons: LessonSummary[]): number {
  return countCompletedLessons(lessons, useCompletionTimes());
}

/** Undefined when none of `lessons` is both ready and unfinished. */
export function useResumeLesson(lessons: LessonSummary[]): LessonSummary | undefined {
  return useStore(useServices().study.playbackStates.store, ({ records }) =>
    selectResumeLesson(lessons, records),
  );
}

/** The most recently completed lesson first. */
export function useWaitingQuizzes(): CourseLesson[] {
  const completionTimes = useCompletionTimes();
  const attempts = useQuizAttempts();
  const lessonsById = useLessonsById();

  return useMemo(
    () =>
      getWaitingQuizLessonIds(completionTimes, getLatestQuizScores(attempts))
        .flatMap((lessonId) => lessonsById.get(lessonId) ?? [])
        .filter(({ lesson }) => lesson.state === 'ready'),
    [completionTimes, attempts, lessonsById],
  );
}

/** The lessons that a practice test draws from: the completed ones. */
export function usePracticeLessonIds(): string[] {
  const lessonsById = useLessonsById();

  return [...useCompletionTimes().keys()].filter((id) => lessonsById.get(id)?.lesson.state === 'ready');
}
