import type { PlaybackState, QuizAttempt, ReviewCard, StudyChanges } from '@/data/types';

const PAST_TIME = '2020-01-01T09:00:00.000Z';

export function buildPlaybackState(overrides: Partial<PlaybackState> = {}): PlaybackState {
  return {
    lessonId: 'lesson-0',
    positionSec: 0,
    speed: 1,
    completedAt: null,
    updatedAt: PAST_TIME,
    ...overrides,
  };
}

export function buildCompletedState(lessonId: string, completedAt = PAST_TIME): PlaybackState {
  return buildPlaybackState({ lessonId, completedAt });
}

/** A due card for the first question of `buildLessonDetail()`. */
export function buildReviewCard(overrides: Partial<ReviewCard> = {}): ReviewCard {
  return {
    conceptId: 'lesson-0-concept-0',
    lessonId: 'lesson-0',
    front: 'Which finding means that a beta blocker is held?',
    back: 'A pulse of 54\nThe dose is held when the pulse is under 60.',
    ease: 2.5,
    intervalDays: 1,
    dueAt: PAST_TIME,
    reps: 0,
    lapses: 0,
    deletedAt: null,
    updatedAt: PAST_TIME,
    ...overrides,
  };
}

export function buildQuizAttempt(overrides: Partial<QuizAttempt> = {}): QuizAttempt {
  const { lessonId = 'lesson-0' } = overrides;
  return {
    id: `${lessonId}-attempt`,
    lessonId,
    answers: [0, 0, 0, 0],
    score: 4,
    at: PAST_TIME,
    ...overrides,
  };
}

/** The response of `POST /study/sync`. Stub it before the app starts to give the device study records. */
export function buildStudyChanges(overrides: Partial<StudyChanges> = {}): StudyChanges {
  return { playbackStates: [], reviewCards: [], quizAttempts: [], cursor: 1, ...overrides };
}
