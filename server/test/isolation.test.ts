import { describe, expect, vi } from 'vitest';
import { SAMPLE_LESSON_OUTLINE, SAMPLE_TEXT } from '../dev/stubs/sampleLesson.ts';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { it } from './support/fixtures.ts';

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);
const PRIVATE_OPERATIONS = OPERATIONS.filter((operation) => operation.security.length > 0);
const OPERATIONS_WITH_IDS = PRIVATE_OPERATIONS.filter((operation) => '404' in operation.responses);

/** Sends a request that is valid for the owner of `lesson`. A new kind of route needs its id or fields added here. */
function sendRequest(client, { method, path, requestBody }, lesson) {
  const idsByResource = {
    documents: lesson.documentId,
    courses: lesson.courseId,
    lessons: lesson.id,
    questions: lesson.questions[0].id,
    jobs: lesson.jobId,
  };
  const body = { question: 'Why?', lessonIds: [lesson.id], confirmedCredits: 0 };
  const request = client[method](path.replace('{id}', idsByResource[path.split('/')[1]]));
  return requestBody ? request.send(body) : request;
}

describe('routes in openapi.json', () => {
  it('are private, except for health, sign-in and signed media', () => {
    const publicPaths = OPERATIONS.filter((operation) => operation.security.length === 0).map(
      ({ path }) => path,
    );

    expect(publicPaths).toEqual(['/health', '/auth/request', '/auth/link', '/auth/verify', '/media/{key}']);
  });

  it.for(PRIVATE_OPERATIONS)(
    '$operationId returns 401 without a token',
    async ({ method, path }, { server }) => {
      const response = await server.api[method](path.replace('{id}', crypto.randomUUID()));

      expect(response.status).toBe(401);
    },
  );

  it.for(OPERATIONS_WITH_IDS)(
    '$operationId returns 404 to everyone but the owner',
    async (operation, { server, user, lesson }) => {
      const otherUser = await server.createProUser();

      const otherUserResponse = await sendRequest(otherUser.api, operation, lesson);
      const ownerResponse = await sendRequest(user.api, operation, lesson);

      expect(otherUserResponse.status).toBe(404);
      expect(ownerResponse.status).not.toBe(404);
    },
  );

  it.for(['/courses', '/account/ledger'])(
    "%s lists nothing of another user's",
    async (path, { server, user }) => {
      const otherUser = await server.createProUser();
      await otherUser.createReadyLesson();

      const response = await user.api.get(path).expect(200);

      expect(response.text).not.toContain('Cardiac Pharmacology');
    },
  );
});

describe('the log', () => {
  it('holds no sign-in code', async ({ server }) => {
    await server.api.get('/auth/link').query({ email: 'sam@example.com', code: '918273' }).expect(200);

    expect(server.logLines.join()).toContain('/auth/link');
    expect(server.logLines.join()).not.toMatch(/\b918273\b/);
  });

  it('holds no token', async ({ server, user }) => {
    await user.getAccount();

    expect(server.logLines.join()).not.toContain(user.token);
  });

  it('holds no media signature', async ({ server, user, lesson }) => {
    const url = new URL((await user.getBody(`/lessons/${lesson.id}/audio`)).url);

    await server.api.head(url.pathname + url.search).expect(200);

    expect(server.logLines.join()).not.toContain(url.searchParams.get('signature'));
  });

  it('holds no document text when a query that carries it fails', async ({ server, user }) => {
    const invalidLesson = { ...SAMPLE_LESSON_OUTLINE, estMinutes: null };
    vi.spyOn(server.contentGenerator, 'generateOutline').mockResolvedValue({
      title: 'Notes',
      lessons: [invalidLesson],
      skippedPages: [],
    });

    await user.api.post('/documents').send({ kind: 'paste', text: SAMPLE_TEXT }).expect(201);
    await server.runAllTasks();

    expect(server.logLines.join()).toContain('violates not-null constraint');
    expect(server.logLines.join()).not.toMatch(/beta blocker/i);
  });
});
