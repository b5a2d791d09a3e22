import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  downloadLessons,
  getQueueState,
  playLesson,
  runAndSettle,
  setConnected,
  startListeningApp,
} from '@test/listeningApp';

function failActiveTrack() {
  return runAndSettle(() => trackPlayerModule.setState('error'));
}

function getNativePlayback() {
  const { state, positionSec } = trackPlayerModule;
  return { state, positionSec, url: trackPlayerModule.getActiveTrack()?.url };
}

it('renews an expired URL at the same position', async () => {
  await playLesson(await startListeningApp(), 0, 250);
  await jest.advanceTimersByTimeAsync(2_000);

  await failActiveTrack();

  expect(getNativePlayback()).toEqual({
    state: 'playing',
    positionSec: 252,
    url: 'https://media.test/lesson-0.mp3?signature=2',
  });
});

it('stays paused when the URL expires during a pause', async () => {
  const app = await startListeningApp();
  await playLesson(app);
  await runAndSettle(() => app.services.playback.player.pause());

  await failActiveTrack();

  expect(trackPlayerModule.playWhenReady).toBe(false);
});

it('continues from the download when the stream fails', async () => {
  const app = await startListeningApp();
  await playLesson(app, 0, 250);
  await downloadLessons(app, [0]);
  await setConnected(app, false);

  await failActiveTrack();

  expect(getNativePlayback()).toEqual({
    state: 'playing',
    positionSec: 250,
    url: 'file:///documents/audio/lesson-0.mp3',
  });
});

it('gives up when a renewed URL fails too', async () => {
  const app = await startListeningApp();
  trackPlayerModule.getUrlOutcome = () => 'fails';

  await playLesson(app);

  expect(getQueueState(app)).toMatchObject({ status: 'paused', failure: 'unplayable' });
});

it('reports a stream that fails offline', async () => {
  const app = await startListeningApp();
  await playLesson(app);
  await setConnected(app, false);

  await failActiveTrack();

  expect(getQueueState(app)).toMatchObject({ status: 'paused', failure: 'offline' });
});

it('times out on a network that never answers', async () => {
  const app = await startListeningApp();
  trackPlayerModule.getUrlOutcome = () => 'stalls';
  await playLesson(app);
  app.api.setPending('GET /lessons/{id}/audio');

  await jest.advanceTimersByTimeAsync(35_000);

  expect(getQueueState(app)).toMatchObject({ status: 'paused', failure: 'offline' });
});

it('resumes a failed stream at the same position on play', async () => {
  const app = await startListeningApp();
  await playLesson(app, 0, 250);
  await setConnected(app, false);
  await failActiveTrack();
  await setConnected(app, true);

  await runAndSettle(() => app.services.playback.player.play());

  expect(getNativePlayback()).toMatchObject({ state: 'playing', positionSec: 250 });
});
