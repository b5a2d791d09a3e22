import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { orderPracticeLessons, selectPracticeQuestions } from '@/domain/practiceTest';
import type { LessonContentStore } from '@/services/lessons/LessonContentStore';
import { useServices } from '@/services/ServicesContext';

import { NetworkError } from './errors';
import type { LessonDetail, QuizQuestion, ReviewCard } from './types';

/** Their 40 questions leave the weighting room to choose 20. */
const MAX_LESSON_COUNT = 10;

async function readStoredLessons(
  lessonContent: LessonContentStore,
  lessonIds: string[],
): Promise<LessonDetail[]> {
  const lessons: LessonDetail[] = [];
  for (const lessonId of lessonIds) {
    const lesson = await lessonContent.readLesson(lessonId);
    if (lesson) {
      lessons.push(lesson);
    }
    if (lessons.length === MAX_LESSON_COUNT) {
      break;
    }
  }
  return lessons;
}

/** Falls back to the lessons on the device when the network fails. */
async function loadLessons(lessonContent: LessonContentStore, lessonIds: string[]): Promise<LessonDetail[]> {
  try {
    return await Promise.all(lessonIds.slice(0, MAX_LESSON_COUNT).map((id) => lessonContent.getLesson(id)));
  } catch (error) {
    if (error instanceof NetworkError) {
      return readStoredLessons(lessonContent, lessonIds);
    }
    throw error;
  }
}

/** Draws the questions of one test, once for each `testId`. Empty when offline with none of the lessons stored. */
export function usePracticeQuestions(
  testId: string,
  lessonIds: string[],
  cards: ReviewCard[],
): UseQueryResult<QuizQuestion[]> {
  const { connectivity, lessonContent } = useServices();

  return useQuery({
    queryKey: ['practiceTests', testId],
    queryFn: async () => {
      const orderedLessonIds = orderPracticeLessons(lessonIds, cards, Math.random);
      const lessons = connectivity.isOffline()
        ? await readStoredLessons(lessonContent, orderedLessonIds)
        : await loadLessons(lessonContent, orderedLessonIds);
      const questions = lessons.flatMap((lesson) => lesson.questions);
      return selectPracticeQuestions(questions, cards, Math.random);
    },
    enabled: lessonIds.length > 0,
    // Reconnection invalidates every query, and only 'static' keeps that from replacing a test in progress.
    staleTime: 'static',
  });
}
