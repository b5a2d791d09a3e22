import { describe, expect, vi } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';
import { createCardWrite, syncWrites } from '../../../../test/support/studyRecords.ts';

describe('GET /courses', () => {
  it('lists the newest course first, each with the next palette', async ({ user }) => {
    await user.insertCourse();
    await user.insertCourse();

    const { courses } = await user.getBody('/courses');

    expect(courses.map((course) => course.paletteIndex)).toEqual([1, 0]);
  });

  it('holds no transcript text', async ({ user, lesson }) => {
    const response = await user.api.get('/courses').expect(200);

    expect(response.text).not.toContain(lesson.transcript[0].text);
  });

  it.for([1, 10])('takes 3 queries for %i courses', async (courseCount, { server, user }) => {
    for (let index = 0; index < courseCount; index += 1) await user.insertCourse([{}, {}, {}]);
    const query = vi.spyOn(server.context.pool, 'query');

    await user.getBody('/courses');

    expect(query).toHaveBeenCalledTimes(3);
  });
});

describe('DELETE /courses/:id', () => {
  it('leaves no text of its source, lessons, cards or chat', async ({ server, user, lesson }) => {
    await syncWrites(user, [createCardWrite(lesson)]);
    await user.api
      .post(`/documents/${lesson.documentId}/ask`)
      .send({ question: 'Beta blockers?' })
      .expect(200);

    await user.api.delete(`/courses/${lesson.courseId}`).expect(204);

    expect(await server.dumpDatabase()).not.toMatch(/beta blocker/i);
  });

  it('deletes its media objects', async ({ server, user, lesson }) => {
    await user.api.delete(`/courses/${lesson.courseId}`).expect(204);
    await server.runAllTasks();

    expect(server.mediaStore.objects.size).toBe(0);
  });

  it('settles the stored audio of a running job and releases the rest', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 100 });
    const course = await user.insertCourse([{ estMinutes: 6 }, { estMinutes: 9, failureCount: 1 }]);
    await user.startJob(course.lessons);
    await server.runDueTasks();

    await user.api.delete(`/courses/${course.id}`).expect(204);
    await server.runAllTasks();

    expect(await user.getLedger()).toEqual(['grant 100', 'reserve -15', 'settle -6', 'release 9']);
  });

  it('discards audio that is finished after the deletion', async ({ server, user }) => {
    const course = await user.insertCourse();
    await user.startJob(course.lessons);
    vi.spyOn(server.contentGenerator, 'generateLesson').mockImplementationOnce(async (request) => {
      await user.api.delete(`/courses/${course.id}`).expect(204);
      return server.contentGenerator.generateLesson(request);
    });

    await server.runAllTasks();

    expect(server.mediaStore.objects.size).toBe(0);
  });
});
