import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  deleteCourse,
  downloadLessons,
  getPlaybackState,
  playLesson,
  runAndSettle,
  setConnected,
  startListeningApp,
} from '@test/listeningApp';
import { buildPlaybackState, buildStudyChanges } from '@test/studyBuilders';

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
    await runAndSettle(() => app.services.playback.settings.update({ speed: 1.5 }));
    await app.restart();

    await playLesson(app);

    expect(trackPlayerModule.rate).toBe(1.5);
  });
});

describe('the position', () => {
  it('is saved at least every 5 s', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 100);
    const savePosition = jest.spyOn(app.services.study, 'savePosition');

    await jest.advanceTimersByTimeAsync(15_000);

    expect(savePosition.mock.calls.map(([, positionSec]) => positionSec)).toEqual([104, 108, 112]);
  });

  it('is saved on a seek', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 100);

    app.services.playback.player.seekTo(250);

    expect(getPlaybackState(app)?.positionSec).toBe(250);
  });

  it('is sent to the server on pause', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 100);
    await jest.advanceTimersByTimeAsync(2_000);

    await runAndSettle(() => app.services.playback.player.pause());

    expect(app.api.getRequests('POST /study/sync').at(-1)?.body).toMatchObject({
      writes: [{ record: { positionSec: 102 } }],
    });
  });

  it('is saved when another lesson starts', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 100);
    await jest.advanceTimersByTimeAsync(2_000);

    await playLesson(app, 1);

    expect(getPlaybackState(app)?.positionSec).toBe(102);
  });

  it('is resumed after a restart', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 250);
    await app.restart();

    await playLesson(app);

    expect(trackPlayerModule.positionSec).toBe(250);
  });

  it('is not reset by the progress events of a track that is still loading', async () => {
    const app = await startListeningApp({ playbackStates: [buildPlaybackState({ positionSec: 250 })] });
    trackPlayerModule.getUrlOutcome = () => 'stalls';

    await playLesson(app);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPlaybackState(app)?.positionSec).toBe(250);
  });

  it('follows another device that played on while this one was paused', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 100);
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    app.api.setResponse(
      'POST /study/sync',
      buildStudyChanges({ playbackStates: [buildPlaybackState({ positionSec: 300, updatedAt })] }),
    );
    await runAndSettle(() => app.services.playback.player.pause());

    await runAndSettle(() => app.services.playback.player.play());

    expect(trackPlayerModule.positionSec).toBe(300);
  });
});

describe('the end of a lesson', () => {
  it('completes the lesson and rewinds it', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 358);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(getPlaybackState(app)).toMatchObject({ completedAt: expect.any(String), positionSec: 0 });
  });

  it('lets play start the lesson again', async () => {
    const app = await startListeningApp();
    await playLesson(app, 0, 358);
    await jest.advanceTimersByTimeAsync(3_000);

    await runAndSettle(() => app.services.playback.player.play());

    expect(trackPlayerModule).toMatchObject({ state: 'playing', positionSec: 0 });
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
