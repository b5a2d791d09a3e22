import { setAppState } from '@test/appState';
import { buildCourse, buildLesson } from '@test/builders';
import type { TestApp } from '@test/createTestApp';
import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  course,
  downloadLessons,
  getPlaybackState,
  getQueueState,
  playLesson,
  runAndSettle,
  setConnected,
  startListeningApp,
} from '@test/listeningApp';
import { buildPlaybackState } from '@test/studyBuilders';

async function finishLessonWhileLocked(app: TestApp) {
  await playLesson(app, 0, 320);
  await setAppState('background');
  await jest.advanceTimersByTimeAsync(40_000);
}

it('plays the next lesson while the phone is locked', async () => {
  const app = await startListeningApp();

  await finishLessonWhileLocked(app);

  expect([trackPlayerModule.state, trackPlayerModule.getActiveTrack()?.id]).toEqual(['playing', 'lesson-1']);
});

it('completes the lesson that it leaves', async () => {
  const app = await startListeningApp();

  await finishLessonWhileLocked(app);

  expect(getPlaybackState(app)?.completedAt).toEqual(expect.any(String));
});

it('keeps one more lesson in the native queue', async () => {
  const app = await startListeningApp();

  await finishLessonWhileLocked(app);

  expect(trackPlayerModule.getUpcomingTrackIds()).toEqual(['lesson-2']);
});

it('resumes the next lesson at its saved position', async () => {
  const app = await startListeningApp({
    playbackStates: [buildPlaybackState({ lessonId: 'lesson-1', positionSec: 90 })],
  });

  await finishLessonWhileLocked(app);

  expect(trackPlayerModule.positionSec).toBe(90);
});

it('plays the next downloaded lesson when offline', async () => {
  const app = await startListeningApp();
  await downloadLessons(app, [0, 2]);
  await setConnected(app, false);

  await finishLessonWhileLocked(app);

  expect(trackPlayerModule.getActiveTrack()?.id).toBe('lesson-2');
});

it('plays a lesson that was generated while the phone was locked', async () => {
  const app = await startListeningApp();
  const lessons = [buildLesson(), buildLesson({ index: 1, state: 'generating' })];
  app.api.setResponse('GET /courses', { courses: [buildCourse({ lessons })] });
  await runAndSettle(() => app.services.catalog.refetchCourses());
  app.api.setResponse('GET /courses', { courses: [course] });

  await finishLessonWhileLocked(app);

  expect(trackPlayerModule.getActiveTrack()?.id).toBe('lesson-1');
});

it('continues with the next lesson on play after a lesson ended with no signal', async () => {
  const app = await startListeningApp();
  await downloadLessons(app, [0]);
  await setConnected(app, false);
  await finishLessonWhileLocked(app);
  await setConnected(app, true);

  await runAndSettle(() => trackPlayerModule.emitEvent('remote-play'));

  expect(trackPlayerModule.getActiveTrack()?.id).toBe('lesson-1');
});

it('stops at the end when the setting is off', async () => {
  const app = await startListeningApp();
  app.services.playback.settings.saveChanges({ isAutoplayEnabled: false });

  await finishLessonWhileLocked(app);

  expect(getQueueState(app).status).toBe('ended');
});

it('stops at the end for the end-of-lesson sleep timer', async () => {
  const app = await startListeningApp();
  app.services.playback.sleepTimer.setSetting('endOfLesson');

  await finishLessonWhileLocked(app);

  expect(getQueueState(app).status).toBe('ended');
});

it('removes the next lesson from the queue when the phone is unlocked', async () => {
  await playLesson(await startListeningApp());
  await setAppState('background');

  await setAppState('active');

  expect(trackPlayerModule.getUpcomingTrackIds()).toEqual([]);
});
