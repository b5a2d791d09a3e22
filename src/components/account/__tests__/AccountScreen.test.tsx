import { act, screen } from '@testing-library/react-native';

import { buildLedgerPage } from '@/components/credit-history/__tests__/buildLedgerPage';
import { buildAccount, buildCourse, buildProAccount } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { AccountScreen } from '../AccountScreen';

async function renderAccount(account = buildProAccount(), ledgerPage = buildLedgerPage([])) {
  const app = createTestApp();
  app.api.setResponse('GET /account', account);
  app.api.setResponse('GET /account/ledger', ledgerPage);
  app.api.setResponse('DELETE /account');
  app.api.setResponse('DELETE /auth/session');
  const location = await renderScreen(<AccountScreen />, app);
  await advanceTime();
  return { app, ...location };
}

it('shows a skeleton while the account loads', async () => {
  const app = createTestApp();
  app.api.setPending('GET /account');

  await renderScreen(<AccountScreen />, app);

  expect(screen.getByLabelText('Loading your balance')).toBeOnTheScreen();
});

it.each(['Try again', 'Sign out'])('offers "%s" when the account cannot be loaded', async (name) => {
  const app = createTestApp();
  app.networkMonitor.setConnected(false);

  await renderScreen(<AccountScreen />, app);

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

describe('the balance', () => {
  it.each([
    '283 credits',
    '213 subscription',
    '100 purchased',
    /^30 of these reserved/,
    /^240 more on 8 Feb/,
  ])('shows %s', async (expected) => {
    const balance = { subscriptionCredits: 213, purchasedCredits: 100, reservedCredits: 30 };

    await renderAccount(buildProAccount({ balance }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is shown as frozen once Pro has ended', async () => {
    await renderAccount(buildProAccount({ entitlement: { active: false, nextGrantAt: null } }));

    expect(screen.getByText('Your credits are frozen until Pro is active again.')).toBeOnTheScreen();
  });

  it('leads a Pro account to the Credit pack', async () => {
    const { getPathname } = await renderAccount();

    await pressButton('Buy 100 credits');

    expect(getPathname()).toBe('/credit-pack');
  });

  it('leads a free account to the Paywall', async () => {
    const { getPathname } = await renderAccount(buildAccount());

    await pressButton('Get Pro');

    expect(getPathname()).toBe('/paywall');
  });
});

it('omits settlements from the recent entries', async () => {
  await renderAccount(buildProAccount(), buildLedgerPage([{ type: 'settle' }, { type: 'reserve' }]));

  expect(screen.getByText(/Anatomy/)).toHaveTextContent('Reserved for Anatomy');
});

it('shows the size of the downloads', async () => {
  const app = createTestApp();
  app.api.setResponse('GET /courses', { courses: [buildCourse()] });
  await app.start();
  app.fileStore.files.set('audio/lesson-0.mp3', { text: '', byteCount: 2_200_000 });
  await app.restart();

  await renderScreen(<AccountScreen />, app);

  expect(screen.getByRole('button', { name: 'Downloads, 2.2 MB' })).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('warns about unsent writes', async () => {
    const { app } = await renderAccount();
    act(() => app.networkMonitor.setConnected(false));
    await act(() => app.services.study.setLessonCompleted('lesson-0'));

    await pressButton(/^Sign out/);

    expect(app.dialogs.confirmations[0]?.message).toContain('You’ll lose 1 change');
  });

  it('ends the session after confirmation', async () => {
    const { app } = await renderAccount();

    await pressButton(/^Sign out/);

    expect(app.services.session.store.getState().status).toBe('signedOut');
  });
});

describe('account deletion', () => {
  it('sends no request when cancelled', async () => {
    const { app } = await renderAccount();
    app.dialogs.shouldConfirm = false;

    await pressButton('Delete account');

    expect(app.api.getRequests('DELETE /account')).toEqual([]);
  });

  it('warns a Pro learner that the subscription keeps renewing', async () => {
    const { app } = await renderAccount();

    await pressButton('Delete account');

    expect(app.dialogs.confirmations[0]?.message).toContain('Your subscription keeps renewing');
  });

  it('reports a failure', async () => {
    const { app } = await renderAccount();
    app.api.setError('DELETE /account', 500, 'internalError');

    await pressButton('Delete account');

    expect(app.dialogs.messages).toMatchObject([{ title: 'Couldn’t delete your account' }]);
  });
});
