import { Event } from 'react-native-track-player';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import { getQueueState, playLesson, runAndSettle, startListeningApp } from '@test/listeningApp';

/** Moves the clock and delivers native progress events, but runs no JavaScript timer. */
async function playWithoutTimers(durationSec: number) {
  for (let position = 1; position <= durationSec; position += 1) {
    jest.setSystemTime(Date.now() + 1000);
    trackPlayerModule.emitEvent(Event.PlaybackProgressUpdated, { position });
    await Promise.resolve();
  }
}

it.each([
  [299, 'playing'],
  [300, 'paused'],
])('after %d s of a 5-minute timer on a locked phone, playback is %s', async (elapsedSec, expectedStatus) => {
  const app = await startListeningApp();
  await playLesson(app);
  app.services.playback.sleepTimer.setSetting(5);

  await playWithoutTimers(elapsedSec);

  expect(getQueueState(app).status).toBe(expectedStatus);
});

it('turns itself off when it expires', async () => {
  const app = await startListeningApp();
  await playLesson(app);
  app.services.playback.sleepTimer.setSetting(5);

  await playWithoutTimers(300);

  expect(app.services.playback.sleepTimer.getSetting()).toBe('off');
});

it('does not count a pause', async () => {
  const app = await startListeningApp();
  const { player, sleepTimer } = app.services.playback;
  await playLesson(app);
  sleepTimer.setSetting(5);
  await runAndSettle(() => player.pause());
  jest.setSystemTime(Date.now() + 600_000);

  await runAndSettle(() => player.play());
  await playWithoutTimers(1);

  expect(sleepTimer.store.getState().remainingMinutes).toBe(5);
});
