import { buildCourse, buildLesson, buildLessonDetail } from '@test/builders';
import {
  buildCompletedState,
  buildPlaybackState,
  buildQuizAttempt,
  buildReviewCard,
} from '@test/studyBuilders';

import { listReadyLessons } from '../listeningOrder';
import type { QueueItem } from '../playbackQueue';
import { buildStudySession, selectSessionLessonIds } from '../studySession';

const FUTURE_TIME = '2030-01-01T04:00:00.000Z';

/** Each lesson lasts 6:00 and has four clips of 15 s, so it takes 7 minutes of a session. */
function buildRequest(lessonCount: number, durationSec = 360) {
  const lessons = Array.from({ length: lessonCount }, (_lesson, index) =>
    buildLesson({ index, durationSec }),
  );
  return {
    lessons: listReadyLessons([buildCourse({ lessons })]),
    questions: lessons.flatMap((lesson) => buildLessonDetail(lesson).questions),
    playbackStates: [],
    reviewCards: [],
    quizAttempts: [],
    now: new Date('2027-01-08T09:00:00.000Z'),
    lengthMinutes: 20,
    speed: 1,
  };
}

function getIds(items: QueueItem[], kind: QueueItem['kind']) {
  return items.filter((item) => item.kind === kind).map(({ id }) => id);
}

it('plays due cards, then a lesson and its questions, then older concepts, then a replay', () => {
  const items = buildStudySession({
    ...buildRequest(2),
    playbackStates: [buildCompletedState('lesson-0')],
    reviewCards: [buildReviewCard()],
  });

  expect(items.map(({ kind }) => kind)).toEqual([
    'dueCard',
    'lesson',
    ...Array(4).fill('lessonQuestion'),
    ...Array(3).fill('olderConcept'),
    'replay',
  ]);
});

it('starts with a lesson when nothing is due', () => {
  const items = buildStudySession({
    ...buildRequest(2),
    playbackStates: [buildCompletedState('lesson-0')],
    reviewCards: [buildReviewCard({ dueAt: FUTURE_TIME })],
  });

  expect(items[0].id).toBe('lesson-1');
});

describe('the time budget', () => {
  it.each([
    [10, 1, 1],
    [20, 1, 2],
    [40, 1, 5],
    [20, 1.5, 4],
    [40, 0.75, 4],
  ])('of %d minutes at speed %d holds %d lessons', (lengthMinutes, speed, expectedCount) => {
    const items = buildStudySession({ ...buildRequest(12), lengthMinutes, speed });

    expect(getIds(items, 'lesson')).toHaveLength(expectedCount);
  });

  it('is filled exactly by older concepts', () => {
    const playbackStates = [0, 1, 2, 3].map((index) => buildCompletedState(`lesson-${index}`));

    const items = buildStudySession({ ...buildRequest(6), playbackStates, lengthMinutes: 10 });

    expect(items.reduce((sum, { durationSec }) => sum + durationSec, 0)).toBe(600);
  });

  it('counts only the rest of a lesson that was started', () => {
    const items = buildStudySession({
      ...buildRequest(3),
      playbackStates: [buildPlaybackState({ positionSec: 300 })],
      lengthMinutes: 10,
    });

    expect(getIds(items, 'lesson')).toEqual(['lesson-0', 'lesson-1']);
  });

  it('limits the due cards', () => {
    const request = buildRequest(12);
    const reviewCards = request.questions.map(({ conceptId, lessonId }) =>
      buildReviewCard({ conceptId, lessonId }),
    );

    const items = buildStudySession({ ...request, reviewCards, lengthMinutes: 10 });

    expect(items).toHaveLength(40);
  });

  it('leaves out a first lesson of which less than half fits', () => {
    const request = buildRequest(9);
    const reviewCards = request.questions
      .slice(4)
      .map(({ conceptId, lessonId }) => buildReviewCard({ conceptId, lessonId }));

    const items = buildStudySession({ ...request, reviewCards, lengthMinutes: 10 });

    expect(getIds(items, 'lesson')).toEqual([]);
  });

  it('is exceeded only by the first lesson', () => {
    const items = buildStudySession({ ...buildRequest(2, 600), lengthMinutes: 10 });

    expect(getIds(items, 'lesson')).toEqual(['lesson-0']);
  });
});

describe('older concepts', () => {
  const playbackStates = [buildCompletedState('lesson-0'), buildCompletedState('lesson-1')];

  it('start with the card that has the most lapses', () => {
    const reviewCards = [
      buildReviewCard({ dueAt: FUTURE_TIME }),
      buildReviewCard({
        dueAt: FUTURE_TIME,
        lessonId: 'lesson-1',
        conceptId: 'lesson-1-concept-2',
        lapses: 3,
      }),
    ];

    const items = buildStudySession({ ...buildRequest(2), playbackStates, reviewCards });

    expect(items[0].id).toBe('lesson-1-question-2');
  });

  it('come from the lesson with the lowest quiz score when there is no card', () => {
    const quizAttempts = [
      buildQuizAttempt({ score: 4 }),
      buildQuizAttempt({ lessonId: 'lesson-1', score: 3 }),
    ];

    const items = buildStudySession({ ...buildRequest(2), playbackStates, quizAttempts });

    expect(items[0].id).toBe('lesson-1-question-0');
  });
});

it('is empty when nothing is downloaded', () => {
  const items = buildStudySession({ ...buildRequest(0), reviewCards: [buildReviewCard()] });

  expect(items).toEqual([]);
});

it('plays a lesson whose clips are not made yet', () => {
  const items = buildStudySession({ ...buildRequest(1), questions: [] });

  expect(items.map(({ id }) => id)).toEqual(['lesson-0']);
});

it('gives a free account its one lesson and each question once', () => {
  const items = buildStudySession({
    ...buildRequest(1),
    reviewCards: [buildReviewCard()],
    lengthMinutes: 40,
  });

  expect(items.map(({ id }) => id)).toEqual([
    'lesson-0-question-0',
    'lesson-0',
    'lesson-0-question-1',
    'lesson-0-question-2',
    'lesson-0-question-3',
  ]);
});

it('needs the questions of a bounded number of lessons', () => {
  const lessonIds = selectSessionLessonIds(buildRequest(200));

  expect(lessonIds).toHaveLength(20);
});
