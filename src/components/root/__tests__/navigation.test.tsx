import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/utils/redirectSystemPath';
import { buildUser } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderApp } from '@test/renderScreen';

const SIGN_IN_PATH = redirectSystemPath({
  path: 'rehear://sign-in?email=sam%2Bexam%40example.com&code=012345',
});

function createSignedOutApp() {
  const app = createTestApp({ isSignedIn: false });
  app.api.setResponse('POST /auth/verify', { token: 'token-1', user: buildUser() });
  return app;
}

describe.each([
  [{ isSignedIn: false }, '/sign-in'],
  [{ isOnboarded: false }, '/onboarding'],
  [{ isOnboarded: true }, '/'],
])('with the session %j', (session, expectedPathname) => {
  it(`starts at ${expectedPathname}`, async () => {
    const { getPathname } = await renderApp('/', createTestApp(session));

    expect(getPathname()).toBe(expectedPathname);
  });

  it(`leads from an unknown link to ${expectedPathname}`, async () => {
    const { getPathname } = await renderApp('/unknown', createTestApp(session));

    await pressButton('Continue to Rehear');

    expect(getPathname()).toBe(expectedPathname);
  });
});

it('redirects a private route to Sign-in without a session', async () => {
  const { getPathname } = await renderApp('/create', createSignedOutApp());

  expect(getPathname()).toBe('/sign-in');
});

it('returns to Sign-in after a 401', async () => {
  const app = createTestApp();
  app.api.setError('GET /courses', 401, 'unauthorized');

  const { getPathname } = await renderApp('/', app);

  expect(getPathname()).toBe('/sign-in');
});

it('maps a tap on the Android media notification to the Player', () => {
  expect(redirectSystemPath({ path: 'trackplayer://notification.click' })).toBe('/player');
});

describe('the sign-in link', () => {
  it('keeps the + of the address on a cold start', async () => {
    const app = createSignedOutApp();

    await renderApp(SIGN_IN_PATH, app);

    expect(app.api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'sam+exam@example.com', code: '012345' } },
    ]);
  });

  it('opens Home when the learner is already signed in', async () => {
    const { getPathname } = await renderApp(SIGN_IN_PATH);

    expect(getPathname()).toBe('/');
  });

  it('is not verified again after a sign-out', async () => {
    const app = createSignedOutApp();
    await renderApp('/', app);
    act(() => router.navigate(SIGN_IN_PATH));
    await advanceTime();

    await act(() => app.services.session.signOut());
    await advanceTime();

    expect(app.api.getRequests('POST /auth/verify')).toHaveLength(1);
  });
});

describe('a screen that throws', () => {
  const renderError = new Error('render failed');

  function ThrowingScreen(): never {
    throw renderError;
  }

  async function renderCrash(initialUrl: string) {
    const app = createTestApp();
    await renderApp(initialUrl, app, { './(signed-in)/throwing.tsx': ThrowingScreen });
    if (initialUrl !== '/throwing') {
      act(() => router.push('/throwing'));
    }
    return app;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported', async () => {
    const app = await renderCrash('/');

    expect(app.errorReporter.captureError).toHaveBeenCalledWith(renderError);
  });

  it.each(['/', '/throwing'])('has a way back to Home after a start at %s', async (initialUrl) => {
    await renderCrash(initialUrl);

    await pressButton('Back to Home');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
});
