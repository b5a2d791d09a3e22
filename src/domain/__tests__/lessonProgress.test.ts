import { buildLesson } from '@test/builders';
import { buildCompletedState, buildPlaybackState, buildQuizAttempt } from '@test/studyBuilders';

import {
  getCompletionTimes,
  getLatestQuizScores,
  getWaitingQuizLessonIds,
  selectResumeLesson,
} from '../lessonProgress';

it('takes a quiz score from the latest attempt, not the best', () => {
  const attempts = [
    buildQuizAttempt({ score: 1, at: '2027-01-08T10:00:00.000Z' }),
    buildQuizAttempt({ score: 4, at: '2027-01-07T10:00:00.000Z' }),
  ];

  expect(getLatestQuizScores(attempts).get('lesson-0')).toBe(1);
});

it('lists the completed lessons without an attempt, the latest first', () => {
  const completionTimes = getCompletionTimes([
    buildCompletedState('lesson-0', '2027-01-06T10:00:00.000Z'),
    buildCompletedState('lesson-1', '2027-01-07T10:00:00.000Z'),
    buildCompletedState('lesson-2', '2027-01-08T10:00:00.000Z'),
    buildPlaybackState({ lessonId: 'lesson-3' }),
  ]);

  expect(getWaitingQuizLessonIds(completionTimes, new Map([['lesson-1', 0]]))).toEqual([
    'lesson-2',
    'lesson-0',
  ]);
});

describe('selectResumeLesson', () => {
  const lessons = [0, 1, 2].map((index) => buildLesson({ index }));

  it('prefers the unfinished lesson that was played last', () => {
    const playbackStates = [
      buildPlaybackState({ lessonId: 'lesson-2', updatedAt: '2027-01-08T10:00:00.000Z' }),
      buildPlaybackState({ lessonId: 'lesson-1', updatedAt: '2027-01-07T10:00:00.000Z' }),
    ];

    expect(selectResumeLesson(lessons, playbackStates)?.id).toBe('lesson-2');
  });

  it('falls back to the first unfinished lesson', () => {
    expect(selectResumeLesson(lessons, [buildCompletedState('lesson-0')])?.id).toBe('lesson-1');
  });

  it('skips a lesson that is not ready', () => {
    expect(selectResumeLesson([buildLesson({ state: 'queued' })], [])).toBeUndefined();
  });
});
