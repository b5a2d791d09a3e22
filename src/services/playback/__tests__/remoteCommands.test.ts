import { Event } from 'react-native-track-player';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  getPlaybackState,
  getQueueState,
  playLesson,
  runAndSettle,
  startListeningApp,
} from '@test/listeningApp';

function emitRemoteEvent(event: Event, payload?: object) {
  return runAndSettle(() => trackPlayerModule.emitEvent(event, payload));
}

it.each([Event.RemotePause, Event.RemoteStop, Event.RemotePlayPause])('pauses on %s', async (event) => {
  await playLesson(await startListeningApp());

  await emitRemoteEvent(event);

  expect(trackPlayerModule.state).toBe('paused');
});

it.each([Event.RemotePlay, Event.RemotePlayPause])('resumes on %s', async (event) => {
  await playLesson(await startListeningApp());
  await emitRemoteEvent(Event.RemotePause);

  await emitRemoteEvent(event);

  expect(trackPlayerModule.state).toBe('playing');
});

it.each([
  [Event.RemoteJumpForward, 100, 115],
  [Event.RemoteNext, 100, 115],
  [Event.RemoteJumpBackward, 100, 85],
  [Event.RemotePrevious, 100, 85],
  [Event.RemotePrevious, 4, 0],
  [Event.RemoteNext, 355, 359],
])('on %s seeks from %d to %d', async (event, startSec, expectedSec) => {
  await playLesson(await startListeningApp(), 0, startSec);

  await emitRemoteEvent(event);

  expect(trackPlayerModule.positionSec).toBe(expectedSec);
});

it('seeks to the position of the lock-screen scrubber', async () => {
  await playLesson(await startListeningApp());

  await emitRemoteEvent(Event.RemoteSeek, { position: 250 });

  expect(trackPlayerModule.positionSec).toBe(250);
});

it('pauses when a call begins', async () => {
  await playLesson(await startListeningApp());

  await emitRemoteEvent(Event.RemoteDuck, { paused: true });

  expect(trackPlayerModule.state).toBe('paused');
});

it('follows the native player when it resumes after a call', async () => {
  const app = await startListeningApp();
  await playLesson(app);
  await emitRemoteEvent(Event.RemoteDuck, { paused: true });

  await trackPlayerModule.play();
  await emitRemoteEvent(Event.RemoteDuck, { paused: false });

  expect(getQueueState(app).status).toBe('playing');
});

it('saves the position when unplugged headphones pause the native player', async () => {
  const app = await startListeningApp();
  await playLesson(app, 0, 100);
  await jest.advanceTimersByTimeAsync(2_000);

  await runAndSettle(() => trackPlayerModule.pause());

  expect(getPlaybackState(app)?.positionSec).toBe(102);
});

it('ignores a remote event while the queue is empty', async () => {
  const app = await startListeningApp();

  await emitRemoteEvent(Event.RemotePlay);

  expect(getQueueState(app).status).toBe('paused');
});
