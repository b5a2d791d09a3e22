import { describe, expect, vi } from 'vitest';
import { countConcurrentStatuses } from '../../../../test/support/concurrency.ts';
import { it } from '../../../../test/support/fixtures.ts';

describe('POST /courses/:id/estimate', () => {
  it('returns the minutes, the credits and the available balance', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    const { lessons } = await user.insertCourse([{ estMinutes: 4.2 }, { estMinutes: 8.1 }]);

    const response = await user.postEstimate(lessons);

    expect(response.body).toMatchObject({
      estimatedMinutes: 12.3,
      estimatedCredits: 13,
      availableCredits: 100,
    });
  });

  it('lists the leading lessons that the balance covers', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 12 });
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }, { estMinutes: 7 }, { estMinutes: 4 }]);

    const response = await user.postEstimate(lessons.toReversed());

    expect(response.body.affordableLessonIds).toEqual([lessons[0].id]);
  });
});

describe('POST /jobs', () => {
  it('leaves 70 of 100 credits available after reserving 30', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    const { lessons } = await user.insertCourse([{ estMinutes: 30 }]);

    await user.postJob(lessons, 30);

    expect((await user.getAccount()).balance).toMatchObject({ reservedCredits: 30, availableCredits: 70 });
  });

  it('returns 402 when the estimate exceeds the available credits', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 10 });
    const { lessons } = await user.insertCourse([{ estMinutes: 11 }]);

    const response = await user.postJob(lessons, 11);

    expect(response).toMatchObject({ status: 402, body: { code: 'insufficientCredits' } });
  });

  it('returns 402 when Pro has ended, although credits remain', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }]);
    server.clock.advanceTime({ months: 1 });

    const response = await user.postJob(lessons, 6);

    expect(response).toMatchObject({ status: 402, body: { code: 'proRequired' } });
  });

  it('returns 409 when confirmedCredits differs from the estimate', async ({ server }) => {
    const user = await server.createProUser();
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }]);

    const response = await user.postJob(lessons, 5);

    expect(response).toMatchObject({ status: 409, body: { code: 'estimateChanged' } });
  });

  it('returns 409 when one of the lessons is in another job', async ({ server }) => {
    const user = await server.createProUser();
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }, { estMinutes: 6 }]);
    await user.startJob([lessons[0]]);

    const response = await user.postJob(lessons, 12);

    expect(response).toMatchObject({ status: 409, body: { code: 'lessonsNotOutlined' } });
  });

  it('returns 400 for lessons of two courses', async ({ server }) => {
    const user = await server.createProUser();
    const courses = [await user.insertCourse(), await user.insertCourse()];

    const response = await user.postJob(
      courses.flatMap((course) => course.lessons),
      12,
    );

    expect(response.status).toBe(400);
  });

  it('reserves once for a request that is sent 5 times', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    const { lessons } = await user.insertCourse([{ estMinutes: 6 }]);

    await countConcurrentStatuses(5, () => user.postJob(lessons, 6).expect(201));

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -6']);
  });

  it('does not overspend under 200 concurrent reservations', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 340 });
    const { lessons } = await user.insertCourse(Array(200).fill({ estMinutes: 7 }));

    const statusCounts = await countConcurrentStatuses(200, (index) => user.postJob([lessons[index]], 7));

    expect(statusCounts).toEqual({ 201: 48, 402: 152 });
  });
});

describe('order of generation', () => {
  it('follows the course, whatever the order of lessonIds', async ({ server }) => {
    const generateLesson = vi.spyOn(server.contentGenerator, 'generateLesson');
    const user = await server.createProUser();
    const { lessons } = await user.insertCourse([{}, {}, {}]);
    await user.startJob(lessons.toReversed());

    await server.runAllTasks();

    expect(generateLesson.mock.calls.map(([request]) => request.lessonIndex)).toEqual([0, 1, 2]);
  });

  it('follows the course across several jobs', async ({ server }) => {
    const generateLesson = vi.spyOn(server.contentGenerator, 'generateLesson');
    const user = await server.createProUser();
    const { lessons } = await user.insertCourse([{}, {}, {}, {}]);
    await user.startJob(lessons.slice(0, 2));
    await user.startJob(lessons.slice(2));

    await server.runAllTasks();

    expect(generateLesson.mock.calls.map(([request]) => request.lessonIndex)).toEqual([0, 1, 2, 3]);
  });

  it("puts a learner's first lesson before the rest of another's earlier course", async ({ server }) => {
    const generateLesson = vi.spyOn(server.contentGenerator, 'generateLesson');
    const [firstUser, secondUser] = [await server.createProUser(), await server.createProUser()];
    await firstUser.startJob((await firstUser.insertCourse([{}, {}, {}, {}])).lessons);
    await secondUser.startJob((await secondUser.insertCourse([{}])).lessons);

    await server.runAllTasks();

    expect(generateLesson.mock.calls.map(([request]) => request.lessonIndex)).toEqual([0, 0, 1, 2, 3]);
  });
});
