import { buildLesson } from '@test/builders';
import { buildReviewCard } from '@test/studyBuilders';

import { calculateCourseProgress, getMissCounts } from '../courseProgress';

const lessons = [0, 1, 2, 3].map((index) => buildLesson({ index }));

/** The values of both arrays are in lesson order. */
function buildResults(quizScores: number[], missCounts: number[] = []) {
  const indexByLessonId = (values: number[]) =>
    new Map(values.map((value, index) => [`lesson-${index}`, value]));
  return {
    completionTimes: new Map(),
    quizScores: indexByLessonId(quizScores),
    missCounts: indexByLessonId(missCounts),
  };
}

it('counts a miss for each card and each lapse', () => {
  expect(getMissCounts([buildReviewCard(), buildReviewCard({ lapses: 2 })]).get('lesson-0')).toBe(4);
});

it('calculates quiz accuracy over the lessons that have an attempt', () => {
  expect(calculateCourseProgress(lessons, buildResults([4, 2])).quizAccuracy).toBe(0.75);
});

it('has no quiz accuracy before the first attempt', () => {
  expect(calculateCourseProgress(lessons, buildResults([])).quizAccuracy).toBeNull();
});

it('ranks the three weakest lessons by quiz score, then by misses', () => {
  const { weakestLessons } = calculateCourseProgress(lessons, buildResults([3, 2, 2, 1], [1, 2, 5, 3]));

  expect(weakestLessons.map(({ lesson }) => lesson.id)).toEqual(['lesson-3', 'lesson-2', 'lesson-1']);
});

it('does not call a lesson weak when nothing in it was missed', () => {
  expect(calculateCourseProgress(lessons, buildResults([4])).weakestLessons).toEqual([]);
});
