import { describe, expect } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';
import { generateLesson } from '../generateLesson.ts';

/** Runs a job over a new course for a user who has 100 subscription credits. */
async function runJob(server, lessons) {
  const user = await server.createProUser({ subscriptionCredits: 100 });
  const course = await user.insertCourse(lessons);
  const job = await user.startJob(course.lessons);
  await server.runAllTasks();
  return { user, course, job };
}

describe('settlement', () => {
  it('releases 3 credits when 30 are reserved and 27 settle', async ({ server }) => {
    const { user } = await runJob(server, Array(3).fill({ estMinutes: 10, durationSec: 540 }));

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -30', 'settle -27', 'release 3']);
  });

  it('reports the charge on the job', async ({ server }) => {
    const { user, job } = await runJob(server, [{ estMinutes: 10, durationSec: 540 }]);

    expect(await user.getBody(`/jobs/${job.id}`)).toMatchObject({
      state: 'settled',
      reservedCredits: 10,
      settledCredits: 9,
    });
  });

  it('charges no more than the reservation', async ({ server }) => {
    const { user } = await runJob(server, [{ estMinutes: 5, durationSec: 480 }]);

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -5', 'settle -5']);
  });

  it('rounds the total and not each lesson', async ({ server }) => {
    const { user } = await runJob(server, Array(3).fill({ estMinutes: 2, durationSec: 70 }));

    expect(await user.getLedger()).toContain('settle -4');
  });

  it('spends subscription credits before purchased credits', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 4 });
    await user.purchaseProduct('pack');
    await user.startJob((await user.insertCourse([{ estMinutes: 10 }])).lessons);

    await server.runAllTasks();

    expect((await user.getAccount()).balance).toMatchObject({ subscriptionCredits: 0, purchasedCredits: 94 });
  });

  it('finishes a job after Pro has ended', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    await user.startJob((await user.insertCourse([{ estMinutes: 6 }])).lessons);
    await server.advanceTime({ months: 1 });

    await server.runAllTasks();

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -6', 'settle -6']);
  });

  it('settles once when two workers finish the same lesson', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }]);
    await user.startJob(lessons);
    const payload = { lessonId: lessons[0].id };

    await Promise.all([
      generateLesson(server.context, payload, 1),
      generateLesson(server.context, payload, 2),
    ]);

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -6', 'settle -6']);
  });
});

describe('failures', () => {
  it('makes a lesson ready on its third attempt', async ({ server }) => {
    const { user, job } = await runJob(server, [{ failureCount: 2 }]);

    expect(await user.getBody(`/jobs/${job.id}`)).toMatchObject({ state: 'settled', attempts: 3 });
  });

  it('fails a lesson after three attempts and generates the others', async ({ server }) => {
    const { user, course } = await runJob(server, [{}, { failureCount: 3 }, {}]);

    expect(await user.getLessonStates(course)).toEqual(['ready', 'failed', 'ready']);
  });

  it('shrinks the reservation to the estimate of the remaining lessons', async ({ server }) => {
    const { user } = await runJob(server, [{ estMinutes: 4.5 }, { estMinutes: 4.5, failureCount: 3 }]);

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -9', 'release 4', 'settle -5']);
  });

  it('charges nothing when every lesson fails', async ({ server }) => {
    const { user } = await runJob(server, [{ estMinutes: 6, failureCount: 3 }]);

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -6', 'release 6']);
  });
});

describe('POST /jobs/:id/retry', () => {
  it('generates the failed lesson', async ({ server }) => {
    const { user, course, job } = await runJob(server, [{}, { failureCount: 3 }]);

    await user.api.post(`/jobs/${job.id}/retry`).expect(200);
    await server.runAllTasks();

    expect(await user.getLessonStates(course)).toEqual(['ready', 'ready']);
  });

  it('writes no ledger entry', async ({ server }) => {
    const { user, job } = await runJob(server, [{ estMinutes: 6 }, { estMinutes: 4, failureCount: 3 }]);

    await user.api.post(`/jobs/${job.id}/retry`).expect(200);
    await server.runAllTasks();

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -10', 'release 4', 'settle -6']);
  });

  it('returns 402 after Pro has ended', async ({ server }) => {
    const { user, job } = await runJob(server, [{ failureCount: 3 }]);
    server.clock.advanceTime({ months: 1 });

    const response = await user.api.post(`/jobs/${job.id}/retry`);

    expect(response.status).toBe(402);
  });
});
