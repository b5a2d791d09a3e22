import { Event } from 'react-native-track-player';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  getPlaybackState,
  getQueueState,
  playLesson,
  runAndSettle,
  startListeningApp,
} from '@test/listeningApp';

function beginCall() {
  return runAndSettle(() => trackPlayerModule.emitEvent(Event.RemoteDuck, { paused: true }));
}

/** The iOS module plays when a call ends, whether or not it was playing before the call. */
function endCall() {
  return runAndSettle(async () => {
    await trackPlayerModule.play();
    trackPlayerModule.emitEvent(Event.RemoteDuck, { paused: false });
  });
}

/** What unplugged headphones, a car that is switched off or an incoming call do, with no command from the app. */
function pauseNativePlayer() {
  return runAndSettle(() => trackPlayerModule.pause());
}

it('pauses when a call begins', async () => {
  await playLesson(await startListeningApp());

  await beginCall();

  expect(trackPlayerModule.state).toBe('paused');
});

it('resumes after a call', async () => {
  const app = await startListeningApp();
  await playLesson(app);
  await beginCall();
  await jest.advanceTimersByTimeAsync(60_000);

  await endCall();

  expect(getQueueState(app).status).toBe('playing');
});

it('resumes after a call that paused the native player before it was reported', async () => {
  await playLesson(await startListeningApp());
  await pauseNativePlayer();
  await beginCall();

  await endCall();

  expect(trackPlayerModule.state).toBe('playing');
});

it('stays paused after a call when the learner had paused before it', async () => {
  const app = await startListeningApp();
  await playLesson(app);
  app.services.playback.player.pause();
  await jest.advanceTimersByTimeAsync(5_000);
  await beginCall();

  await endCall();

  expect(trackPlayerModule.state).toBe('paused');
});

it('stays paused after a call when headphones were unplugged before it', async () => {
  await playLesson(await startListeningApp());
  await pauseNativePlayer();
  await jest.advanceTimersByTimeAsync(5_000);
  await beginCall();

  await endCall();

  expect(trackPlayerModule.state).toBe('paused');
});

it('stays paused after a call when the lesson was marked as done before it', async () => {
  const app = await startListeningApp();
  await playLesson(app);
  app.services.playback.player.finishCurrentItem();
  await jest.advanceTimersByTimeAsync(5_000);
  await beginCall();

  await endCall();

  expect(trackPlayerModule.state).toBe('paused');
});

it('saves the position when headphones are unplugged', async () => {
  const app = await startListeningApp();
  await playLesson(app, 0, 100);
  await jest.advanceTimersByTimeAsync(2_000);

  await pauseNativePlayer();

  expect(getPlaybackState(app)?.positionSec).toBe(102);
});
