import type { TestApp } from '@test/createTestApp';
import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  downloadLessons,
  getPlaybackState,
  runAndSettle,
  setConnected,
  startListeningApp,
} from '@test/listeningApp';
import { buildCompletedState, buildReviewCard } from '@test/studyBuilders';

const TEN_MINUTES_MS = 600_000;
const STUDY_RECORDS = { playbackStates: [buildCompletedState('lesson-0')], reviewCards: [buildReviewCard()] };

function startSession(app: TestApp) {
  return runAndSettle(() => app.services.studySession.startSession(10));
}

it('puts the whole session in the native queue', async () => {
  const app = await startListeningApp(STUDY_RECORDS);

  await startSession(app);

  expect(trackPlayerModule.queue.map(({ id }) => id)).toEqual([
    'lesson-0-question-0',
    'lesson-1',
    'lesson-1-question-0',
    'lesson-1-question-1',
    'lesson-1-question-2',
    'lesson-1-question-3',
    'lesson-0-question-1',
    'lesson-0-question-2',
    'lesson-0-question-3',
  ]);
});

it('plays only downloads when offline', async () => {
  const app = await startListeningApp(STUDY_RECORDS);
  await downloadLessons(app, [0, 2]);
  await setConnected(app, false);

  await startSession(app);
  await jest.advanceTimersByTimeAsync(16_000);

  expect(trackPlayerModule.getActiveTrack()?.url).toBe('file:///documents/audio/lesson-2.mp3');
});

it('does not start offline with nothing downloaded', async () => {
  const app = await startListeningApp(STUDY_RECORDS);
  await setConnected(app, false);

  const isStarted = await app.services.studySession.startSession(10);

  expect(isStarted).toBe(false);
});

it('does not start when the session expires while its questions load', async () => {
  const app = await startListeningApp();
  await downloadLessons(app, [0]);
  app.api.setError('GET /lessons/{id}', 401, 'unauthorized');
  app.api.setPending('GET /lessons/lesson-3');

  void app.services.studySession.startSession(10);
  await jest.advanceTimersByTimeAsync(16_000);

  expect(trackPlayerModule.playWhenReady).toBe(false);
});

it('continues after a clip that cannot be played', async () => {
  const app = await startListeningApp(STUDY_RECORDS);
  trackPlayerModule.getUrlOutcome = (url) => (url.includes('lesson-0-question-0') ? 'fails' : 'plays');

  await startSession(app);

  expect([trackPlayerModule.state, trackPlayerModule.getActiveTrack()?.id]).toEqual(['playing', 'lesson-1']);
});

it('completes the lessons that it plays', async () => {
  const app = await startListeningApp(STUDY_RECORDS);
  await startSession(app);

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(getPlaybackState(app, 'lesson-1')?.completedAt).toEqual(expect.any(String));
});

it('leaves the schedule of the cards unchanged', async () => {
  const app = await startListeningApp(STUDY_RECORDS);
  await startSession(app);

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(app.services.study.reviewCards.getRecords()).toEqual([buildReviewCard()]);
});
