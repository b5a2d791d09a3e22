import { buildLesson } from '@test/builders';
import { resetTimeZone, setTimeZone } from '@test/setTimeZone';
import { buildReviewCard } from '@test/studyBuilders';

import { createReminders, type ReminderInput } from '../reminders';

const NOW = new Date('2027-01-08T15:00');

function buildInput(overrides: Partial<ReminderInput> = {}): ReminderInput {
  return {
    examName: null,
    examDate: null,
    notifyTime: '19:30',
    lessons: Array.from({ length: 12 }, (_lesson, index) => buildLesson({ index })),
    completionTimes: new Map(),
    cards: [],
    ...overrides,
  };
}

afterEach(resetTimeZone);

it('names the countdown, the target and the due reviews', () => {
  const input = buildInput({ examName: 'NCLEX-RN', examDate: '2027-01-12', cards: [buildReviewCard()] });

  expect(createReminders(input, NOW)[0]).toMatchObject({
    date: new Date('2027-01-08T19:30'),
    title: '4 days until NCLEX-RN',
    body: '3 lessons and 1 review to go today.',
    route: '/',
  });
});

it('counts down day by day and stops before exam day', () => {
  const reminders = createReminders(buildInput({ examDate: '2027-01-10' }), NOW);

  expect(reminders.map(({ title }) => title)).toEqual(['2 days until your exam', '1 day until your exam']);
});

it('covers 21 days without an exam date', () => {
  expect(createReminders(buildInput(), NOW)).toHaveLength(21);
});

it('starts tomorrow when notifyTime has passed', () => {
  expect(createReminders(buildInput({ notifyTime: '07:05' }), NOW)[0]?.date).toEqual(
    new Date('2027-01-09T07:05'),
  );
});

it('skips today once the target is met and nothing is due', () => {
  const input = buildInput({ completionTimes: new Map([['lesson-0', '2027-01-08T10:00']]) });

  expect(createReminders(input, NOW)[0]?.date).toEqual(new Date('2027-01-09T19:30'));
});

it('opens Review when only reviews are left', () => {
  expect(createReminders(buildInput({ lessons: [], cards: [buildReviewCard()] }), NOW)[0]?.route).toBe(
    '/review',
  );
});

it('creates none when there is nothing to study', () => {
  expect(createReminders(buildInput({ lessons: [] }), NOW)).toEqual([]);
});

it('stays at notifyTime when daylight saving starts', () => {
  setTimeZone('America/New_York');

  const reminders = createReminders(buildInput(), new Date('2027-03-13T12:00-05:00'));

  expect(reminders[1]?.date).toEqual(new Date('2027-03-14T19:30-04:00'));
});
