import type { LessonSummary, ReviewCard } from '@/data/types';

import { countCompletedLessons, type CompletionTimes, type QuizScores } from './lessonProgress';
import { QUIZ_QUESTION_COUNT } from './quiz';

const MAX_WEAK_LESSON_COUNT = 3;

export interface StudyResults {
  completionTimes: CompletionTimes;
  quizScores: QuizScores;
  missCounts: ReadonlyMap<string, number>;
}

export interface WeakLesson {
  lesson: LessonSummary;
  quizScore: number | undefined;
  missCount: number;
}

export interface CourseProgress {
  completedLessonCount: number;
  /** The share of correct answers in each lesson's latest attempt, from 0 to 1. Null before the first quiz. */
  quizAccuracy: number | null;
  weakestLessons: WeakLesson[];
}

/** How often each lesson's concepts were missed, by lesson id: once for each card and once for each lapse. */
export function getMissCounts(activeCards: ReviewCard[]): ReadonlyMap<string, number> {
  const missCounts = new Map<string, number>();
  for (const { lessonId, lapses } of activeCards) {
    missCounts.set(lessonId, (missCounts.get(lessonId) ?? 0) + 1 + lapses);
  }
  return missCounts;
}

function countWrongAnswers({ quizScore = QUIZ_QUESTION_COUNT }: WeakLesson): number {
  return QUIZ_QUESTION_COUNT - quizScore;
}

/** Ordered by the lowest latest quiz score, then by the most misses. */
function selectWeakestLessons(
  lessons: LessonSummary[],
  { quizScores, missCounts }: StudyResults,
): WeakLesson[] {
  return lessons
    .map((lesson) => ({
      lesson,
      quizScore: quizScores.get(lesson.id),
      missCount: missCounts.get(lesson.id) ?? 0,
    }))
    .filter((candidate) => countWrongAnswers(candidate) > 0 || candidate.missCount > 0)
    .sort(
      (first, second) =>
        countWrongAnswers(second) - countWrongAnswers(first) || second.missCount - first.missCount,
    )
    .slice(0, MAX_WEAK_LESSON_COUNT);
}

export function calculateCourseProgress(lessons: LessonSummary[], results: StudyResults): CourseProgress {
  const scores = lessons.flatMap(({ id }) => results.quizScores.get(id) ?? []);
  const totalScore = scores.reduce((sum, score) => sum + score, 0);
  return {
    completedLessonCount: countCompletedLessons(lessons, results.completionTimes),
    quizAccuracy: scores.length > 0 ? totalScore / (scores.length * QUIZ_QUESTION_COUNT) : null,
    weakestLessons: selectWeakestLessons(lessons, results),
  };
}
