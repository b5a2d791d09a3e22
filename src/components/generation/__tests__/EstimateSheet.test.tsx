import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderOutline } from '@/components/outline/__tests__/renderOutline';
import { buildAccount, buildProAccount } from '@test/builders';
import { advanceTime, pressButton } from '@test/renderScreen';

const ESTIMATE_ROUTE = 'POST /courses/course-1/estimate';
const ACCOUNT_WITH_13_CREDITS = buildProAccount({ balance: { subscriptionCredits: 13 } });

async function openEstimate(account = buildProAccount()) {
  const outline = await renderOutline({ account });
  await pressButton('Generate rest of course');
  return outline;
}

async function navigateBack() {
  act(() => router.back());
  await advanceTime();
}

it('shows a skeleton while the estimate loads', async () => {
  const { app } = await renderOutline({ account: buildProAccount() });
  app.api.setPending(ESTIMATE_ROUTE);

  await pressButton('Generate rest of course');

  expect(screen.getByLabelText('Loading the estimate')).toBeOnTheScreen();
});

it('offers a retry when the estimate fails', async () => {
  const { app } = await renderOutline({ account: buildProAccount() });
  app.api.setError(ESTIMATE_ROUTE, 429, 'rateLimited');

  await pressButton('Generate rest of course');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it.each(['Estimated audio: 18 min', 'Your balance: 240 credits', 'Balance afterwards: 222 credits'])(
  'shows "%s"',
  async (expected) => {
    await openEstimate();

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  },
);

it('confirms only the selected lessons', async () => {
  const { getJobRequests } = await openEstimate();
  await pressButton(/Choose lessons/);
  fireEvent.press(screen.getByRole('checkbox', { name: /Diuretics/ }));
  await advanceTime();

  await pressButton('Confirm 12 credits');

  expect(getJobRequests()).toEqual([{ lessonIds: ['lesson-0', 'lesson-2'], confirmedCredits: 12 }]);
});

it('cannot be confirmed while the estimate of a new selection loads', async () => {
  const { app } = await openEstimate();
  await pressButton(/Choose lessons/);
  app.api.setPending(ESTIMATE_ROUTE);

  fireEvent.press(screen.getByRole('checkbox', { name: /Diuretics/ }));

  expect(screen.getByRole('button', { name: /Confirm/ })).toBeDisabled();
});

it('cannot be confirmed with no lesson selected', async () => {
  await openEstimate();
  await pressButton(/Choose lessons/);

  await pressButton('Clear selection');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('sends the unused free lesson as its own job first', async () => {
  const { getJobRequests } = await openEstimate(buildProAccount({ user: { freeLessonUsed: false } }));

  await pressButton(/Confirm/);

  expect(getJobRequests()).toMatchObject([
    { lessonIds: ['lesson-0'] },
    { lessonIds: ['lesson-1', 'lesson-2'] },
  ]);
});

it('opens the course once the job has started', async () => {
  const { getPathname } = await openEstimate();

  await pressButton(/Confirm/);

  expect(getPathname()).toBe('/courses/course-1');
});

it('reduces the selection to what the balance covers', async () => {
  await openEstimate(ACCOUNT_WITH_13_CREDITS);

  await pressButton('As many as my balance covers');

  expect(screen.getByRole('button', { name: 'Confirm 12 credits' })).toBeEnabled();
});

it('leads to the Credit pack when credits are short', async () => {
  const { getPathname } = await openEstimate(ACCOUNT_WITH_13_CREDITS);

  await pressButton('Get more credits');

  expect(getPathname()).toBe('/credit-pack');
});

it.each([
  ['proRequired', '/paywall'],
  ['insufficientCredits', '/credit-pack'],
] as const)('follows a 402 %s to %s', async (code, expectedPathname) => {
  const { app, getPathname } = await openEstimate();
  app.api.setError('POST /jobs', 402, code);

  await pressButton(/Confirm/);

  expect(getPathname()).toBe(expectedPathname);
});

it('asks for a new confirmation when the estimate has changed', async () => {
  const { app } = await openEstimate();
  app.api.setError('POST /jobs', 409, 'estimateChanged');
  app.api.setResponse(ESTIMATE_ROUTE, {
    estimatedMinutes: 24,
    estimatedCredits: 24,
    availableCredits: 240,
    affordableLessonIds: [],
  });

  await pressButton('Confirm 18 credits');

  expect(screen.getByRole('button', { name: 'Confirm 24 credits' })).toBeEnabled();
});

it('opens after Pro is bought on the Paywall', async () => {
  const { app } = await openEstimate(buildAccount());
  app.api.setResponse('POST /entitlements/verify', buildProAccount());
  await act(() => app.services.purchases.purchaseProduct('monthly'));

  await navigateBack();

  expect(screen.getByText('Generate 3 lessons')).toBeOnTheScreen();
});

it('stays closed when the Paywall is left without a purchase', async () => {
  await openEstimate(buildAccount());

  await navigateBack();

  expect(screen.queryByText('Generate 3 lessons')).toBeNull();
});
