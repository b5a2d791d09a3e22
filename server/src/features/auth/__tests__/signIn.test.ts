import { describe, expect, onTestFinished, vi } from 'vitest';
import { DevSmtpServer } from '../../../../dev/DevSmtpServer.ts';
import { countConcurrentStatuses } from '../../../../test/support/concurrency.ts';
import { it } from '../../../../test/support/fixtures.ts';
import { SmtpMailer } from '../../../adapters/SmtpMailer.ts';

const EMAIL = 'sam@example.com';

function postRequest(server, email = EMAIL) {
  return server.api.post('/auth/request').send({ email });
}

function postVerify(server, code, email = EMAIL) {
  return server.api.post('/auth/verify').send({ email, code });
}

async function requestCode(server, email = EMAIL) {
  await postRequest(server, email).expect(204);
  return server.sentMessages.at(-1).text.match(/\d{6}/)[0];
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/request', () => {
  it('delivers a code and a link by SMTP', async ({ server }) => {
    const messages = [];
    const smtpServer = new DevSmtpServer((message) => messages.push(message));
    server.context.mailer = new SmtpMailer(await smtpServer.start(), 'hello@example.com');
    onTestFinished(() => smtpServer.stop());

    await postRequest(server);

    expect(messages).toMatchObject([
      {
        to: EMAIL,
        text: expect.stringMatching(/code is (\d{6}).*\/auth\/link\?email=sam%40example.com&code=\1/s),
      },
    ]);
  });

  it('returns mailUnavailable when the SMTP server has stopped', async ({ server }) => {
    const smtpServer = new DevSmtpServer(() => {});
    server.context.mailer = new SmtpMailer(await smtpServer.start(), 'hello@example.com');
    await smtpServer.stop();

    const response = await postRequest(server);

    expect(response).toMatchObject({ status: 503, body: { code: 'mailUnavailable' } });
  });

  it('keeps the earlier code when a second one cannot be sent', async ({ server }) => {
    const code = await requestCode(server);
    vi.spyOn(server.context.mailer, 'sendMessage').mockRejectedValue(new Error('ECONNREFUSED'));

    await postRequest(server).expect(503);

    expect((await postVerify(server, code)).status).toBe(200);
  });

  it('does not count codes that cannot be sent toward the limit of the address', async ({ server }) => {
    const sendMessage = vi.spyOn(server.context.mailer, 'sendMessage');
    sendMessage.mockRejectedValue(new Error('ECONNREFUSED'));
    await countConcurrentStatuses(5, () => postRequest(server).expect(503));
    sendMessage.mockRestore();

    const response = await postRequest(server);

    expect(response.status).toBe(204);
  });

  it.for(['', 'sam', 'sam@example.com\r\nBcc: other@example.com', 'sam@example.com,other@example.com'])(
    'returns 400 for the address %j',
    async (email, { server }) => {
      const response = await postRequest(server, email);

      expect(response.status).toBe(400);
    },
  );

  it('allows 5 requests for one address', async ({ server }) => {
    const statusCounts = await countConcurrentStatuses(6, () => postRequest(server));

    expect(statusCounts).toEqual({ 204: 5, 429: 1 });
  });

  it('allows 100 requests from one IP address, whatever X-Forwarded-For claims', async ({ server }) => {
    const statusCounts = await countConcurrentStatuses(101, (index) =>
      postRequest(server, `learner${index}@example.com`).set('X-Forwarded-For', `192.0.2.${index}`),
    );

    expect(statusCounts).toEqual({ 204: 100, 429: 1 });
  });
});

describe('GET /auth/link', () => {
  it('links to the app', async ({ server }) => {
    const response = await server.api.get('/auth/link').query({ email: EMAIL, code: '123456' });

    expect(response.text).toContain('href="rehear://sign-in?email=sam%40example.com&amp;code=123456"');
  });

  it('does not consume the code', async ({ server }) => {
    const code = await requestCode(server);
    await server.api.get('/auth/link').query({ email: EMAIL, code }).expect(200);

    const response = await postVerify(server, code);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account at the first sign-in', async ({ server }) => {
    const response = await postVerify(server, await requestCode(server));

    expect(response.body.user).toMatchObject({ email: EMAIL, isOnboarded: false, freeLessonUsed: false });
  });

  it('ignores letter case and surrounding spaces in the address', async ({ server }) => {
    const user = await server.createUser(EMAIL);
    const code = await requestCode(server, ' Sam@Example.com');

    const response = await postVerify(server, code, 'SAM@example.com ');

    expect(response.body.user.id).toBe(user.id);
  });

  it('refuses a wrong code with the number of attempts left', async ({ server }) => {
    const response = await postVerify(server, createWrongCode(await requestCode(server)));

    expect(response.body).toMatchObject({ code: 'codeInvalid', details: { remainingAttemptCount: 4 } });
  });

  it('refuses the right code after 5 wrong ones', async ({ server }) => {
    const code = await requestCode(server);
    await countConcurrentStatuses(5, () => postVerify(server, createWrongCode(code)));

    const response = await postVerify(server, code);

    expect(response.body.code).toBe('codeAttemptsExceeded');
  });

  it('refuses a code after 10 minutes', async ({ server }) => {
    const code = await requestCode(server);
    server.clock.advanceTime({ minutes: 10 });

    const response = await postVerify(server, code);

    expect(response.body.code).toBe('codeExpired');
  });

  it('accepts a code once under concurrent requests', async ({ server }) => {
    const code = await requestCode(server);

    const statusCounts = await countConcurrentStatuses(4, () => postVerify(server, code));

    expect(statusCounts).toEqual({ 200: 1, 400: 3 });
  });

  it('stores a code only as a hash', async ({ server }) => {
    const code = await requestCode(server);

    expect(await server.dumpDatabase()).not.toContain(`"${code}"`);
  });
});

describe('sessions', () => {
  it('stores a token only as a hash', async ({ server }) => {
    const { token } = await server.createUser();

    expect(await server.dumpDatabase()).not.toContain(token);
  });

  it('refuses a token after sign-out', async ({ user }) => {
    await user.api.delete('/auth/session').expect(204);

    const response = await user.api.get('/account');

    expect(response.status).toBe(401);
  });

  it('refuses a token after a year', async ({ server, user }) => {
    server.clock.advanceTime({ days: 366 });

    const response = await user.api.get('/account');

    expect(response.status).toBe(401);
  });
});
