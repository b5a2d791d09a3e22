import { useMemo } from 'react';

import { useCourses } from '@/data/courses';
import type { ReviewCard } from '@/data/types';
import { calculatePlan, isFinalReviewPeriod, type PlanInput, type StudyPlan } from '@/domain/plan';
import { selectCardsDueAfter } from '@/domain/reviewCards';

import { useCompletionTimes } from './useStudyProgress';
import { useNow } from './useNow';
import { usePlanSettings } from './usePlanSettings';
import { useReviewCards } from './useReviewCards';

/** Undefined until the account and the course list have loaded. */
export function usePlanInput(): PlanInput | undefined {
  const settings = usePlanSettings();
  const courses = useCourses().data;
  const completionTimes = useCompletionTimes();

  return useMemo(() => {
    if (settings === undefined || courses === undefined) {
      return undefined;
    }
    const lessons = courses.flatMap((course) => course.lessons);
    return { examName: settings.examName, examDate: settings.examDate, lessons, completionTimes };
  }, [settings, courses, completionTimes]);
}

export function useStudyPlan(): StudyPlan | undefined {
  const input = usePlanInput();
  const now = useNow();

  return useMemo(() => input && calculatePlan(input, now), [input, now]);
}

/** The cards that would fall due after the exam. Empty outside the final review period. */
export function useFinalReviewCards(): ReviewCard[] {
  const exam = useStudyPlan()?.exam;
  const cards = useReviewCards();

  return useMemo(
    () => (exam && isFinalReviewPeriod(exam) ? selectCardsDueAfter(cards, exam.date) : []),
    [exam, cards],
  );
}
