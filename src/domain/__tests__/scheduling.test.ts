import { resetTimeZone, setTimeZone } from '@test/setTimeZone';
import { buildReviewCard } from '@test/studyBuilders';

import { applyGrade, applyLapse, calculateIntervalDays, createSchedule, type Grade } from '../scheduling';

const NOW = new Date('2027-01-08T15:00:00Z');

function applyGrades(grades: Grade[]) {
  let schedule = createSchedule(NOW);
  return grades.map((grade) => {
    schedule = applyGrade(schedule, grade, NOW);
    return schedule;
  });
}

afterEach(resetTimeZone);

describe('intervals', () => {
  it('starts a card with ease 2.5 and an interval of 1 day', () => {
    expect(createSchedule(NOW)).toMatchObject({ ease: 2.5, intervalDays: 1, reps: 0, lapses: 0 });
  });

  it.each<{ grades: Grade[]; expected: number[] }>([
    { grades: ['good', 'good', 'good', 'good', 'good'], expected: [3, 8, 20, 50, 125] },
    { grades: ['hard', 'hard', 'hard', 'hard', 'hard', 'hard'], expected: [2, 3, 4, 5, 6, 8] },
    { grades: ['easy', 'easy', 'easy', 'easy'], expected: [4, 14, 51, 196] },
    { grades: ['good', 'good', 'again', 'good', 'good', 'good'], expected: [3, 8, 1, 3, 7, 17] },
    { grades: ['good', 'hard', 'easy', 'good'], expected: [3, 4, 13, 35] },
  ])('gives $expected for $grades', ({ grades, expected }) => {
    expect(applyGrades(grades).map(({ intervalDays }) => intervalDays)).toEqual(expected);
  });

  it('does not round the floating-point error of 50 * 2.2 up to 111', () => {
    expect(calculateIntervalDays(buildReviewCard({ intervalDays: 50, ease: 2.2 }), 'good')).toBe(110);
  });

  it('uses the ease from before the Easy bonus', () => {
    const schedule = applyGrade(buildReviewCard({ intervalDays: 20, ease: 2.5 }), 'easy', NOW);

    expect(schedule).toMatchObject({ intervalDays: 65, ease: 2.65 });
  });

  it('caps the interval at ten years', () => {
    expect(calculateIntervalDays(buildReviewCard({ intervalDays: 3000 }), 'easy')).toBe(3650);
  });
});

describe('lapses', () => {
  it('lowers the ease by 0.2 for each Again, down to 1.3', () => {
    const schedules = applyGrades(Array(8).fill('again'));

    expect(schedules.map(({ ease }) => ease)).toEqual([2.3, 2.1, 1.9, 1.7, 1.5, 1.3, 1.3, 1.3]);
  });

  it('resets reps and adds a lapse for Again', () => {
    expect(applyGrades(['good', 'good', 'again'])).toMatchObject([
      { reps: 1, lapses: 0 },
      { reps: 2, lapses: 0 },
      { reps: 0, lapses: 1 },
    ]);
  });

  it('keeps the ease when a quiz misses the concept again', () => {
    const schedule = applyLapse(buildReviewCard({ intervalDays: 20, ease: 2.65, lapses: 1 }), NOW);

    expect(schedule).toMatchObject({ intervalDays: 1, ease: 2.65, lapses: 2 });
  });
});

describe('dueAt', () => {
  it.each([
    ['late in the evening', '2027-01-08T23:59-05:00', '2027-01-09T04:00-05:00'],
    ['just after midnight', '2027-01-09T00:01-05:00', '2027-01-10T04:00-05:00'],
    ['before daylight saving starts', '2027-03-13T23:30-05:00', '2027-03-14T04:00-04:00'],
    ['before daylight saving ends', '2027-11-06T20:00-04:00', '2027-11-07T04:00-05:00'],
    ['early on the 25-hour day', '2027-11-07T00:30-04:00', '2027-11-08T04:00-05:00'],
  ])('is 04:00 on the next local date for a card created %s', (_case, now, expected) => {
    setTimeZone('America/New_York');

    const { dueAt } = createSchedule(new Date(now));

    expect(new Date(dueAt)).toEqual(new Date(expected));
  });

  it.each([
    ['start', '2027-03-10T19:00-05:00', '2027-03-18T04:00-04:00'],
    ['end', '2027-11-03T19:00-04:00', '2027-11-11T04:00-05:00'],
  ])('stays at 04:00 when an 8-day interval spans the %s of daylight saving', (_case, now, expected) => {
    setTimeZone('America/New_York');

    const { dueAt } = applyGrade(buildReviewCard({ intervalDays: 3 }), 'good', new Date(now));

    expect(new Date(dueAt)).toEqual(new Date(expected));
  });

  it('follows the new time zone from the next grade on', () => {
    setTimeZone('America/New_York');
    const schedule = createSchedule(new Date('2027-01-08T10:00-05:00'));
    setTimeZone('Asia/Tokyo');

    const { dueAt } = applyGrade(schedule, 'good', new Date('2027-01-10T08:00+09:00'));

    expect(new Date(dueAt)).toEqual(new Date('2027-01-13T04:00+09:00'));
  });
});
