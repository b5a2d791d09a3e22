import { describe, expect } from 'vitest';
import { countConcurrentStatuses } from '../../../../test/support/concurrency.ts';
import { it } from '../../../../test/support/fixtures.ts';

describe('the free lesson', () => {
  it('is generated without Pro and without a ledger entry', async ({ user }) => {
    const lesson = await user.createReadyLesson();

    expect(lesson).toMatchObject({ state: 'ready', isFree: true });
    expect(await user.getLedger()).toEqual([]);
  });

  it('is used once its audio is stored', async ({ user }) => {
    await user.createReadyLesson();

    expect((await user.getAccount()).user.freeLessonUsed).toBe(true);
  });

  it('stays available when generation fails', async ({ server, user }) => {
    await user.startJob((await user.insertCourse([{ failureCount: 3 }])).lessons);

    await server.runAllTasks();

    expect((await user.getAccount()).user.freeLessonUsed).toBe(false);
  });

  it('is not given for a second course', async ({ user }) => {
    await user.createReadyLesson();

    const response = await user.postJob((await user.insertCourse()).lessons, 0);

    expect(response.body.code).toBe('proRequired');
  });

  it('is not given for lesson 1', async ({ user }) => {
    const { lessons } = await user.insertCourse([{}, {}]);

    const response = await user.postJob([lessons[1]], 0);

    expect(response.body.code).toBe('proRequired');
  });

  it('is given once under concurrent requests for different courses', async ({ user }) => {
    const courses = await Promise.all(Array.from({ length: 8 }, () => user.insertCourse()));

    const statusCounts = await countConcurrentStatuses(8, (index) => user.postJob(courses[index].lessons, 0));

    expect(statusCounts).toEqual({ 201: 1, 409: 7 });
  });

  it('is left out of an estimate', async ({ user }) => {
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }, { estMinutes: 7 }]);

    const response = await user.postEstimate(lessons);

    expect(response.body.estimatedCredits).toBe(7);
  });

  it('cannot be part of a paid job', async ({ user }) => {
    await user.purchaseProduct('monthly');
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }, { estMinutes: 7 }]);

    const response = await user.postJob(lessons, 7);

    expect(response.body.code).toBe('freeLessonInPaidJob');
  });

  it('returns a failed free lesson to outlined when another succeeds', async ({ server, user }) => {
    const failedCourse = await user.insertCourse([{ failureCount: 3 }]);
    await user.startJob(failedCourse.lessons);
    await server.runAllTasks();

    await user.createReadyLesson();

    expect(await user.getLessonStates(failedCourse)).toEqual(['outlined']);
  });

  it('cannot be retried while another is in progress', async ({ server, user }) => {
    const failedJob = await user.startJob((await user.insertCourse([{ failureCount: 3 }])).lessons);
    await server.runAllTasks();
    await user.startJob((await user.insertCourse()).lessons);

    const response = await user.api.post(`/jobs/${failedJob.id}/retry`);

    expect(response.body.code).toBe('freeLessonInProgress');
  });
});
