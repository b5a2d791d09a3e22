import { describe, expect, vi } from 'vitest';
import { setConnectionsAllowed } from '../dev/databases.ts';
import { SAMPLE_TEXT } from '../dev/stubs/sampleLesson.ts';
import { processDocument } from '../src/features/documents/tasks.ts';
import { writeProvisionalMedia } from '../src/features/media/service.ts';
import { it } from './support/fixtures.ts';
import { POLL_OPTIONS, spawnServer } from './support/spawnServer.ts';

const SETTLED_LEDGER = ['grant 100', 'reserve -6', 'settle -6'];
const RELEASED_LEDGER = ['grant 100', 'reserve -6', 'release 6'];

async function createUserWithQueuedLesson(server) {
  const user = await server.createProUser({ subscriptionCredits: 100 });
  await user.startJob((await user.insertCourse([{ estMinutes: 6 }])).lessons);
  return user;
}

async function killWorkerDuringLesson(server) {
  const worker = await spawnServer(server, { LESSON_DELAY_MS: '60000' });
  await worker.waitForLogEntry('generating');
  await worker.sendSignal('SIGKILL');
}

describe('a worker that is killed', () => {
  it('is replaced by another, which settles the credits once', async ({ server }) => {
    const user = await createUserWithQueuedLesson(server);
    await killWorkerDuringLesson(server);

    await spawnServer(server, { HEARTBEAT_TIMEOUT_SEC: '1' });

    await expect.poll(() => user.getLedger(), POLL_OPTIONS).toEqual(SETTLED_LEDGER);
  });

  it('on the last attempt at a lesson is replaced by another, which releases the credits', async ({
    server,
  }) => {
    const user = await createUserWithQueuedLesson(server);
    await server.queryRows(
      'select graphile_worker.reschedule_jobs(array_agg(id), attempts => 2) from graphile_worker.jobs',
    );
    await killWorkerDuringLesson(server);

    await spawnServer(server, { HEARTBEAT_TIMEOUT_SEC: '1' });

    await expect.poll(() => user.getLedger(), POLL_OPTIONS).toEqual(RELEASED_LEDGER);
  });

  it('on the last attempt at a document is replaced by another, which fails it', async ({ server, user }) => {
    const { body } = await user.api.post('/documents').send({ kind: 'paste', text: SAMPLE_TEXT });

    await processDocument(server.context, { documentId: body.id }, 4);

    expect(await user.getBody(`/documents/${body.id}`)).toMatchObject({ failureReason: 'processingFailed' });
  });

  it('after writing a media object leaves no orphan', async ({ server }) => {
    await writeProvisionalMedia(server.context, 'mp3', Buffer.from('audio'));

    await server.runAllTasks('2 hours');

    expect(server.mediaStore.objects.size).toBe(0);
  });
});

describe('a worker that stalls and resumes after its lesson was taken over', () => {
  it('does not block the rest of the course', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    await user.startJob((await user.insertCourse([{ estMinutes: 3 }, { estMinutes: 3 }])).lessons);
    const stalledWorker = await spawnServer(server, { LESSON_DELAY_MS: '1000' });
    await stalledWorker.waitForLogEntry('generating');
    stalledWorker.child.kill('SIGSTOP');
    const otherWorker = await spawnServer(server, { HEARTBEAT_TIMEOUT_SEC: '1', LESSON_DELAY_MS: '1000' });
    await otherWorker.waitForLogEntry('generating');

    stalledWorker.child.kill('SIGCONT');

    await expect.poll(() => user.getLedger(), POLL_OPTIONS).toEqual(SETTLED_LEDGER);
  });
});

describe('the clean-up of orphans', () => {
  it("keeps a ready lesson's audio and its four clips", async ({ server, user }) => {
    await user.createReadyLesson();

    await server.runAllTasks('2 hours');

    expect(server.mediaStore.objects.size).toBe(5);
  });
});

describe('SIGTERM', () => {
  it('lets the lesson in progress finish before the process exits', async ({ server }) => {
    const user = await createUserWithQueuedLesson(server);
    const worker = await spawnServer(server, { LESSON_DELAY_MS: '1000' });
    await worker.waitForLogEntry('generating');

    const exitCode = await worker.sendSignal('SIGTERM');

    expect(exitCode).toBe(0);
    expect(await user.getLedger()).toEqual(SETTLED_LEDGER);
  });
});

describe('a process whose database connections are cut', () => {
  const APPLICATION_NAME = 'disconnected-process';

  async function cutConnections(server) {
    const terminatedConnections = await server.queryRows(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
      [APPLICATION_NAME],
    );
    expect(terminatedConnections).not.toEqual([]);
  }

  it('answers requests again', async ({ server, user }) => {
    const { url } = await spawnServer(server, { PGAPPNAME: APPLICATION_NAME });

    await cutConnections(server);

    await expect
      .poll(async () => (await user.createClient(url).get('/account')).status, POLL_OPTIONS)
      .toBe(200);
  });

  it('finishes the lesson in progress', async ({ server }) => {
    const user = await createUserWithQueuedLesson(server);
    const worker = await spawnServer(server, { PGAPPNAME: APPLICATION_NAME, LESSON_DELAY_MS: '1000' });
    await worker.waitForLogEntry('generating');

    await cutConnections(server);

    await expect.poll(() => user.getLedger(), POLL_OPTIONS).toEqual(SETTLED_LEDGER);
  });

  it('generates a lesson again that ended while the database was down', async ({ server, databaseUrl }) => {
    const user = await createUserWithQueuedLesson(server);
    const environment = { PGAPPNAME: APPLICATION_NAME, LESSON_DELAY_MS: '2000', HEARTBEAT_TIMEOUT_SEC: '1' };
    const worker = await spawnServer(server, environment);
    await worker.waitForLogEntry('generating');
    // Opens the connection that cutConnections needs while new ones are refused.
    await server.queryRows('select 1');

    await setConnectionsAllowed(databaseUrl, false);
    await cutConnections(server);
    await worker.waitForLogEntry('restarting queue runner');
    await setConnectionsAllowed(databaseUrl, true);

    await expect.poll(() => user.getLedger(), POLL_OPTIONS).toEqual(SETTLED_LEDGER);
  });

  it('takes new tasks', async ({ server }) => {
    await spawnServer(server, { PGAPPNAME: APPLICATION_NAME });
    await cutConnections(server);

    const user = await createUserWithQueuedLesson(server);

    await expect.poll(() => user.getLedger(), POLL_OPTIONS).toEqual(SETTLED_LEDGER);
  });
});

describe('a failing media store', () => {
  it('refuses an upload with mediaUnavailable', async ({ server, user }) => {
    vi.spyOn(server.mediaStore, 'writeObject').mockRejectedValue(new Error('ENOSPC'));

    const response = await user.api.post('/documents').send({ kind: 'paste', text: SAMPLE_TEXT });

    expect(response).toMatchObject({ status: 503, body: { code: 'mediaUnavailable' } });
  });

  it('answers a media request with mediaUnavailable', async ({ server, user, lesson }) => {
    const url = new URL((await user.getBody(`/lessons/${lesson.id}/audio`)).url);
    vi.spyOn(server.mediaStore, 'getByteCount').mockRejectedValue(new Error('EIO'));

    const response = await server.api.get(url.pathname + url.search);

    expect(response).toMatchObject({ status: 503, body: { code: 'mediaUnavailable' } });
  });

  it('fails a lesson and releases its credits', async ({ server }) => {
    vi.spyOn(server.mediaStore, 'writeObject').mockRejectedValue(new Error('ENOSPC'));
    const user = await createUserWithQueuedLesson(server);

    await server.runAllTasks();

    expect(await user.getLedger()).toEqual(RELEASED_LEDGER);
  });

  it('only delays a deletion', async ({ server, user, lesson }) => {
    vi.spyOn(server.mediaStore, 'deleteObject').mockRejectedValueOnce(new Error('EIO'));

    await user.api.delete(`/courses/${lesson.courseId}`).expect(204);
    await server.runAllTasks();

    expect(server.mediaStore.objects.size).toBe(0);
  });
});
