import { describe, expect, vi } from 'vitest';
import { countConcurrentStatuses } from '../../../../test/support/concurrency.ts';
import { it } from '../../../../test/support/fixtures.ts';

function postQuestion(user, { documentId }, question = 'When do I hold the dose?') {
  return user.api.post(`/documents/${documentId}/ask`).send({ question });
}

describe('POST /documents/:id/ask', () => {
  it('cites the lesson that owns the quoted block', async ({ user }) => {
    const course = await user.insertCourse();

    const response = await postQuestion(user, course);

    expect(response.body.citations).toMatchObject([{ lessonId: course.lessons[0].id, lessonIndex: 0 }]);
  });

  it('adds the question and its answer to the chat', async ({ user }) => {
    const course = await user.insertCourse();

    await postQuestion(user, course, " What's a café dose?\0\r\n");

    const { messages } = await user.getBody(`/documents/${course.documentId}/messages`);
    expect(messages).toMatchObject([{ role: 'user', text: "What's a café dose?" }, { role: 'assistant' }]);
  });

  it('answers 10 of 15 concurrent questions of a free user', async ({ user }) => {
    const course = await user.insertCourse();

    const statusCounts = await countConcurrentStatuses(15, () => postQuestion(user, course));

    expect(statusCounts).toEqual({ 200: 10, 403: 5 });
  });

  it('counts the questions of each document separately', async ({ user }) => {
    await postQuestion(user, await user.insertCourse());

    const response = await postQuestion(user, await user.insertCourse());

    expect(response.body.remainingQuestionCount).toBe(9);
  });

  it('does not count a question that the generator failed to answer', async ({ server, user }) => {
    const course = await user.insertCourse();
    vi.spyOn(server.contentGenerator, 'answerQuestion').mockRejectedValueOnce(new Error('timeout'));
    await postQuestion(user, course).expect(503);

    const response = await postQuestion(user, course);

    expect(response.body.remainingQuestionCount).toBe(9);
  });

  it('answers 200 of 203 concurrent questions of a Pro user', async ({ server }) => {
    const user = await server.createProUser();
    const course = await user.insertCourse();

    const statusCounts = await countConcurrentStatuses(203, () => postQuestion(user, course));

    expect(statusCounts).toEqual({ 200: 200, 429: 3 });
  });

  it('answers a Pro user again 24 hours after the fair-use limit', async ({ server }) => {
    const user = await server.createProUser();
    const course = await user.insertCourse();
    await countConcurrentStatuses(200, () => postQuestion(user, course));
    server.clock.advanceTime({ hours: 24 });

    const response = await postQuestion(user, course);

    expect(response.status).toBe(200);
  });
});
