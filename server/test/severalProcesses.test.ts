import supertest from 'supertest';
import { describe, expect } from 'vitest';
import { countConcurrentStatuses } from './support/concurrency.ts';
import { createTemporaryDirectory } from './support/createTemporaryDirectory.ts';
import { it } from './support/fixtures.ts';
import { POLL_OPTIONS, spawnServer } from './support/spawnServer.ts';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

/** Each process is an API and a worker. They share the database and the media directory. */
async function spawnTwoServers(server) {
  const environment = {
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    LESSON_DELAY_MS: '50',
    WORKER_CONCURRENCY: '2',
  };
  return Promise.all([spawnServer(server, environment), spawnServer(server, environment)]);
}

function waitForEmptyQueue(server) {
  return expect.poll(() => server.queryRows('select from graphile_worker.jobs'), POLL_OPTIONS).toEqual([]);
}

describe('two processes', () => {
  it('generate and charge each lesson once when both receive every request', async ({ server }) => {
    const processes = await spawnTwoServers(server);
    const user = await server.createProUser({ subscriptionCredits: 100 });
    const courses = await Promise.all(
      Array.from({ length: 4 }, () => user.insertCourse(Array(3).fill({ estMinutes: 2 }))),
    );

    for (const { lessons } of courses) {
      const body = { lessonIds: lessons.map((lesson) => lesson.id), confirmedCredits: 6 };
      await Promise.all(
        processes.map(({ url }) => user.createClient(url).post('/jobs').send(body).expect(201)),
      );
    }
    await waitForEmptyQueue(server);

    const logEntries = processes.flatMap((process) => process.logEntries);
    expect(logEntries.filter((entry) => entry.msg === 'generating')).toHaveLength(12);
    expect((await user.getAccount()).balance).toMatchObject({ subscriptionCredits: 76, reservedCredits: 0 });
  });

  it('both serve a media URL that one of them signed', async ({ server, user }) => {
    const processes = await spawnTwoServers(server);
    const { lessons } = await user.insertCourse();
    await user.startJob(lessons);
    await waitForEmptyQueue(server);
    const { body } = await user.createClient(processes[0].url).get(`/lessons/${lessons[0].id}/audio`);
    const { pathname, search } = new URL(body.url);

    const statusCounts = await countConcurrentStatuses(2, (index) =>
      supertest(processes[index].url).head(pathname + search),
    );

    expect(statusCounts).toEqual({ 200: 2 });
  });

  it('share a rate limit', async ({ server }) => {
    const processes = await spawnTwoServers(server);

    const statusCounts = await countConcurrentStatuses(8, (index) =>
      supertest(processes[index % 2].url)
        .post('/auth/request')
        .send({ email: 'sam@example.com' }),
    );

    expect(statusCounts).toEqual({ 204: 5, 429: 3 });
  });

  it('apply a scheduled grant once when both run the periodic task', async ({ server, user }) => {
    await spawnTwoServers(server);
    server.clock.setTime(new Date(Date.now() - EIGHT_DAYS_MS));
    await user.purchaseProduct('weekly');

    await server.queryRows(
      `select graphile_worker.add_job('refreshDueEntitlements') from generate_series(1, 8)`,
    );
    await waitForEmptyQueue(server);

    expect(await user.getLedger()).toEqual(['grant 150', 'grant 150']);
  });
});
