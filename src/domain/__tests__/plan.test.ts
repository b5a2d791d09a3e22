import { buildLesson } from '@test/builders';
import { resetTimeZone, setTimeZone } from '@test/setTimeZone';

import { calculatePlan, hasDailyTarget, isFinalReviewPeriod, projectNextDays } from '../plan';

const NOW = new Date('2027-01-08T15:00');

/** The first lessons are completed, one at each of `completedAts`. */
function buildInput(lessonCount: number, examDate: string | null, completedAts: string[] = []) {
  return {
    examName: null,
    examDate,
    lessons: Array.from({ length: lessonCount }, (_lesson, index) =>
      buildLesson({ index, state: 'outlined', estMinutes: 7 }),
    ),
    completionTimes: new Map(completedAts.map((completedAt, index) => [`lesson-${index}`, completedAt])),
  };
}

afterEach(resetTimeZone);

describe('the daily target', () => {
  it.each([
    [3, 12, '2027-01-12'],
    [4, 13, '2027-01-12'],
    [1, 2, '2027-03-01'],
    [5, 5, '2027-01-08'],
    [1, 12, null],
  ])('is %i for %i lessons and examDate %s', (expected, lessonCount, examDate) => {
    expect(calculatePlan(buildInput(lessonCount, examDate), NOW).dailyTarget).toBe(expected);
  });

  it('does not shrink as lessons are completed during the day', () => {
    const plan = calculatePlan(buildInput(3, '2027-01-09', ['2027-01-08T00:01', '2027-01-08T14:00']), NOW);

    expect(plan).toMatchObject({ dailyTarget: 3, completedTodayCount: 2, unfinishedLessonCount: 1 });
  });

  it('leaves out a lesson that was completed yesterday', () => {
    const plan = calculatePlan(buildInput(3, '2027-01-09', ['2027-01-07T23:59']), NOW);

    expect(plan).toMatchObject({ dailyTarget: 2, completedTodayCount: 0 });
  });

  it('takes about 21 minutes for 3 lessons of 7 minutes', () => {
    expect(calculatePlan(buildInput(12, '2027-01-12'), NOW).dailyMinutes).toBe(21);
  });

  it.each([
    ['on exam day', buildInput(3, '2027-01-08')],
    ['after the exam', buildInput(3, '2027-01-07')],
    ['with every lesson finished', buildInput(1, '2027-01-12', ['2027-01-07T10:00'])],
  ])('is not shown %s', (_case, input) => {
    expect(hasDailyTarget(calculatePlan(input, NOW))).toBe(false);
  });
});

describe('the countdown', () => {
  it.each([
    ['start', '2027-03-12T23:30-05:00', '2027-03-16'],
    ['end', '2027-11-05T00:30-04:00', '2027-11-09'],
  ])('is 4 calendar days across the %s of daylight saving', (_case, now, examDate) => {
    setTimeZone('America/New_York');

    expect(calculatePlan(buildInput(1, examDate), new Date(now)).exam?.daysUntilExam).toBe(4);
  });

  it.each([
    [4, 'America/Los_Angeles'],
    [3, 'Pacific/Auckland'],
  ])('is %i days at the same instant in %s', (expected, timeZone) => {
    setTimeZone(timeZone);

    const plan = calculatePlan(buildInput(1, '2027-01-12'), new Date('2027-01-08T20:00Z'));

    expect(plan.exam?.daysUntilExam).toBe(expected);
  });
});

describe('projectNextDays', () => {
  it.each([
    { lessonCount: 12, examDate: '2027-01-12', expected: [3, 3, 3] },
    { lessonCount: 10, examDate: '2027-01-12', expected: [3, 2, 2] },
    { lessonCount: 5, examDate: '2027-01-10', expected: [2] },
    { lessonCount: 3, examDate: null, expected: [1, 1, 0] },
  ])(
    'gives $expected for $lessonCount lessons and examDate $examDate',
    ({ lessonCount, examDate, expected }) => {
      const plan = calculatePlan(buildInput(lessonCount, examDate), NOW);

      expect(projectNextDays(plan, 3, NOW).map(({ target }) => target)).toEqual(expected);
    },
  );
});

it.each([
  [false, 4],
  [true, 3],
  [true, 0],
  [false, -1],
])('isFinalReviewPeriod is %s for daysUntilExam %i', (expected, daysUntilExam) => {
  expect(isFinalReviewPeriod({ date: NOW, daysUntilExam })).toBe(expected);
});
