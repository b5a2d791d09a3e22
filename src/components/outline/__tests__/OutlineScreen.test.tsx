import { act, screen } from '@testing-library/react-native';

import { buildAccount } from '@test/builders';
import { pressButton } from '@test/renderScreen';

import { buildOutlinedCourse, renderOutline } from './renderOutline';

const ACCOUNT_WITHOUT_FREE_LESSON = buildAccount({ user: { freeLessonUsed: true } });

it('summarizes the course', async () => {
  await renderOutline();

  expect(screen.getByText('3 lessons · about 18 min')).toBeOnTheScreen();
  expect(screen.getByText('Covers pages 1–3')).toBeOnTheScreen();
});

it.each(['Count the pulse first.', 'A pulse of 54.', 'From pages 1–3'])(
  'shows "%s" when a lesson is expanded',
  async (expected) => {
    await renderOutline({
      course: buildOutlinedCourse({ takeaways: ['Count the pulse first.'], examples: ['A pulse of 54.'] }),
    });

    await pressButton(/Beta blockers/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('groups skipped pages by reason', async () => {
  const course = buildOutlinedCourse();
  course.skippedPages = [
    { pageNumber: 4, reason: 'references' },
    { pageNumber: 5, reason: 'noText' },
    { pageNumber: 6, reason: 'references' },
  ];

  await renderOutline({ course });

  expect(screen.getByText('On pages 4, 6')).toBeOnTheScreen();
});

it('starts the free lesson without an estimate', async () => {
  const { getJobRequests } = await renderOutline();

  await pressButton('Generate free lesson');

  expect(getJobRequests()).toEqual([{ lessonIds: ['lesson-0'], confirmedCredits: 0 }]);
});

it('explains a free lesson that is refused', async () => {
  const { app } = await renderOutline();
  app.api.setError('POST /jobs', 409, 'freeLessonInProgress');

  await pressButton('Generate free lesson');

  expect(app.dialogs.messages).toMatchObject([{ message: 'Your free lesson is already being made.' }]);
});

it.each([
  ['queued', 'Making your lesson…'],
  ['generating', 'Making your lesson…'],
  ['failed', 'Retry'],
  ['ready', 'Play lesson'],
] as const)('shows a %s first lesson with "%s"', async (state, expected) => {
  await renderOutline({ course: buildOutlinedCourse({ state }) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(['Generate (≈6 credits)', 'Generate rest of course'])(
  'opens the Paywall from "%s" without Pro',
  async (name) => {
    const { getPathname } = await renderOutline({ account: ACCOUNT_WITHOUT_FREE_LESSON });

    await pressButton(name);

    expect(getPathname()).toBe('/paywall');
  },
);

it.each(['Generate free lesson', 'Generate rest of course'])('disables "%s" while offline', async (name) => {
  const { app } = await renderOutline();

  act(() => app.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
