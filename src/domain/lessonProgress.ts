import type { LessonSummary, PlaybackState, QuizAttempt } from '@/data/types';

import { compareByUpdatedAt } from './syncRules';

/** The completedAt of each completed lesson, by lesson id. */
export type CompletionTimes = ReadonlyMap<string, string>;

/** The score of each lesson's latest quiz attempt, by lesson id. */
export type QuizScores = ReadonlyMap<string, number>;

export function getCompletionTimes(playbackStates: PlaybackState[]): CompletionTimes {
  return new Map(
    playbackStates.flatMap(({ lessonId, completedAt }) => (completedAt ? [[lessonId, completedAt]] : [])),
  );
}

export function getLatestQuizScores(attempts: QuizAttempt[]): QuizScores {
  const oldestFirst = [...attempts].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  return new Map(oldestFirst.map(({ lessonId, score }) => [lessonId, score]));
}

export function countCompletedLessons(lessons: LessonSummary[], completionTimes: CompletionTimes): number {
  return lessons.filter(({ id }) => completionTimes.has(id)).length;
}

/** The completed lessons whose quiz has never been taken, the most recently completed first. */
export function getWaitingQuizLessonIds(completionTimes: CompletionTimes, quizScores: QuizScores): string[] {
  return [...completionTimes]
    .filter(([lessonId]) => !quizScores.has(lessonId))
    .sort(([, firstTime], [, secondTime]) => Date.parse(secondTime) - Date.parse(firstTime))
    .map(([lessonId]) => lessonId);
}

/** Among the ready, unfinished `lessons`: the one played last, or else the first. */
export function selectResumeLesson(
  lessons: LessonSummary[],
  playbackStates: PlaybackState[],
): LessonSummary | undefined {
  const completionTimes = getCompletionTimes(playbackStates);
  const candidates = lessons.filter(({ id, state }) => state === 'ready' && !completionTimes.has(id));
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const latestState = playbackStates
    .filter(({ lessonId }) => candidateIds.has(lessonId))
    .sort(compareByUpdatedAt)
    .at(-1);
  return candidates.find(({ id }) => id === latestState?.lessonId) ?? candidates[0];
}
