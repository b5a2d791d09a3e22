import { buildCourse, buildLesson, buildUser } from '@test/builders';

import { findFreeLesson, splitJobRequest, sumLessonMinutes } from '../generation';

describe('findFreeLesson', () => {
  const course = buildCourse({ lessons: [buildLesson({ state: 'outlined' })] });

  it('returns lesson 0 while freeLessonUsed is false', () => {
    expect(findFreeLesson(course, buildUser())?.id).toBe('lesson-0');
  });

  it('returns undefined once freeLessonUsed is true', () => {
    expect(findFreeLesson(course, buildUser({ freeLessonUsed: true }))).toBeUndefined();
  });

  it('never returns a later lesson', () => {
    const lessons = [buildLesson({ state: 'queued' }), buildLesson({ index: 1, state: 'outlined' })];

    expect(findFreeLesson(buildCourse({ lessons }), buildUser())).toBeUndefined();
  });
});

describe('splitJobRequest', () => {
  it('puts the free lesson first in its own job', () => {
    expect(splitJobRequest({ lessonIds: ['a', 'b'], confirmedCredits: 6 }, 'a')).toEqual([
      { lessonIds: ['a'], confirmedCredits: 0 },
      { lessonIds: ['b'], confirmedCredits: 6 },
    ]);
  });

  it('omits the free job when the free lesson is not selected', () => {
    expect(splitJobRequest({ lessonIds: ['b'], confirmedCredits: 6 }, 'a')).toEqual([
      { lessonIds: ['b'], confirmedCredits: 6 },
    ]);
  });

  it('omits the paid job when only the free lesson is selected', () => {
    expect(splitJobRequest({ lessonIds: ['a'], confirmedCredits: 0 }, 'a')).toEqual([
      { lessonIds: ['a'], confirmedCredits: 0 },
    ]);
  });
});

describe('sumLessonMinutes', () => {
  it('prefers durationSec to estMinutes', () => {
    const lessons = [
      buildLesson({ estMinutes: 9, durationSec: 300 }),
      buildLesson({ state: 'outlined', estMinutes: 7 }),
    ];

    expect(sumLessonMinutes(lessons)).toBe(12);
  });
});
