import { NetworkError } from '@/data/errors';
import { buildLessonDetail } from '@test/builders';
import { setConnected, startListeningApp } from '@test/listeningApp';

it('returns a fetched lesson after a cold start with no network', async () => {
  const app = await startListeningApp();
  await app.services.lessonContent.getLesson('lesson-0');
  await setConnected(app, false);
  await app.restart();

  const lesson = await app.services.lessonContent.getLesson('lesson-0');

  expect(lesson).toEqual(buildLessonDetail());
});

it('rejects offline for a lesson that was never fetched', async () => {
  const app = await startListeningApp();
  await setConnected(app, false);

  const lesson = app.services.lessonContent.getLesson('lesson-0');

  await expect(lesson).rejects.toThrow(NetworkError);
});

it('fetches a lesson whose file is damaged', async () => {
  const app = await startListeningApp();
  await app.fileStore.writeText('lessons/lesson-0.json', '{"id":"les');

  const lesson = await app.services.lessonContent.getLesson('lesson-0');

  expect(lesson.title).toBe('Beta blockers');
});

it('does not store a lesson that is not ready', async () => {
  const app = await startListeningApp();
  app.api.setResponse('GET /lessons/{id}', buildLessonDetail({ state: 'generating' }));

  await app.services.lessonContent.getLesson('lesson-0');

  expect(app.fileStore.files.size).toBe(0);
});

it('returns a lesson that it cannot store', async () => {
  const app = await startListeningApp();
  jest.spyOn(app.fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  const lesson = await app.services.lessonContent.getLesson('lesson-0');

  expect(lesson.title).toBe('Beta blockers');
});
