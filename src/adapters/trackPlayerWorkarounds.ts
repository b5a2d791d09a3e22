import TrackPlayer, { Event } from 'react-native-track-player';

/** An interruption can be reported this long after it has paused the native player. */
const MAX_INTERRUPTION_DELAY_MS = 1_000;

/** Only iOS reports a call or another app's audio. When that ends it plays, even if it was paused beforehand. */
export function pauseForInterruptions(): void {
  let pausedAtMs: number | null = null;
  let wasPausedBeforeInterruption = false;

  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    pausedAtMs = playWhenReady ? null : Date.now();
  });
  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused: isInterrupted }) => {
    if (isInterrupted) {
      wasPausedBeforeInterruption =
        pausedAtMs !== null && Date.now() - pausedAtMs > MAX_INTERRUPTION_DELAY_MS;
    }
    if (isInterrupted || wasPausedBeforeInterruption) {
      void TrackPlayer.pause();
    }
  });
}

/**
 * Android reads androidWakeMode with Bundle.getInt although React Native passes a double, so the option alone may
 * not keep the CPU awake while a stream buffers.
 */
export function holdWakeLockWhilePlaying(): void {
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) =>
    playWhenReady ? TrackPlayer.acquireWakeLock() : TrackPlayer.abandonWakeLock(),
  );
}
