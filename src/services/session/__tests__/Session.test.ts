import { createTestDependencies } from '@test/createTestDependencies';

import { Session } from '../Session';

const USER = { userId: 'user-1', isOnboarded: true };

function createUserService() {
  return { start: jest.fn(), stop: jest.fn(), clearUserData: jest.fn() };
}

async function createSignedInSession(user = USER) {
  const dependencies = createTestDependencies();
  const session = new Session(dependencies);
  await session.signIn('token-1', user);
  const service = createUserService();
  session.addUserService(service);
  return { dependencies, session, service };
}

async function receiveUnauthorized(session: Session, authorization = 'Bearer token-1') {
  session.handleUnauthorized(authorization);
  await jest.runAllTimersAsync();
}

describe('restoreSession', () => {
  async function restoreState(
    dependencies: ReturnType<typeof createTestDependencies>,
    service = createUserService(),
  ) {
    const session = new Session(dependencies);
    session.addUserService(service);
    await session.restoreSession();
    return session.store.getState();
  }

  it('knows the user without a request', async () => {
    const { dependencies } = await createSignedInSession();

    expect(await restoreState(dependencies)).toEqual({
      status: 'signedIn',
      userId: 'user-1',
      isOnboarded: true,
    });
  });

  it('remembers a completed onboarding', async () => {
    const { dependencies, session } = await createSignedInSession({ ...USER, isOnboarded: false });

    await session.completeOnboarding();

    expect(await restoreState(dependencies)).toMatchObject({ isOnboarded: true });
  });

  it('ignores a token that survived a reinstall', async () => {
    const dependencies = createTestDependencies();
    await dependencies.tokenStore.writeToken('token-1');

    expect(await restoreState(dependencies)).toEqual({ status: 'signedOut' });
  });

  it('is signed out when secure storage fails', async () => {
    const { dependencies } = await createSignedInSession();
    jest.spyOn(dependencies.tokenStore, 'readToken').mockRejectedValue(new Error('keystore unavailable'));

    expect(await restoreState(dependencies)).toEqual({ status: 'signedOut' });
  });

  it('is signed in although a service fails to start', async () => {
    const { dependencies, service } = await createSignedInSession();
    service.start.mockRejectedValue(new Error('start failed'));

    expect(await restoreState(dependencies, service)).toMatchObject({ status: 'signedIn' });
  });
});

describe('a 401', () => {
  it('expires the session', async () => {
    const { session } = await createSignedInSession();

    await receiveUnauthorized(session);

    expect(session.store.getState()).toEqual({ status: 'expired' });
  });

  it('expires a session whose services are still starting', async () => {
    const session = new Session(createTestDependencies());
    session.addUserService(createUserService());
    session.addUserService({ ...createUserService(), start: () => receiveUnauthorized(session) });

    await session.signIn('token-1', USER);
    await jest.runAllTimersAsync();

    expect(session.store.getState()).toEqual({ status: 'expired' });
  });

  it('is ignored for the token of an earlier session', async () => {
    const { session } = await createSignedInSession();

    await receiveUnauthorized(session, 'Bearer token-0');

    expect(session.getAuthorization()).toBe('Bearer token-1');
  });

  it.each([
    ['user-1', 0],
    ['user-2', 1],
  ])('followed by a sign-in of %s clears the data %i times', async (userId, expectedCount) => {
    const { session, service } = await createSignedInSession();
    await receiveUnauthorized(session);

    await session.signIn('token-2', { ...USER, userId });

    expect(service.clearUserData).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('signOut', () => {
  it('deletes the token', async () => {
    const { dependencies, session } = await createSignedInSession();

    await session.signOut();

    expect(await dependencies.tokenStore.readToken()).toBeNull();
  });

  it('clears the data although secure storage fails', async () => {
    const { dependencies, session, service } = await createSignedInSession();
    jest.spyOn(dependencies.tokenStore, 'deleteToken').mockRejectedValue(new Error('keystore unavailable'));

    await session.signOut();

    expect(service.clearUserData).toHaveBeenCalledTimes(1);
  });

  it('finishes clearing before the next sign-in starts a service', async () => {
    const { session, service } = await createSignedInSession();
    service.clearUserData.mockReturnValueOnce(new Promise(() => {}));
    void session.signOut();
    await jest.runAllTimersAsync();

    void session.signIn('token-2', { ...USER, userId: 'user-2' });
    await jest.runAllTimersAsync();

    expect(service.start).not.toHaveBeenCalled();
  });

  it('stops a service before it clears it', async () => {
    const { session, service } = await createSignedInSession();
    const calls: string[] = [];
    service.stop.mockImplementation(() => calls.push('stop'));
    service.clearUserData.mockImplementation(() => calls.push('clear'));

    await session.signOut();

    expect(calls).toEqual(['stop', 'clear']);
  });
});
