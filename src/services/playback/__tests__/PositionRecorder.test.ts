import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import { getPlaybackState, playLesson, runAndSettle, startListeningApp } from '@test/listeningApp';
import { buildPlaybackState, buildStudyChanges } from '@test/studyBuilders';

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
