import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { SignInScreen } from '../SignInScreen';

function createSignedOutApp() {
  const app = createTestApp({ isSignedIn: false });
  app.api.setResponse('POST /auth/request');
  app.api.setResponse('POST /auth/verify', { token: 'token-9', user: buildUser() });
  return app;
}

async function submitEmail(email = 'sam@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send me a code');
}

async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await advanceTime();
}

describe('the address step', () => {
  it('requests a code for the trimmed, lower-case address', async () => {
    const app = createSignedOutApp();
    await renderScreen(<SignInScreen />, app);

    await submitEmail(' Sam@Example.com');

    expect(app.api.getRequests('POST /auth/request')).toMatchObject([{ body: { email: 'sam@example.com' } }]);
  });

  it('refuses text that is not an address', async () => {
    await renderScreen(<SignInScreen />, createSignedOutApp());

    await submitEmail('sam');

    expect(
      screen.getByRole('alert', { name: 'Enter an e-mail address, like sam@example.com.' }),
    ).toBeVisible();
  });

  it('asks for a retry when the server is unreachable', async () => {
    const app = createSignedOutApp();
    app.networkMonitor.setConnected(false);
    await renderScreen(<SignInScreen />, app);

    await submitEmail();

    expect(screen.getByText('We can’t reach Rehear. Check your connection and try again.')).toBeVisible();
  });

  it('says how long to wait after too many requests', async () => {
    const app = createSignedOutApp();
    app.api.setError('POST /auth/request', 429, 'rateLimited', { retryAfterSec: 540 });
    await renderScreen(<SignInScreen />, app);

    await submitEmail();

    expect(screen.getByText('That was too many requests. Try again in 9 minutes.')).toBeVisible();
  });

  it('is busy while the request is pending', async () => {
    const app = createSignedOutApp();
    app.api.setPending('POST /auth/request');
    await renderScreen(<SignInScreen />, app);

    await submitEmail();

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();
  });

  it('explains an expired session', async () => {
    const app = createTestApp();
    await app.start();
    app.services.session.handleUnauthorized('Bearer token-1');
    await advanceTime();

    await renderScreen(<SignInScreen />, app);

    expect(screen.getByText(/^Your session has ended/)).toBeVisible();
  });
});

describe('the code step', () => {
  async function renderCodeStep(app = createSignedOutApp()) {
    await renderScreen(<SignInScreen />, app);
    await submitEmail();
    return app;
  }

  it('offers one-time-code autofill', async () => {
    await renderCodeStep();

    expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it.each(['123456', '123 456', 'Your Rehear code is 123456'])(
    'sends the code in %j without a button press',
    async (text) => {
      const app = await renderCodeStep();

      await enterCode(text);

      expect(app.api.getRequests('POST /auth/verify')).toMatchObject([
        { body: { email: 'sam@example.com', code: '123456' } },
      ]);
    },
  );

  it('sends nothing before the sixth digit', async () => {
    const app = await renderCodeStep();

    await enterCode('12345');

    expect(app.api.getRequests('POST /auth/verify')).toEqual([]);
  });

  it('stores the token of a correct code', async () => {
    const app = await renderCodeStep();

    await enterCode('123456');

    expect(await app.tokenStore.readToken()).toBe('token-9');
  });

  it.each([
    ['codeInvalid', { remainingAttemptCount: 1 }, 'That code isn’t right. You have 1 try left.'],
    ['codeExpired', {}, 'That code has expired or was already used. Send yourself a new code.'],
    ['codeAttemptsExceeded', {}, 'That was too many tries. Send yourself a new code.'],
  ] as const)('gives the reason for %s', async (code, details, expectedMessage) => {
    const app = await renderCodeStep();
    app.api.setError('POST /auth/verify', 400, code, details);

    await enterCode('000000');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  });

  it('confirms that a new code was sent', async () => {
    await renderCodeStep();

    await pressButton('Send a new code');

    expect(screen.getByText('We sent a new code to sam@example.com.')).toBeVisible();
  });

  it('returns to the address with its text kept', async () => {
    await renderCodeStep();

    await pressButton('Change address');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('sam@example.com');
  });
});

describe('the app link', () => {
  const linkCredentials = { email: 'sam@example.com', code: '654321' };

  it('is verified once, with no interaction', async () => {
    const app = createSignedOutApp();

    await renderScreen(<SignInScreen linkCredentials={linkCredentials} />, app);

    expect(app.api.getRequests('POST /auth/verify')).toMatchObject([{ body: linkCredentials }]);
  });

  it('says when its code has expired', async () => {
    const app = createSignedOutApp();
    app.api.setError('POST /auth/verify', 400, 'codeExpired');

    await renderScreen(<SignInScreen linkCredentials={linkCredentials} />, app);

    expect(screen.getByRole('alert', { name: /^That code has expired/ })).toBeVisible();
  });
});
