import type { PlaybackState, QuizAttempt, QuizQuestion, ReviewCard } from '@/data/types';

import type { CourseLesson } from './courseLessons';
import { getCompletionTimes, getLatestQuizScores } from './lessonProgress';
import { getSavedPosition, listPlayedLessons, listUnfinishedLessons } from './listeningOrder';
import { createClipItem, createLessonItem, type ClipKind, type QueueItem } from './playbackQueue';
import { QUIZ_QUESTION_COUNT } from './quiz';
import { selectDueCards, selectWeakestCards } from './reviewCards';

export const SESSION_LENGTHS_MINUTES = [10, 20, 40];

/** Bounds the lessons whose questions one part of a session has to read or fetch. */
const MAX_LESSONS_PER_PART = 20;
/** A lesson whose quiz was never taken ranks between a poor score and a good one. */
const UNKNOWN_QUIZ_SCORE = QUIZ_QUESTION_COUNT / 2;

export interface SessionSource {
  /** The ready lessons whose audio can be played now. */
  lessons: CourseLesson[];
  playbackStates: PlaybackState[];
  reviewCards: ReviewCard[];
  quizAttempts: QuizAttempt[];
  now: Date;
}

interface SessionRequest extends SessionSource {
  /** The questions whose clips can be played now. */
  questions: QuizQuestion[];
  lengthMinutes: number;
  speed: number;
}

function listNextLessons({ lessons, playbackStates }: SessionSource): CourseLesson[] {
  return listUnfinishedLessons(lessons, playbackStates).slice(0, MAX_LESSONS_PER_PART);
}

/** Finished lessons by lowest quiz score. Among equals the one heard longest ago comes first, so sessions vary. */
function listWeakestLessons({ lessons, playbackStates, quizAttempts }: SessionSource): CourseLesson[] {
  const completionTimes = getCompletionTimes(playbackStates);
  const quizScores = getLatestQuizScores(quizAttempts);
  const getScore = ({ lesson }: CourseLesson): number => quizScores.get(lesson.id) ?? UNKNOWN_QUIZ_SCORE;
  return listPlayedLessons(lessons, playbackStates)
    .filter(({ lesson }) => completionTimes.has(lesson.id))
    .reverse()
    .sort((first, second) => getScore(first) - getScore(second))
    .slice(0, MAX_LESSONS_PER_PART);
}

function listCardLessonIds({ lessons }: SessionSource, cards: ReviewCard[]): string[] {
  return [...new Set(cards.map(({ lessonId }) => lessonId))]
    .filter((lessonId) => lessons.some(({ lesson }) => lesson.id === lessonId))
    .slice(0, MAX_LESSONS_PER_PART);
}

/** The lessons whose questions buildStudySession needs. */
export function selectSessionLessonIds(source: SessionSource): string[] {
  const lessonIds = [
    ...listCardLessonIds(source, selectDueCards(source.reviewCards, source.now)),
    ...listNextLessons(source).map(({ lesson }) => lesson.id),
    ...listCardLessonIds(source, selectWeakestCards(source.reviewCards)),
    ...listWeakestLessons(source).map(({ lesson }) => lesson.id),
  ];
  return [...new Set(lessonIds)];
}

function createLessonClips({ questions }: SessionRequest, entry: CourseLesson, kind: ClipKind): QueueItem[] {
  return questions
    .filter(({ lessonId }) => lessonId === entry.lesson.id)
    .map((question) => createClipItem(entry, question, kind));
}

function createCardClips(request: SessionRequest, cards: ReviewCard[], kind: ClipKind): QueueItem[] {
  const clips = request.lessons.flatMap((entry) => createLessonClips(request, entry, kind));
  const clipsByConceptId = new Map(clips.map((clip) => [clip.question?.conceptId, clip]));
  return cards.flatMap(({ conceptId }) => clipsByConceptId.get(conceptId) ?? []);
}

function listRevisionItems(request: SessionRequest): QueueItem[] {
  const weakestLessons = listWeakestLessons(request);
  return [
    ...createCardClips(request, selectWeakestCards(request.reviewCards), 'olderConcept'),
    ...weakestLessons.flatMap((entry) => createLessonClips(request, entry, 'olderConcept')),
    ...weakestLessons.map((entry): QueueItem => ({ ...createLessonItem(entry), kind: 'replay' })),
  ];
}

/** The audio that is left of `items`, at normal speed. A lesson resumes from its saved position. */
export function sumRemainingSec(items: QueueItem[], playbackStates: PlaybackState[]): number {
  let totalSec = 0;
  for (const { durationSec, lesson, question } of items) {
    totalSec += question ? durationSec : durationSec - getSavedPosition(playbackStates, lesson.id);
  }
  return totalSec;
}

function includesLesson(items: QueueItem[]): boolean {
  return items.some(({ question }) => question === undefined);
}

/**
 * Fills lengthMinutes, at the learner's speed, with due cards, then unfinished lessons that are each followed by
 * their questions, then the weakest older concepts, and last replays of the weakest lessons. Nothing is cut short or
 * played twice.
 */
export function buildStudySession(request: SessionRequest): QueueItem[] {
  const { lengthMinutes, speed, playbackStates, reviewCards, now } = request;
  const items: QueueItem[] = [];
  let availableSec = lengthMinutes * 60 * speed;

  function addIfFits(group: QueueItem[]): boolean {
    const newItems = group.filter(({ id }) => !items.some((item) => item.id === id));
    const durationSec = sumRemainingSec(newItems, playbackStates);
    // Only half of the first lesson has to fit, or a 10-minute session could never play a 10-minute lesson.
    const isFirstLesson = includesLesson(newItems) && !includesLesson(items);
    if (availableSec < (isFirstLesson ? durationSec / 2 : durationSec)) {
      return false;
    }
    items.push(...newItems);
    availableSec -= durationSec;
    return true;
  }

  for (const clip of createCardClips(request, selectDueCards(reviewCards, now), 'dueCard')) {
    addIfFits([clip]);
  }
  for (const entry of listNextLessons(request)) {
    // Lessons build on each other, so a shorter one never overtakes one that does not fit.
    if (!addIfFits([createLessonItem(entry), ...createLessonClips(request, entry, 'lessonQuestion')])) {
      break;
    }
  }
  for (const item of listRevisionItems(request)) {
    addIfFits([item]);
  }
  return items;
}
