import TrackPlayer, { Capability } from 'react-native-track-player';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';

import { NativeAudioPlayer } from '../NativeAudioPlayer';

function buildTrack(id: string) {
  return {
    id,
    url: `https://media.test/${id}.mp3`,
    title: 'Beta blockers',
    subtitle: 'Cardiac Pharmacology',
    durationSec: 360,
  };
}

async function createLoadedPlayer() {
  const player = new NativeAudioPlayer();
  await player.loadTrack(buildTrack('first'), 0);
  return player;
}

it('sets up an exclusive speech session that handles interruptions', async () => {
  await createLoadedPlayer();

  expect(trackPlayerModule.setupOptions).toEqual({
    iosCategory: 'playback',
    iosCategoryMode: 'spokenAudio',
    androidAudioContentType: 'speech',
    androidWakeMode: 2,
    autoHandleInterruptions: true,
  });
});

it('offers 15 s jumps and accepts the next and previous buttons of a car', async () => {
  await createLoadedPlayer();

  expect(trackPlayerModule.options).toMatchObject({
    forwardJumpInterval: 15,
    backwardJumpInterval: 15,
    capabilities: expect.arrayContaining([Capability.SkipToNext, Capability.SkipToPrevious]),
  });
});

it('gives a track artwork and the voice pitch algorithm', async () => {
  const add = jest.spyOn(TrackPlayer, 'add');

  await createLoadedPlayer();

  expect(add).toHaveBeenCalledWith(
    expect.objectContaining({ artwork: expect.anything(), pitchAlgorithm: 'voice' }),
  );
});

it('tolerates a native player that is already set up', async () => {
  await trackPlayerModule.setupPlayer({});

  await createLoadedPlayer();

  expect(trackPlayerModule.getActiveTrack()?.id).toBe('first');
});

it('sets the player up again after a failed setup', async () => {
  const player = new NativeAudioPlayer();
  jest.spyOn(trackPlayerModule, 'setupPlayer').mockRejectedValueOnce(new Error('service not bound'));
  await expect(player.loadTrack(buildTrack('first'), 0)).rejects.toThrow('service not bound');

  await player.loadTrack(buildTrack('second'), 0);

  expect(trackPlayerModule.getActiveTrack()?.id).toBe('second');
});

it('ignores a command before the first track', async () => {
  const command = new NativeAudioPlayer().pause();

  await expect(command).resolves.toBeUndefined();
});

it('replaces the upcoming tracks without emptying the native queue', async () => {
  const player = await createLoadedPlayer();
  await player.appendTrack(buildTrack('upcoming'));

  await player.loadTrack(buildTrack('second'), 250);

  expect(trackPlayerModule).toMatchObject({
    queue: [{ id: 'first' }, { id: 'second' }],
    activeIndex: 1,
    positionSec: 250,
  });
});

it('keeps a track that is loaded while a reset is in progress', async () => {
  const player = await createLoadedPlayer();

  await Promise.all([
    player.removeAllTracks(),
    player.loadTrack(buildTrack('second'), 0),
    jest.advanceTimersByTimeAsync(300),
  ]);

  expect(trackPlayerModule.getActiveTrack()?.id).toBe('second');
});

it('acquires the wake lock on play', async () => {
  const player = await createLoadedPlayer();
  const acquireWakeLock = jest.spyOn(TrackPlayer, 'acquireWakeLock');

  await player.play();

  expect(acquireWakeLock).toHaveBeenCalledTimes(1);
});

it('abandons the wake lock on pause', async () => {
  const player = await createLoadedPlayer();
  await player.play();
  const abandonWakeLock = jest.spyOn(TrackPlayer, 'abandonWakeLock');

  await player.pause();

  expect(abandonWakeLock).toHaveBeenCalledTimes(1);
});

it('registers a headless task that does not end', async () => {
  const register = jest.spyOn(TrackPlayer, 'registerPlaybackService');
  new NativeAudioPlayer().registerBackgroundService();
  const [getTask] = register.mock.calls[0];

  const outcome = await Promise.race([
    getTask()(),
    jest.advanceTimersByTimeAsync(1_000).then(() => 'running'),
  ]);

  expect(outcome).toBe('running');
});
