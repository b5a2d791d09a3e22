import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@test/renderScreen';
import { buildCourseWithLessons, createStudyApp } from '@test/studyApp';
import { buildCompletedState, buildReviewCard } from '@test/studyBuilders';

import { PlanCard } from '../PlanCard';

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T15:00')));

it.each([
  ['One lesson a day', null],
  ['1 day to go', '2027-01-09'],
  ['Target: 3 lessons a day', '2027-01-12'],
  ['NCLEX-RN · 12 Jan', '2027-01-12'],
  ['Exam day', '2027-01-08'],
  ['Change the date or clear it to get a new daily target.', '2027-01-07'],
])('shows "%s" for examDate %s', async (expected, examDate) => {
  const app = createStudyApp({
    user: { examName: 'NCLEX-RN', examDate },
    course: buildCourseWithLessons(12),
  });

  await renderScreen(<PlanCard />, app);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says when every lesson is finished', async () => {
  await renderScreen(
    <PlanCard />,
    createStudyApp({ changes: { playbackStates: [buildCompletedState('lesson-0')] } }),
  );

  expect(screen.getByText('All lessons finished')).toBeOnTheScreen();
});

it('leads an account without a course to Plan', async () => {
  const { getPathname } = await renderScreen(<PlanCard />);

  await pressButton('One lesson a day, Add your exam date for a countdown');

  expect(getPathname()).toBe('/plan');
});

it('leads to the due reviews', async () => {
  const { getPathname } = await renderScreen(
    <PlanCard />,
    createStudyApp({ changes: { reviewCards: [buildReviewCard()] } }),
  );

  await pressButton('1 review due');

  expect(getPathname()).toBe('/review');
});
