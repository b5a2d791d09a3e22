import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, vi } from 'vitest';
import { createFakeTransactionId } from '../dev/FakePurchaseVerifier.ts';
import { SAMPLE_TEXT } from '../dev/stubs/sampleLesson.ts';
import { it } from './support/fixtures.ts';
import { POLL_OPTIONS, spawnServer } from './support/spawnServer.ts';

// An empty value keeps a developer's own endpoints, from the environment or .env, out of these tests.
const BUILT_IN_ENGINES = { LLM_BASE_URL: '', TTS_BASE_URL: '' };

describe('the production entry point', () => {
  it('turns pasted notes into a lesson with audio and four questions', async ({ server, user }) => {
    const { url } = await spawnServer(server, BUILT_IN_ENGINES, 'src/main.ts');
    await user.createClient(url).post('/documents').send({ kind: 'paste', text: SAMPLE_TEXT }).expect(201);
    const lesson = await vi.waitUntil(
      async () => (await user.getBody('/courses')).courses[0]?.lessons[0],
      POLL_OPTIONS,
    );

    await user.startJob([lesson]);

    await expect
      .poll(() => user.getBody(`/lessons/${lesson.id}`), POLL_OPTIONS)
      .toMatchObject({ state: 'ready', audioByteCount: expect.any(Number), questions: [{}, {}, {}, {}] });
  });

  it('accepts no fake purchase', async ({ server, user }) => {
    const { url } = await spawnServer(server, { WORKER_CONCURRENCY: '0' }, 'src/main.ts');
    const storeTransactionId = createFakeTransactionId('annual', new Date());

    const response = await user.createClient(url).post('/entitlements/verify').send({ storeTransactionId });

    expect(response.status).toBe(503);
  });
});

describe('the support command', () => {
  function runSupportCommand(databaseUrl, ...commandArguments) {
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'scripts/support.ts', ...commandArguments],
      {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    );
  }

  it('grants Pro', async ({ databaseUrl, user }) => {
    await runSupportCommand(databaseUrl, 'grant-pro', user.email.toUpperCase(), 'weekly');

    expect(await user.getLedger()).toEqual(['grant 150']);
  });

  it('shows a user', async ({ databaseUrl, user }) => {
    const { stdout } = await runSupportCommand(databaseUrl, 'show-user', user.email);

    expect(JSON.parse(stdout)).toMatchObject({ user: { id: user.id }, balance: { availableCredits: 0 } });
  });

  it('names an address that has no account', async ({ databaseUrl }) => {
    const command = runSupportCommand(databaseUrl, 'show-user', 'unknown@example.com');

    await expect(command).rejects.toThrow('No account has email unknown@example.com');
  });
});
