import { useMemo } from 'react';

import { useAccount } from '@/data/account';
import { useCourses } from '@/data/courses';
import type { ReviewCard } from '@/data/types';
import { calculatePlan, isFinalReviewPeriod, type PlanInput, type StudyPlan } from '@/domain/plan';
import { selectCardsDueAfter } from '@/domain/reviewCards';

import { useCompletionTimes } from './useLessonProgress';
import { useNow } from './useNow';
import { useReviewCards } from './useReviewCards';

/** Undefined until the account and the course list have loaded. */
export function usePlanInput(): PlanInput | undefined {
  const user = useAccount().data?.user;
  const courses = useCourses().data;
  const completionTimes = useCompletionTimes();

  return useMemo(() => {
    if (user === undefined || courses === undefined) {
      return undefined;
    }
    const lessons = courses.flatMap((course) => course.lessons);
    return { examName: user.examName, examDate: user.examDate, lessons, completionTimes };
  }, [user, courses, completionTimes]);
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
