import AsyncStorage from '@react-native-async-storage/async-storage';

import { removeAppStateListeners, setAppState } from '@test/appState';
import { buildAccount, buildProAccount } from '@test/builders';
import { createTestApp, type TestApp } from '@test/createTestApp';

const VERIFY_ROUTE = 'POST /entitlements/verify';

async function startProApp() {
  const app = createTestApp();
  app.api.setResponse('GET /account', buildProAccount());
  app.api.setResponse(VERIFY_ROUTE, buildProAccount());
  await app.start();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

/** The first verification fails; any later one succeeds. */
async function startAppWithPendingPack() {
  const app = await startProApp();
  app.api.setError(VERIFY_ROUTE, 503, 'storeUnavailable');
  await app.services.purchases.purchaseProduct('pack');
  app.api.setResponse(VERIFY_ROUTE, buildProAccount());
  return app;
}

async function countVerifications(app: TestApp, action: () => unknown) {
  const initialCount = app.api.getRequests(VERIFY_ROUTE).length;
  await action();
  await jest.advanceTimersByTimeAsync(10);
  return app.api.getRequests(VERIFY_ROUTE).length - initialCount;
}

describe('purchaseProduct', () => {
  it('sends the store transaction id to the server', async () => {
    const app = await startProApp();

    await app.services.purchases.purchaseProduct('annual');

    expect(app.api.getRequests(VERIFY_ROUTE)).toMatchObject([
      { body: { storeTransactionId: expect.stringMatching(/^fake:annual:\d{13}:/) } },
    ]);
  });

  it('sends nothing when the learner cancels', async () => {
    const app = await startProApp();
    app.fakeStore.outcome = 'Cancel';

    expect(await countVerifications(app, () => app.services.purchases.purchaseProduct('annual'))).toBe(0);
  });

  it('does not open the store for a pack when Pro has ended', async () => {
    const app = await startProApp();
    app.api.setResponse('GET /account', buildAccount());

    await app.services.purchases.purchaseProduct('pack');

    expect(app.fakeStore.promptCount).toBe(0);
  });

  it('resolves to "pending" when the server is unreachable', async () => {
    const app = await startProApp();
    app.networkMonitor.setConnected(false);

    expect(await app.services.purchases.purchaseProduct('annual')).toBe('pending');
  });

  it('completes a purchase that cannot be written to storage', async () => {
    const app = await startProApp();
    const { setItem } = AsyncStorage;
    jest.spyOn(app.billing, 'purchase').mockImplementation(async () => {
      jest.mocked(setItem).mockRejectedValueOnce(new Error('disk full'));
      return 'transaction-1';
    });

    expect(await app.services.purchases.purchaseProduct('annual')).toBe('completed');
  });
});

describe('a pending purchase', () => {
  it('is sent at the next launch', async () => {
    const app = await startAppWithPendingPack();

    expect(await countVerifications(app, app.restart)).toBe(1);
  });

  it('is sent on reconnection', async () => {
    const app = await startAppWithPendingPack();
    app.networkMonitor.setConnected(false);

    expect(await countVerifications(app, () => app.networkMonitor.setConnected(true))).toBe(1);
  });

  it('is sent on return to the foreground', async () => {
    removeAppStateListeners();
    const app = await startAppWithPendingPack();

    expect(await countVerifications(app, () => setAppState('active'))).toBe(1);
  });

  it('is removed once the server accepts it', async () => {
    const app = await startAppWithPendingPack();
    await countVerifications(app, app.restart);

    expect(await countVerifications(app, app.restart)).toBe(0);
  });

  it('is removed once the server refuses it', async () => {
    const app = await startAppWithPendingPack();
    app.api.setError(VERIFY_ROUTE, 400, 'purchaseInvalid');
    await countVerifications(app, app.restart);

    expect(await countVerifications(app, app.restart)).toBe(0);
  });

  it.each([
    ['is sent when its buyer signs in again', 'user-1', 1],
    ['is not sent for another user', 'user-2', 0],
  ])('%s', async (_title, userId, expectedCount) => {
    const app = await startAppWithPendingPack();
    const { session } = app.services;
    await session.signOut();

    const count = await countVerifications(app, () =>
      session.signIn('token-2', { userId, isOnboarded: true }),
    );

    expect(count).toBe(expectedCount);
  });
});

it('sends currentEntitlement at launch', async () => {
  const app = await startProApp();
  await app.services.purchases.purchaseProduct('monthly');

  expect(await countVerifications(app, app.restart)).toBe(1);
});

it('does not give a pending subscription to the next user as their currentEntitlement', async () => {
  const app = await startProApp();
  const { purchases, session } = app.services;
  app.api.setError(VERIFY_ROUTE, 503, 'storeUnavailable');
  await purchases.purchaseProduct('monthly');
  await session.signOut();

  const count = await countVerifications(app, () =>
    session.signIn('token-2', { userId: 'user-2', isOnboarded: true }),
  );

  expect(count).toBe(0);
});

describe('restoreSubscription', () => {
  it('restores a subscription after the app data is cleared', async () => {
    const app = await startProApp();
    await app.services.purchases.purchaseProduct('monthly');
    await AsyncStorage.clear();

    expect(await app.services.purchases.restoreSubscription()).toBe('restored');
  });

  it('resolves to "notFound" when the subscription has expired', async () => {
    const app = await startProApp();
    app.fakeStore.subscription = 'transaction-1';
    app.api.setResponse(VERIFY_ROUTE, buildAccount());

    expect(await app.services.purchases.restoreSubscription()).toBe('notFound');
  });
});
