import { createListeningApp, runAndSettle, setConnected, startListeningApp } from '@test/listeningApp';
import { buildCompletedState, buildPlaybackState, buildReviewCard } from '@test/studyBuilders';

const COMPLETED_LESSONS = {
  playbackStates: [buildCompletedState('lesson-1'), buildCompletedState('lesson-2')],
};

it('stores the lesson of a card from another device', async () => {
  const app = await startListeningApp({ reviewCards: [buildReviewCard({ lessonId: 'lesson-3' })] });

  expect(app.fileStore.getPaths('lessons')).toEqual(['lessons/lesson-3.json']);
});

it('stores the lessons that were completed on another device', async () => {
  const app = await startListeningApp(COMPLETED_LESSONS);

  expect(app.fileStore.getPaths('lessons')).toEqual(['lessons/lesson-1.json', 'lessons/lesson-2.json']);
});

it('stores a lesson whose card arrives after the course list', async () => {
  const app = await startListeningApp();

  await runAndSettle(() => app.services.study.reviewCards.mergeServerRecords([buildReviewCard()]));

  expect(app.fileStore.getPaths('lessons')).toEqual(['lessons/lesson-0.json']);
});

it.each([
  ['only a position', { playbackStates: [buildPlaybackState({ positionSec: 90 })] }],
  ['only a removed card', { reviewCards: [buildReviewCard({ deletedAt: '2027-01-08T09:00:00.000Z' })] }],
])('does not request a lesson with %s', async (_title, studyChanges) => {
  const app = await startListeningApp(studyChanges);

  expect(app.api.getRequests('GET /lessons/{id}')).toEqual([]);
});

it('does not request a stored lesson again after a restart', async () => {
  const app = await startListeningApp(COMPLETED_LESSONS);

  await runAndSettle(app.restart);

  expect(app.api.getRequests('GET /lessons/{id}')).toHaveLength(2);
});

it('stops at the first failure', async () => {
  const app = createListeningApp(COMPLETED_LESSONS);
  app.api.setError('GET /lessons/{id}', 503);
  await app.start();

  await runAndSettle(() => app.services.catalog.refetchCourses());

  expect(app.api.getRequests('GET /lessons/{id}')).toHaveLength(1);
});

it('continues on reconnection', async () => {
  const app = await startListeningApp();
  await setConnected(app, false);
  await app.services.study.setLessonCompleted('lesson-0');

  await setConnected(app, true);

  expect(app.fileStore.getPaths('lessons')).toEqual(['lessons/lesson-0.json']);
});
