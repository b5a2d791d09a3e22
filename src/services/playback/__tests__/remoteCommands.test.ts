import { Event } from 'react-native-track-player';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import { getQueueState, playLesson, runAndSettle, startListeningApp } from '@test/listeningApp';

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

it('ignores a remote event while the queue is empty', async () => {
  const app = await startListeningApp();

  await emitRemoteEvent(Event.RemotePlay);

  expect(getQueueState(app).status).toBe('paused');
});
