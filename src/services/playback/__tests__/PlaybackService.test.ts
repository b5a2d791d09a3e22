import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  deleteCourse,
  downloadLessons,
  playLesson,
  runAndSettle,
  setConnected,
  startListeningApp,
} from '@test/listeningApp';

describe('starting a lesson', () => {
  it('streams from the signed URL, with the titles for the lock screen', async () => {
    const app = await startListeningApp();

    await playLesson(app);

    expect(trackPlayerModule.getActiveTrack()).toMatchObject({
      url: 'https://media.test/lesson-0.mp3?signature=1',
      title: 'Beta blockers',
      artist: 'Cardiac Pharmacology',
    });
  });

  it('plays a download after a cold start with no network', async () => {
    const app = await startListeningApp();
    await downloadLessons(app, [0]);
    await setConnected(app, false);
    await app.restart();

    await playLesson(app);

    expect(trackPlayerModule.getActiveTrack()?.url).toBe('file:///documents/audio/lesson-0.mp3');
  });

  it('does not load a lesson whose URL arrives after another lesson has started', async () => {
    const app = await startListeningApp();
    const slowResponse = new Promise((resolve) =>
      setTimeout(resolve, 1_000, { url: 'https://media.test/slow.mp3' }),
    );
    app.api.setResponse('GET /lessons/lesson-0/audio', () => slowResponse);
    await playLesson(app, 0);

    await playLesson(app, 1);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(trackPlayerModule.queue.map(({ id }) => id)).toEqual(['lesson-1']);
  });

  it('stays silent when it is paused before the URL arrives', async () => {
    const app = await startListeningApp();
    const slowResponse = new Promise((resolve) =>
      setTimeout(resolve, 1_000, { url: 'https://media.test/slow.mp3' }),
    );
    app.api.setResponse('GET /lessons/lesson-0/audio', () => slowResponse);
    await playLesson(app);

    app.services.playback.player.pause();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(trackPlayerModule.playWhenReady).toBe(false);
  });

  it('stores the quiz for use offline', async () => {
    const app = await startListeningApp();
    await playLesson(app);
    await setConnected(app, false);

    const lesson = await app.services.lessonContent.getLesson('lesson-0');

    expect(lesson.questions).toHaveLength(4);
  });

  it('uses the speed that was chosen before a restart', async () => {
    const app = await startListeningApp();
    await runAndSettle(() => app.services.playback.settings.saveChanges({ speed: 1.5 }));
    await app.restart();

    await playLesson(app);

    expect(trackPlayerModule.rate).toBe(1.5);
  });
});

it('stops when the course is deleted', async () => {
  const app = await startListeningApp();
  await playLesson(app);

  await deleteCourse(app);

  expect(trackPlayerModule.state).toBe('stopped');
});

it('stops on sign-out', async () => {
  const app = await startListeningApp();
  await playLesson(app);

  await runAndSettle(() => app.services.session.signOut());

  expect(trackPlayerModule.state).toBe('stopped');
});
